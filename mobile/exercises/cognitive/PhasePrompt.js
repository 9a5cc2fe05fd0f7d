import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {useTheme} from '../../src/theme';
import TaskPrompt from '../shared/TaskPrompt';

/** A prompt that keeps its height as its text changes, so the positions to remember do not move. */
const PhasePrompt = ({children}) => {
  const {typography, isCramped} = useTheme();
  const {fontScale} = useWindowDimensions();
  const lineCount = isCramped ? 2 : 1;
  const minHeight = lineCount * typography.heading.lineHeight * fontScale;
  return (
    <View style={[styles.prompt, {minHeight}]}>
      <TaskPrompt>{children}</TaskPrompt>
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: {alignSelf: 'stretch', justifyContent: 'center'},
});

export default PhasePrompt;
