import {useTranslation} from 'react-i18next';

import AccountCard from './AccountCard';
import AppearanceCard from './AppearanceCard';
import SignOutButton from './SignOutButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

/** The settings that both roles share. `children` are one role's own cards. */
const SettingsScreen = ({accountAction, children}) => {
  const {t} = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.settings')} />}>
      <AccountCard>{accountAction}</AccountCard>
      {children}
      <AppearanceCard />
      <SignOutButton />
    </Screen>
  );
};

export default SettingsScreen;
