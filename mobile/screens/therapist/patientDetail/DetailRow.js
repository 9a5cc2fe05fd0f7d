import {StyleSheet} from 'react-native';

import AppText from '../../../components/AppText';
import {Row} from '../../../components/layout';

/** A label and its value, which moves below the label if it is long. Renders nothing without `value`. */
const DetailRow = ({label, value}) =>
  Boolean(value) && (
    <Row accessible gap={0} wrap style={styles.row}>
      <AppText color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <AppText style={styles.text}>{value}</AppText>
    </Row>
  );

const styles = StyleSheet.create({
  row: {justifyContent: 'space-between', columnGap: 16},
  text: {flexShrink: 1},
});

export default DetailRow;
