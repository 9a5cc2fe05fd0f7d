import {StyleSheet} from 'react-native';

import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import CardHeader from '../../../../components/CardHeader';
import {Column} from '../../../../components/layout';

/** `caption` names the unit. `control` stands beside the title. */
const ChartCard = ({title, caption, control, children}) => (
  <Card role="group" aria-label={title} style={styles.card}>
    <Column gap={2}>
      <CardHeader title={title}>{control}</CardHeader>
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </Column>
    {children}
  </Card>
);

const styles = StyleSheet.create({card: {flexGrow: 1}});

export default ChartCard;
