import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import {Row} from '../../../components/layout';
import {useFormat} from '../../../src/locales/useFormat';
import {useThemedStyles} from '../../../src/theme';
import {convertToMinutes, isHighPain} from '../../../src/therapy/sessions';

// The value that made each rule match leads its tiles.
const LEADING_VALUES = {
  high_pain: 'pain',
  high_effort: 'effort',
  target_reached: 'score',
  short_sessions: 'duration',
};

/** One session, or one pain report, which has only a date and a pain. */
const EvidenceTile = ({record, ruleId}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const styles = useThemedStyles(createStyles);
  const isPainful = isHighPain(record);
  const {[LEADING_VALUES[ruleId]]: leadingText, ...otherTexts} = {
    duration:
      record.durationSec &&
      t('common.minutesShort', {minutes: convertToMinutes(record.durationSec)}),
    score:
      Number.isFinite(record.score) && t('common.score', {score: record.score}),
    effort: record.effort && t('common.effort', {effort: record.effort}),
    pain: t('common.pain', {pain: record.pain}),
  };

  return (
    <View accessible style={[styles.tile, isPainful && styles.painfulTile]}>
      <AppText
        variant="label"
        color={isPainful ? 'error' : 'text'}
        style={styles.leadingText}>
        {leadingText}
      </AppText>
      <AppText
        variant="caption"
        color={isPainful ? 'error' : 'secondaryText'}
        style={styles.details}>
        {[
          formatShortDate(record.localDate),
          ...Object.values(otherTexts).filter(Boolean),
        ].join(' · ')}
      </AppText>
    </View>
  );
};

/** The records behind a recommendation, the values that it adds, and its cautions. */
const Evidence = ({recommendation, exercise}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {evidence, ruleId, kind, proposed, cautionPain} = recommendation;
  const recordsById = new Map(
    [...evidence.painReports, ...evidence.sessions].map(record => [
      record.id,
      record,
    ]),
  );
  const records = [...recordsById.values()].sort((a, b) =>
    a.localDate.localeCompare(b.localDate),
  );
  const isSelfScored = exercise.isSelfScored && evidence.sessions.length > 0;

  if (kind === 'add') {
    return (
      <Row gap={6} wrap>
        <Badge label={t('common.level', {level: proposed.level})} />
        <Badge label={t('plan.dose', proposed)} />
      </Row>
    );
  }
  return (
    <View style={styles.list}>
      {records.map(record => (
        <EvidenceTile key={record.id} record={record} ruleId={ruleId} />
      ))}
      {(isSelfScored || cautionPain !== null) && (
        <Row gap={6} wrap>
          {isSelfScored && (
            <Badge
              tone="information"
              icon="person"
              label={t('recommendations.selfScored')}
            />
          )}
          {cautionPain !== null && (
            <Badge
              tone="warning"
              icon="warning"
              label={t('recommendations.caution', {pain: cautionPain})}
            />
          )}
        </Row>
      )}
    </View>
  );
};

const createStyles = ({colors, tones, radii}) =>
  StyleSheet.create({
    list: {gap: 6},
    tile: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 8,
      paddingHorizontal: 10,
      paddingVertical: 8,
      borderRadius: radii.field,
      backgroundColor: colors.background,
    },
    painfulTile: {backgroundColor: tones.error.background},
    leadingText: {flexGrow: 1},
    details: {flexShrink: 1},
  });

export default Evidence;
