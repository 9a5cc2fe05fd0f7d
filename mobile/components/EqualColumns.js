import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../src/theme';

/** Puts children side by side in equal widths. Large text and neglect stack them. */
const EqualColumns = ({gap = 8, children}) => {
  const {isCramped, neglectSide} = useTheme();
  if (isCramped || neglectSide) {
    return <View style={{gap}}>{children}</View>;
  }
  return (
    <View style={[styles.row, {gap}]}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  cell: {flex: 1, minWidth: 0},
});

export default EqualColumns;
