import {useTranslation} from 'react-i18next';

import PrivacyCard from './PrivacyCard';
import ReminderCard from './ReminderCard';
import Button from '../../../components/Button';
import SettingsScreen from '../SettingsScreen';

const PatientSettingsScreen = ({navigation}) => {
  const {t} = useTranslation();
  return (
    <SettingsScreen>
      <Button
        variant="tonal"
        icon="call-outline"
        label={t('help.open')}
        onPress={() => navigation.navigate('Help')}
      />
      <ReminderCard />
      <PrivacyCard />
    </SettingsScreen>
  );
};

export default PatientSettingsScreen;
