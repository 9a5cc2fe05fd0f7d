import {StyleSheet} from 'react-native';

import AppText from './AppText';
import Card from './Card';
import {useTheme} from '../src/theme';

/** A figure above its label. Large text stacks the tiles, so each becomes a row. */
const StatTile = ({value, label}) => (
  <Card accessible style={useTheme().isCramped ? styles.row : styles.tile}>
    <AppText variant="subtitle" align="center">
      {value}
    </AppText>
    <AppText
      variant="caption"
      color="secondaryText"
      align="center"
      style={styles.label}>
      {label}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 0,
    justifyContent: 'center',
    paddingHorizontal: 4,
    paddingVertical: 10,
  },
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 8,
  },
  label: {flexShrink: 1},
});

export default StatTile;
