import {StyleSheet, View} from 'react-native';

import TaskPrompt from './TaskPrompt';
import Picture from '../../components/Picture';
import {useTheme, useThemedStyles} from '../../src/theme';

/** A prompt on a landscape, with the `picture` that it speaks of, if any. */
const PromptPill = ({picture, children}) => {
  const styles = useThemedStyles(createStyles);
  const {isWide} = useTheme();
  return (
    <View style={styles.pill}>
      <View style={styles.text}>
        <TaskPrompt>{children}</TaskPrompt>
      </View>
      {picture && <Picture name={picture} size={isWide ? 52 : 40} />}
    </View>
  );
};

const createStyles = ({colors, radii, isShort, isTablet, rowDirection}) =>
  StyleSheet.create({
    pill: {
      flexDirection: isShort ? 'column' : rowDirection,
      alignItems: 'center',
      gap: 8,
      maxWidth: '100%',
      paddingHorizontal: isTablet ? 24 : 14,
      paddingVertical: 8,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    text: {flexShrink: 1, maxWidth: '100%'},
  });

export default PromptPill;
