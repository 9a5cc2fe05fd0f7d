import {useTranslation} from 'react-i18next';

import Achievements from './Achievements';
import ScoreTrendCard from './ScoreTrendCard';
import WeekCard from './WeekCard';
import WeekHistoryCard from './WeekHistoryCard';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {
  useProgress,
  useTherapyRecordQuery,
} from '../../../src/hooks/therapyRecord';

const ProgressContent = () => {
  const {weeks, gainMinutes, streakDayCount, scoreSeries} = useProgress();
  const week = weeks.at(-1);
  const hasEarlierMinutes = weeks.slice(0, -1).some(({minutes}) => minutes > 0);
  return (
    <>
      <WeekCard week={week} gainMinutes={hasEarlierMinutes ? gainMinutes : 0} />
      <Achievements
        streakDayCount={streakDayCount}
        repetitionCount={week.repetitionCount}
      />
      {scoreSeries.map(series => (
        <ScoreTrendCard key={series.key} series={series} />
      ))}
      {hasEarlierMinutes && <WeekHistoryCard weeks={weeks} />}
    </>
  );
};

const ProgressScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {data: record, refetch} = useTherapyRecordQuery();

  return (
    <Screen
      header={<ScreenHeader title={t('progress.title')} />}
      onRefresh={refetch}>
      {record.practiceDates.length > 0 ? (
        <ProgressContent />
      ) : (
        <EmptyState
          picture="seedling"
          tone="motor"
          title={t('progress.empty.title')}
          message={t('progress.empty.message')}>
          <Button
            icon="sunny"
            label={t('progress.empty.action')}
            onPress={() => navigation.navigate('Today')}
          />
        </EmptyState>
      )}
    </Screen>
  );
};

export default ProgressScreen;
