import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import {Row} from '../../../components/layout';
import ListRow from '../../../components/ListRow';
import {useTheme} from '../../../src/theme';

const TherapistBadges = ({therapist}) => {
  const {t} = useTranslation();
  const {isActive, isAdmin, hasPassword, patientCount} = therapist;
  if (!isActive) {
    return <Badge icon="lock-closed" label={t('clinic.team.deactivated')} />;
  }
  return (
    <>
      {isAdmin && (
        <Badge
          tone="primary"
          icon="shield-checkmark"
          label={t('clinic.team.admin')}
        />
      )}
      {!hasPassword && (
        <Badge tone="warning" icon="mail" label={t('clinic.team.invited')} />
      )}
      <Badge label={t('clinic.team.patients', {count: patientCount})} />
    </>
  );
};

const TherapistRow = ({therapist, isCurrentUser, onPress}) => {
  const {t} = useTranslation();
  const {isCramped} = useTheme();
  const name = therapist.displayName;
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        leading={!isCramped && <Avatar name={name} />}
        title={isCurrentUser ? t('clinic.team.currentUser', {name}) : name}
        titleVariant="heading"
        subtitle={therapist.email}
        trailing={
          onPress && <Icon name="ellipsis-horizontal" color="secondaryText" />
        }
      />
      <Row gap={6} wrap>
        <TherapistBadges therapist={therapist} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({card: {gap: 8, padding: 12}});

export default TherapistRow;
