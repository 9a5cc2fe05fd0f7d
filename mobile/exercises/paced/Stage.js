import {StyleSheet, View} from 'react-native';

import {useLayoutSize} from '../../components/useLayoutSize';
import {useTheme} from '../../src/theme';

const MIN_HEIGHT_DP = 72;

/** A tinted card around `renderContent(size)`. It is left out when large text needs its space. */
const Stage = ({tone, renderContent}) => {
  const {tones, radii} = useTheme();
  const [size, onLayout] = useLayoutSize();
  const cardStyle = {
    backgroundColor: tones[tone].background,
    borderRadius: radii.hero,
  };
  return (
    <View onLayout={onLayout} style={styles.space}>
      {size !== null && size.height >= MIN_HEIGHT_DP && (
        <View style={[styles.card, cardStyle]}>{renderContent(size)}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  space: {flex: 1},
  card: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

export default Stage;
