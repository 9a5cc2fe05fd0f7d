import {useTranslation} from 'react-i18next';

import Card from '../../../../components/Card';
import CardHeader from '../../../../components/CardHeader';
import {LANGUAGES} from '../../../../src/locales';
import {useFormat} from '../../../../src/locales/useFormat';
import DetailRow from '../DetailRow';

const ProfileCard = ({patient}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {neglectSide} = patient;
  const valuesByField = {
    goal: patient.goal,
    strokeDate: formatDate(patient.strokeDate),
    medicalRecordNumber: patient.medicalRecordNumber,
    language: LANGUAGES[patient.language].name,
    neglectSide: neglectSide && t(`patients.sides.${neglectSide}`),
    aphasiaSupport: patient.aphasiaSupport && t('patientDetail.profile.on'),
  };

  return (
    <Card>
      <CardHeader title={t('patientDetail.profile.title')} />
      <DetailRow
        label={t('patientDetail.profile.therapist')}
        value={patient.therapistName}
      />
      {Object.entries(valuesByField).map(([field, value]) => (
        <DetailRow
          key={field}
          label={t(`patients.form.${field}`)}
          value={value}
        />
      ))}
    </Card>
  );
};

export default ProfileCard;
