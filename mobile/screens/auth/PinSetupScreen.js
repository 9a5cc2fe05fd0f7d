import {useTranslation} from 'react-i18next';

import NewPinView from './NewPinView';
import {useRedeemInvite} from '../../src/hooks/auth';

const PinSetupScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const redeemInvite = useRedeemInvite();
  return (
    <NewPinView
      purposeText={t('auth.pin.purpose')}
      error={redeemInvite.error}
      isLoading={redeemInvite.isPending}
      onSubmit={pin => redeemInvite.mutate({code: route.params.code, pin})}
      onBack={navigation.goBack}
    />
  );
};

export default PinSetupScreen;
