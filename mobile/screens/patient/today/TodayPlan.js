import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import {useTherapyRecord, useToday} from '../../../src/hooks/therapyRecord';
import {listExtraPracticeItems} from '../../../src/schedule/today';
import {
  convertToMinutes,
  convertToRemainingMinutes,
} from '../../../src/therapy/sessions';
import ExerciseCard from '../ExerciseCard';
import DayCard from './DayCard';
import FinishedDayCard from './FinishedDayCard';
import ReminderBanner from './ReminderBanner';
import SyncBanner from './SyncBanner';

const TodayPlan = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const record = useTherapyRecord();
  const today = useToday();
  const openItem = ({planItem}) =>
    navigation.navigate('Instructions', {planItem});

  const describeItem = ({status, dueSec, doneSec}) =>
    t(`today.status.${status}`, {
      minutes:
        status === 'done'
          ? convertToMinutes(doneSec)
          : convertToRemainingMinutes(dueSec - doneSec),
    });

  return (
    <>
      <ReminderBanner />
      {today.nextItem ? (
        <DayCard
          today={today}
          goal={record.profile.goal}
          onStart={() => openItem(today.nextItem)}
        />
      ) : (
        <FinishedDayCard today={today} />
      )}
      <SyncBanner />
      {today.items.length > 0 && (
        <AppText variant="heading" role="heading">
          {t('today.exercises')}
        </AppText>
      )}
      {today.items.map(item => (
        <ExerciseCard
          key={item.planItem.id}
          exerciseId={item.planItem.exerciseId}
          status={item.status}
          subtitle={describeItem(item)}
          onPress={() => openItem(item)}
        />
      ))}
      {listExtraPracticeItems(record).length > 0 && (
        <Button
          variant="tonal"
          isSecondary
          icon="add-circle-outline"
          label={t('today.extra.title')}
          onPress={() => navigation.navigate('ExtraPractice')}
        />
      )}
    </>
  );
};

export default TodayPlan;
