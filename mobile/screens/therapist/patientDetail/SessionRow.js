import {useTranslation} from 'react-i18next';

import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ExerciseTile from '../../../components/ExerciseTile';
import {Row} from '../../../components/layout';
import ListRow from '../../../components/ListRow';
import {useCatalogue} from '../../../src/hooks/catalogue';
import {useFormat} from '../../../src/locales/useFormat';
import {convertToMinutes, isHighPain} from '../../../src/therapy/sessions';

const SessionRow = ({session}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const exercise = useCatalogue()[session.exerciseId];
  const details = [
    formatShortDate(session.localDate),
    t('common.minutes', {count: convertToMinutes(session.durationSec)}),
    t('common.level', {level: session.level}),
  ];

  return (
    <Card>
      <ListRow
        leading={<ExerciseTile exercise={exercise} />}
        title={t(`catalogue.titles.${exercise.id}`)}
        subtitle={details.join(' · ')}
      />
      <Row gap={6} wrap>
        {'score' in session.metrics && (
          <Badge
            tone="primary"
            label={t('common.score', {score: session.metrics.score})}
          />
        )}
        <Badge label={t('common.effort', {effort: session.effort})} />
        <Badge
          tone={isHighPain(session) ? 'error' : 'neutral'}
          label={t('common.pain', {pain: session.pain})}
        />
      </Row>
    </Card>
  );
};

export default SessionRow;
