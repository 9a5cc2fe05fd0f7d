import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';

import MetricRow from './MetricRow';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import {Column, Spacer} from '../../../components/layout';
import PictureTile from '../../../components/PictureTile';
import Screen from '../../../components/Screen';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {EXERCISES} from '../../../exercises/registry';
import {useFormat} from '../../../src/locales/useFormat';
import {isHighPain} from '../../../src/therapy/sessions';

const getOutcome = (session, previousSession) => {
  if (isHighPain(session)) {
    return 'pain';
  }
  const isImproved =
    previousSession?.level <= session.level &&
    session.metrics.score > previousSession.metrics.score;
  return isImproved ? 'improved' : 'done';
};

/** A session's metrics against `previousSession`, if there is one. */
const SummaryView = ({session, previousSession, footer, children}) => {
  const {t} = useTranslation();
  const {formatMetric} = useFormat();
  const {exerciseId, level, metrics} = session;
  const {localeKey, summaryMetrics} = EXERCISES[exerciseId];
  const outcome = getOutcome(session, previousSession);
  const metricNames = ['score', ...summaryMetrics].filter(
    name => name in metrics,
  );
  const title = t(`player.summary.outcome.${outcome}`);
  const getMetricLabel = name =>
    t(
      name === 'score'
        ? 'catalogue.metrics.score'
        : `${localeKey}.metrics.${name}`,
    );

  useAnnouncement(
    [
      // A therapist's trial has no ratings.
      'effort' in session && t('player.ratings.saved'),
      title,
      ...metricNames.map(
        name => `${getMetricLabel(name)}: ${formatMetric(name, metrics[name])}`,
      ),
    ]
      .filter(Boolean)
      .join('\n'),
  );

  return (
    <Screen footer={footer}>
      <Spacer />
      <Column gap={8} isCentered>
        <PictureTile
          name={outcome === 'pain' ? 'hot-beverage' : 'glowing-star'}
          tone="warning"
          size={124}
          isRound
        />
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t(`catalogue.titles.${exerciseId}`)} · {t('common.level', {level})}
        </AppText>
      </Column>
      {outcome === 'pain' && (
        <Banner
          tone="warning"
          icon="bandage"
          message={t('player.summary.rest')}
        />
      )}
      <Card>
        {metricNames.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <MetricRow
              name={name}
              label={getMetricLabel(name)}
              value={metrics[name]}
              previousValue={previousSession?.metrics[name]}
            />
          </Fragment>
        ))}
      </Card>
      {previousSession && previousSession.level !== level && (
        <Banner
          icon="information-circle"
          message={t(
            previousSession.level < level
              ? 'player.summary.harderLevel'
              : 'player.summary.easierLevel',
            {level: previousSession.level},
          )}
        />
      )}
      {children}
      <Spacer />
    </Screen>
  );
};

export default SummaryView;
