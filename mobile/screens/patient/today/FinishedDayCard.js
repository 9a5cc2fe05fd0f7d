import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import {Column} from '../../../components/layout';
import Picture from '../../../components/Picture';
import {useTherapyRecord} from '../../../src/hooks/therapyRecord';
import {useLocalDate} from '../../../src/hooks/useLocalDate';
import {useFormat} from '../../../src/locales/useFormat';
import {findNextPlanDate, getDayOutcome} from '../../../src/schedule/today';
import {useTheme, useThemedStyles} from '../../../src/theme';
import {convertToMinutes} from '../../../src/therapy/sessions';

const APPEARANCES = {
  allDone: {picture: 'party-popper', tone: 'success'},
  restDay: {picture: 'couch-and-lamp', tone: 'primary'},
  painRest: {picture: 'hot-beverage', tone: 'warning'},
};

/** Replaces DayCard when nothing is left to do: all done, a rest day, or rest for pain. */
const FinishedDayCard = ({today}) => {
  const {t} = useTranslation();
  const {formatWeekday} = useFormat();
  const {tones} = useTheme();
  const styles = useThemedStyles(createStyles);
  const record = useTherapyRecord();
  const nextPlanDate = findNextPlanDate(record, useLocalDate());
  const outcome = getDayOutcome(today);
  const {picture, tone} = APPEARANCES[outcome];
  const {goal} = record.profile;

  return (
    <Column
      gap={8}
      isCentered
      style={[styles.card, {backgroundColor: tones[tone].background}]}>
      <View style={styles.picture}>
        <Picture name={picture} size={64} />
      </View>
      <AppText variant="subtitle" role="heading" color={tone} align="center">
        {t(`today.day.${outcome}`)}
      </AppText>
      <AppText color={tone} align="center">
        {t(`today.dayMessage.${outcome}`, {
          count: convertToMinutes(today.doneSec),
        })}
      </AppText>
      {outcome !== 'painRest' && goal !== '' && (
        <AppText
          variant="caption"
          color={tone}
          align="center"
          numberOfLines={3}>
          {t('today.goal', {goal})}
        </AppText>
      )}
      {nextPlanDate && (
        <Badge
          tone={tone}
          icon="calendar"
          label={t('today.nextPlanDay', {weekday: formatWeekday(nextPlanDate)})}
        />
      )}
    </Column>
  );
};

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    card: {padding: 18, borderRadius: radii.hero},
    picture: {
      padding: 20,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
  });

export default FinishedDayCard;
