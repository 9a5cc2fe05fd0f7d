import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';

/** A label and its value, which moves below the label if it is long. Renders nothing without `value`. */
const DetailRow = ({label, value}) =>
  Boolean(value) && (
    <View accessible style={styles.row}>
      <AppText color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <AppText style={styles.text}>{value}</AppText>
    </View>
  );

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
  },
  text: {flexShrink: 1},
});

export default DetailRow;
