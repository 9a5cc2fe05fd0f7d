import {useTranslation} from 'react-i18next';

import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import ExerciseTile from '../../../components/ExerciseTile';
import LineChart from '../../../components/LineChart';
import ListRow from '../../../components/ListRow';
import {useCatalogue} from '../../../src/hooks/catalogue';
import {useFormat} from '../../../src/locales/useFormat';
import {summarizeScores} from '../../../src/schedule/progress';

const SCORE_RANGE = [0, 100];

/** The scores of one exercise on one device. */
const ScoreTrendCard = ({series: {exerciseId, device, sessions}}) => {
  const {t} = useTranslation();
  const {formatNumber, formatShortDate} = useFormat();
  const exercise = useCatalogue()[exerciseId];
  const {trend, firstLevel, lastLevel, ...scores} = summarizeScores(sessions);
  const exerciseTitle = t(`catalogue.titles.${exerciseId}`);
  const title =
    device === 'headset'
      ? t('progress.onHeadset', {exerciseTitle})
      : exerciseTitle;
  const trendText = t(`progress.trend.${trend}`, scores);

  const points = sessions.map((session, index) => ({
    x: index,
    y: session.metrics.score,
    label: formatShortDate(session.localDate),
  }));
  const levelMarkers = sessions.flatMap(({level}, index) =>
    index > 0 && level !== sessions[index - 1].level
      ? [{x: index, label: t('common.level', {level})}]
      : [],
  );

  return (
    <Card role="group" aria-label={title}>
      <ListRow
        leading={<ExerciseTile exercise={exercise} size={48} />}
        title={title}
        subtitle={trendText}
        subtitleColor={trend === 'up' ? 'success' : 'secondaryText'}
      />
      {trend !== 'single' && (
        <LineChart
          points={points}
          markers={levelMarkers}
          range={SCORE_RANGE}
          formatValue={formatNumber}
          description={trendText}
        />
      )}
      {firstLevel !== lastLevel && (
        <Banner
          icon="information-circle"
          message={t(
            lastLevel > firstLevel
              ? 'progress.harderLevel'
              : 'progress.easierLevel',
            {firstLevel, lastLevel},
          )}
        />
      )}
    </Card>
  );
};

export default ScoreTrendCard;
