import {useTranslation} from 'react-i18next';

import NewPinView from './NewPinView';
import Banner from '../../components/Banner';
import {useRedeemInvite} from '../../src/hooks/auth';

const PinSetupScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const redeemInvite = useRedeemInvite();
  return (
    <NewPinView
      notice={
        <Banner
          tone="primary"
          icon="lock-closed"
          message={t('auth.pin.purpose')}
        />
      }
      error={redeemInvite.error}
      isLoading={redeemInvite.isPending}
      onSubmit={pin => redeemInvite.mutate({code: route.params.code, pin})}
      onBack={navigation.goBack}
    />
  );
};

export default PinSetupScreen;
