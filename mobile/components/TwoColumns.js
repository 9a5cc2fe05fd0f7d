import {StyleSheet, View} from 'react-native';

import {Column} from './layout';
import {useHasTwoColumns} from './useHasTwoColumns';

/** Puts `leading` beside `children` on a tablet in landscape, and above them otherwise. */
const TwoColumns = ({leading, isCentered = false, children}) => {
  const hasTwoColumns = useHasTwoColumns();
  return (
    <View
      style={
        hasTwoColumns
          ? [styles.row, isCentered && styles.centered]
          : styles.column
      }>
      <Column fill={hasTwoColumns}>{leading}</Column>
      <Column fill={hasTwoColumns}>{children}</Column>
    </View>
  );
};

const styles = StyleSheet.create({
  column: {gap: 12},
  row: {flexDirection: 'row', gap: 24},
  centered: {flexGrow: 1, alignItems: 'center'},
});

export default TwoColumns;
