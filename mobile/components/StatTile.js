import {StyleSheet} from 'react-native';

import AppText from './AppText';
import Card from './Card';

const StatTile = ({value, label}) => (
  <Card accessible style={styles.tile}>
    <AppText variant="subtitle" align="center">
      {value}
    </AppText>
    <AppText variant="caption" color="secondaryText" align="center">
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
});

export default StatTile;
