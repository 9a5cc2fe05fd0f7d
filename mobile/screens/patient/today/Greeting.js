import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import {Row} from '../../../components/layout';
import {useTherapyRecord} from '../../../src/hooks/therapyRecord';
import {useLocalDate} from '../../../src/hooks/useLocalDate';
import {useFormat} from '../../../src/locales/useFormat';
import {computeStreak} from '../../../src/schedule/streak';
import {useThemedStyles} from '../../../src/theme';

const Greeting = () => {
  const {t} = useTranslation();
  const {formatWeekday} = useFormat();
  const styles = useThemedStyles(createStyles);
  const record = useTherapyRecord();
  const localDate = useLocalDate();
  const streakDayCount = computeStreak(record, localDate);
  const [firstName] = record.profile.displayName.split(' ');

  return (
    <Row wrap style={styles.row}>
      <View style={styles.text}>
        <AppText color="secondaryText">{formatWeekday(localDate)}</AppText>
        <AppText variant="title" role="heading">
          {t('today.greeting', {name: firstName})}
        </AppText>
      </View>
      {streakDayCount > 0 && (
        <View
          accessible
          role="img"
          aria-label={t('today.streak', {count: streakDayCount})}>
          <Badge
            tone="warning"
            icon="flame"
            label={t('common.days', {count: streakDayCount})}
          />
        </View>
      )}
    </Row>
  );
};

const createStyles = ({neglectSide, rowDirection}) =>
  StyleSheet.create({
    row: {
      flexDirection: rowDirection,
      justifyContent: neglectSide ? 'flex-start' : 'space-between',
      paddingTop: 8,
    },
    text: {flexShrink: 1},
  });

export default Greeting;
