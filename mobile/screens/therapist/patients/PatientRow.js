import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AdherenceRing from './AdherenceRing';
import PatientBadges from './PatientBadges';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import {useFormat} from '../../../src/locales/useFormat';

const PatientRow = ({patient, isSelected, hasAvatar, onOpen}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  return (
    <Card
      isSelected={isSelected}
      onPress={() => onOpen(patient.id)}
      style={styles.card}>
      <ListRow
        leading={hasAvatar && <Avatar name={patient.displayName} />}
        title={patient.displayName}
        titleVariant="heading"
        subtitle={t('patients.strokeOn', {
          date: formatDate(patient.strokeDate),
        })}
        trailing={
          <AdherenceRing
            percent={patient.adherencePercent}
            isPlanNew={patient.isPlanNew}
          />
        }
      />
      <PatientBadges patient={patient} isIndented={hasAvatar} />
    </Card>
  );
};

const styles = StyleSheet.create({card: {gap: 4, padding: 12}});

export default memo(PatientRow);
