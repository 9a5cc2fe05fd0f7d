import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import {Row} from './layout';

/** A card's title, with an optional control as `children`. */
const CardHeader = ({title, children}) => (
  <Row wrap style={styles.header}>
    <AppText variant="heading" role="heading" style={styles.title}>
      {title}
    </AppText>
    {children && <View style={styles.control}>{children}</View>}
  </Row>
);

const styles = StyleSheet.create({
  header: {justifyContent: 'space-between'},
  title: {flexShrink: 1},
  // The control keeps its full touch target without making the header taller.
  control: {marginVertical: -12},
});

export default CardHeader;
