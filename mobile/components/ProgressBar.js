import {StyleSheet, View} from 'react-native';

import {useThemedStyles} from '../src/theme';

/** A decorative bar filled to `progress`, from 0 to 1. Text beside it gives the figure. */
const ProgressBar = ({progress}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, {width: `${100 * Math.min(progress, 1)}%`}]} />
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    track: {
      height: 8,
      borderRadius: 4,
      overflow: 'hidden',
      backgroundColor: colors.divider,
    },
    fill: {height: 8, borderRadius: 4, backgroundColor: colors.primary},
  });

export default ProgressBar;
