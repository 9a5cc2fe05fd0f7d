import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import {useToast} from '../../../src/context/ToastContext';
import {useActivePlan} from '../../../src/hooks/plans';
import {
  useStartSupervision,
  useSupervisionQuery,
} from '../../../src/hooks/supervision';

const StartSessionButton = ({patient}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const planItems = useActivePlan(patient.id).data?.items ?? [];
  const {isPinSet} = useSupervisionQuery().data;
  const startSupervision = useStartSupervision();

  const startSession = () => {
    if (isPinSet) {
      startSupervision.mutate(
        {patient, planItems},
        {onError: () => showToast(t('errors.save_failed'))},
      );
    } else {
      navigation.navigate('DevicePin', {patient, planItems});
    }
  };

  return (
    <Button
      icon="play"
      label={t('supervised.start')}
      disabled={planItems.length === 0}
      onPress={startSession}
    />
  );
};

export default StartSessionButton;
