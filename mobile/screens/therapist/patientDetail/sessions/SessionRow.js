import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import ExerciseTile from '../../../../components/ExerciseTile';
import Icon from '../../../../components/Icon';
import {Row} from '../../../../components/layout';
import ListRow from '../../../../components/ListRow';
import {useCatalogue} from '../../../../src/hooks/catalogue';
import {useFormat} from '../../../../src/locales/useFormat';
import {convertToMinutes, isHighPain} from '../../../../src/therapy/sessions';
import DeviceBadge from '../../DeviceBadge';

const SessionRow = ({session, isSingleLine, onPress}) => {
  const {t} = useTranslation();
  const {formatMetric, formatShortDate} = useFormat();
  const exercise = useCatalogue()[session.exerciseId];
  const details = [
    formatShortDate(session.localDate),
    t('common.minutes', {count: convertToMinutes(session.durationSec)}),
    t('common.level', {level: session.level}),
  ];

  const badges = (
    <Row gap={6} wrap>
      {'score' in session.metrics && (
        <Badge
          tone="primary"
          label={t('common.score', {
            score: formatMetric('score', session.metrics.score),
          })}
        />
      )}
      <Badge label={t('common.effort', {effort: session.effort})} />
      <Badge
        tone={isHighPain(session) ? 'error' : 'neutral'}
        label={t('common.pain', {pain: session.pain})}
      />
      {session.device === 'headset' && <DeviceBadge device="headset" />}
      {session.supervised && (
        <Badge
          tone="information"
          icon="people"
          label={t('patientDetail.session.supervised')}
        />
      )}
    </Row>
  );

  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        leading={<ExerciseTile exercise={exercise} />}
        title={t(`catalogue.titles.${exercise.id}`)}
        subtitle={details.join(' · ')}
        trailing={
          <>
            {isSingleLine && <View style={styles.inlineBadges}>{badges}</View>}
            <Icon name="chevron-forward" color="secondaryText" />
          </>
        }
      />
      {!isSingleLine && badges}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 6, padding: 12},
  inlineBadges: {maxWidth: '55%'},
});

export default SessionRow;
