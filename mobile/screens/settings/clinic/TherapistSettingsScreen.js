import {useTranslation} from 'react-i18next';

import SettingsRow from './SettingsRow';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import {useAccount} from '../../../src/context/DeviceContext';
import SettingsScreen from '../SettingsScreen';

const TherapistSettingsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {clinic, isAdmin} = useAccount().user;
  const openNumbers = () => navigation.navigate('ClinicNumbers');

  return (
    <SettingsScreen
      accountAction={
        <SettingsRow
          icon="key"
          title={t('auth.password.title_change')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      }>
      <Card>
        <CardHeader title={clinic.name} />
        <SettingsRow
          icon="people"
          title={t('clinic.team.title')}
          subtitle={t(isAdmin ? 'clinic.team.manage' : 'clinic.team.view')}
          onPress={() => navigation.navigate('Team')}
        />
        <SettingsRow
          icon="call"
          title={t('clinic.numbers.title')}
          subtitle={t('clinic.numbers.summary', {
            phoneNumber: clinic.phoneNumber || t('clinic.numbers.notSet'),
            emergencyNumber: clinic.emergencyNumber,
          })}
          onPress={isAdmin ? openNumbers : undefined}
        />
      </Card>
    </SettingsScreen>
  );
};

export default TherapistSettingsScreen;
