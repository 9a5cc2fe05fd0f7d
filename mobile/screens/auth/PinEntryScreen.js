import {useTranslation} from 'react-i18next';

import PinView from './PinView';
import SignOutNotice from './SignOutNotice';
import Button from '../../components/Button';
import EqualColumns from '../../components/EqualColumns';
import Logo from '../../components/Logo';
import ScreenHeader from '../../components/ScreenHeader';
import {useSubmitPin} from '../../src/hooks/auth';

const PinEntryScreen = ({navigation}) => {
  const {t} = useTranslation();
  const submitPin = useSubmitPin();
  const header = (
    <ScreenHeader
      title={t('auth.pin.enter.title')}
      subtitle={t('auth.pin.enter.message')}>
      <Logo />
    </ScreenHeader>
  );

  return (
    <PinView
      header={header}
      notice={<SignOutNotice />}
      error={submitPin.error}
      isLoading={submitPin.isPending}
      onSubmit={submitPin.mutate}>
      <EqualColumns>
        <Button
          variant="tonal"
          isSecondary
          icon="key-outline"
          label={t('auth.pin.newCode')}
          onPress={() => navigation.navigate('InviteCode')}
        />
        <Button
          variant="dangerTonal"
          isSecondary
          icon="call"
          label={t('help.open')}
          onPress={() => navigation.navigate('Help')}
        />
      </EqualColumns>
    </PinView>
  );
};

export default PinEntryScreen;
