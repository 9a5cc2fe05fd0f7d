import {StyleSheet, View} from 'react-native';

/** A vertical stack. With `fill` it takes the free space of its parent. */
export const Column = ({gap = 12, fill, isCentered, style, ...viewProps}) => (
  <View
    {...viewProps}
    style={[{gap}, fill && styles.fill, isCentered && styles.centered, style]}
  />
);

/** A horizontal stack, centred on the cross axis. */
export const Row = ({gap = 12, wrap, style, ...viewProps}) => (
  <View
    {...viewProps}
    style={[styles.row, {gap}, wrap && styles.wrap, style]}
  />
);

/** Takes the free space between its siblings. */
export const Spacer = () => <View style={styles.spacer} />;

const styles = StyleSheet.create({
  spacer: {flexGrow: 1},
  fill: {flex: 1, minWidth: 0},
  centered: {alignItems: 'center'},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
});
