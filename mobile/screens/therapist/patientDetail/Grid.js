import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

const GAP_DP = 12;

/** Lays `children` out in rows of `columnCount` equal cells. */
const Grid = ({columnCount, children}) => (
  <View style={styles.grid}>
    {Children.map(children, child => (
      <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP_DP / 2},
  cell: {padding: GAP_DP / 2},
});

export default Grid;
