import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import Badge from '../../../components/Badge';
import {Row} from '../../../components/layout';
import {useFormat} from '../../../src/locales/useFormat';

/** In order of urgency. `name` is the badge's locale key. */
const BADGES = [
  {
    name: 'pain',
    tone: 'error',
    icon: 'alert-circle',
    isShown: patient => patient.openPainAlertCount > 0,
  },
  {
    name: 'deletion',
    tone: 'error',
    icon: 'trash',
    isShown: patient => patient.deletionDueAt,
  },
  {
    name: 'inactive',
    tone: 'warning',
    icon: 'time',
    isShown: patient => patient.isInactive && patient.lastSessionAt,
  },
  {
    name: 'notStarted',
    tone: 'warning',
    icon: 'time',
    isShown: patient => patient.isInactive && !patient.lastSessionAt,
  },
  {
    name: 'lowMood',
    tone: 'warning',
    icon: 'sad',
    isShown: patient => patient.hasLowMood,
  },
  {
    name: 'recommendations',
    tone: 'primary',
    icon: 'bulb',
    isShown: patient => patient.pendingRecommendationCount > 0,
  },
  {
    name: 'newPlan',
    tone: 'information',
    icon: 'sparkles',
    isShown: patient => patient.isPlanNew,
  },
  {
    name: 'invited',
    tone: 'neutral',
    icon: 'key',
    isShown: patient => patient.status === 'invited',
  },
];
const ARCHIVED_BADGE = {name: 'archived', tone: 'neutral', icon: 'archive'};

const PatientBadges = ({patient, isIndented}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const openBadges = BADGES.filter(badge => badge.isShown(patient));
  // Archiving does not stop a requested deletion.
  const badges =
    patient.status === 'archived'
      ? [...openBadges.filter(({name}) => name === 'deletion'), ARCHIVED_BADGE]
      : openBadges;
  const values = {
    pain: patient.maxOpenPain,
    date: patient.deletionDueAt && formatShortDate(patient.deletionDueAt),
    dayCount: moment().diff(patient.lastSessionAt, 'days'),
    recommendationCount: patient.pendingRecommendationCount,
    code: moment().isAfter(patient.inviteExpiresAt)
      ? t('patients.badges.expiredCode')
      : patient.inviteCode,
  };

  return (
    badges.length > 0 && (
      <Row gap={6} wrap style={isIndented && styles.indented}>
        {badges.map(({name, tone, icon}) => (
          <Badge
            key={name}
            tone={tone}
            icon={icon}
            label={t(`patients.badges.${name}`, values)}
          />
        ))}
      </Row>
    )
  );
};

const styles = StyleSheet.create({indented: {marginLeft: 58}});

export default PatientBadges;
