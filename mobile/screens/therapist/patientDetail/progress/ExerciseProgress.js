import {useTranslation} from 'react-i18next';

import ChartCard from './ChartCard';
import MeasureCharts from './MeasureCharts';
import {useMeasures} from './useMeasures';
import Button from '../../../../components/Button';
import EmptyState from '../../../../components/EmptyState';
import QueryContent from '../../../../components/QueryContent';
import StaleDataBanner from '../../../../components/StaleDataBanner';
import {useSessions} from '../../../../src/hooks/sessions';
import Grid from '../Grid';

const MeasureGrid = ({sessions, columnCount}) => (
  <Grid columnCount={columnCount}>
    {useMeasures(sessions).map(measure => (
      <ChartCard
        key={measure.name}
        title={measure.label}
        caption={measure.caption}>
        <MeasureCharts measure={measure} sessions={sessions} />
      </ChartCard>
    ))}
  </Grid>
);

const ExerciseProgress = ({patientId, exerciseId, columnCount}) => {
  const {t} = useTranslation();
  const query = useSessions(patientId, exerciseId);

  return (
    <>
      <StaleDataBanner query={query} />
      {query.hasNextPage && (
        <Button
          variant="outline"
          icon="time-outline"
          label={t('patientDetail.progress.loadEarlier')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      <QueryContent queries={[query]}>
        {sessions =>
          sessions.length > 0 ? (
            <MeasureGrid sessions={sessions} columnCount={columnCount} />
          ) : (
            <EmptyState
              picture="chart-increasing"
              title={t('patientDetail.sessions.emptyTitle')}
              message={t('patientDetail.progress.noSessions')}
            />
          )
        }
      </QueryContent>
    </>
  );
};

export default ExerciseProgress;
