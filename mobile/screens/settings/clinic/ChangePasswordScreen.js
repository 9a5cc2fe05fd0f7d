import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/ErrorBanner';
import {useAccount} from '../../../src/context/DeviceContext';
import {useRequestPasswordCode} from '../../../src/hooks/auth';
import PasswordStep from '../../auth/PasswordStep';

/** A change needs the e-mailed code too, because a clinic's devices are shared. */
const ChangePasswordScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {email} = useAccount().user;
  const requestCode = useRequestPasswordCode();
  const openNextStep = () => navigation.navigate('NewPassword', {email});

  return (
    <PasswordStep
      stepNumber={1}
      picture="locked"
      messageKey="auth.password.requestMessage"
      email={email}>
      <ErrorBanner error={requestCode.error} />
      <Button
        icon="mail-outline"
        label={t('auth.password.sendCode')}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({email}, {onSuccess: openNextStep})}
      />
      <Button
        variant="tonal"
        label={t('auth.password.hasCode')}
        onPress={openNextStep}
      />
    </PasswordStep>
  );
};

export default ChangePasswordScreen;
