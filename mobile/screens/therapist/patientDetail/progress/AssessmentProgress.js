import {useTranslation} from 'react-i18next';

import ChartCard from './ChartCard';
import Badge from '../../../../components/Badge';
import EmptyState from '../../../../components/EmptyState';
import {Column} from '../../../../components/layout';
import LineChart from '../../../../components/LineChart';
import ListRow from '../../../../components/ListRow';
import QueryContent from '../../../../components/QueryContent';
import StaleDataBanner from '../../../../components/StaleDataBanner';
import {useAssessments} from '../../../../src/hooks/assessments';
import {useFormat} from '../../../../src/locales/useFormat';
import {
  getScaleIndex,
  groupAssessmentsByDomain,
} from '../../../../src/therapy/domains';
import Grid from '../Grid';
import Note from '../Note';

const SCORE_RANGE = [0, 10];

const ScoreChart = ({title, entries}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const points = entries
    .map(({createdAt, score}) => ({
      x: Date.parse(createdAt),
      y: score,
      label: formatShortDate(createdAt),
    }))
    .reverse();
  const describePoint = ({y, label}) =>
    t('patientDetail.progress.point', {value: y, date: label});
  const sentence = t('patientDetail.progress.change', {
    first: describePoint(points[0]),
    last: describePoint(points.at(-1)),
  });

  return (
    <LineChart
      points={points}
      description={`${title}: ${sentence}`}
      formatValue={String}
      range={SCORE_RANGE}
      height={130}
    />
  );
};

const EntryRow = ({entry: {createdAt, therapistName, score, note}}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  return (
    <Column gap={4}>
      <ListRow
        title={formatDate(createdAt)}
        subtitle={therapistName}
        trailing={
          score !== null && (
            <Badge
              tone="primary"
              label={t('assessment.change.first', {score})}
            />
          )
        }
      />
      <Note text={note} />
    </Column>
  );
};

const DomainHistory = ({domain, entries}) => {
  const {t} = useTranslation();
  const title = t(`catalogue.domains.${domain}`);
  const scoredEntries = entries.filter(({score}) => score !== null);
  const scale = t(`assessment.scales.${domain}`, {returnObjects: true});
  const caption =
    scoredEntries.length > 0
      ? t('patientDetail.progress.latest', {
          description: scale[getScaleIndex(scoredEntries[0].score)],
        })
      : t('assessment.notAssessed');

  return (
    <ChartCard title={title} caption={caption}>
      {scoredEntries.length > 1 && (
        <ScoreChart title={title} entries={scoredEntries} />
      )}
      <Column gap={4}>
        {entries.map(entry => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </Column>
    </ChartCard>
  );
};

const AssessmentProgress = ({patientId, columnCount}) => {
  const {t} = useTranslation();
  const query = useAssessments(patientId);

  return (
    <>
      <StaleDataBanner query={query} />
      <QueryContent queries={[query]}>
        {assessments =>
          assessments.length > 0 ? (
            <Grid columnCount={columnCount}>
              {groupAssessmentsByDomain(assessments).map(group => (
                <DomainHistory key={group.domain} {...group} />
              ))}
            </Grid>
          ) : (
            <EmptyState
              picture="clipboard"
              title={t('patientDetail.progress.noAssessmentsTitle')}
              message={t('patientDetail.progress.noAssessmentsMessage')}
            />
          )
        }
      </QueryContent>
    </>
  );
};

export default AssessmentProgress;
