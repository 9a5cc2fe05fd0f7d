import {useTranslation} from 'react-i18next';

import SignOutButton from './settings/SignOutButton';
import Button from '../components/Button';
import EqualColumns from '../components/EqualColumns';
import Logo from '../components/Logo';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import {useAccount} from '../src/context/DeviceContext';

/** The loading and error states of a `query` that every other screen needs. */
const StartupScreen = ({query, onHelp}) => {
  const {t} = useTranslation();
  const {user} = useAccount();

  const header = (
    <ScreenHeader title={t('common.appName')}>
      <Logo />
    </ScreenHeader>
  );
  const footer = query.isError && (
    <EqualColumns>
      <SignOutButton />
      {user.role === 'patient' && (
        <Button
          variant="dangerTonal"
          isSecondary
          icon="call"
          label={t('help.open')}
          onPress={onHelp}
        />
      )}
    </EqualColumns>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryContent queries={[query]} />
    </Screen>
  );
};

export default StartupScreen;
