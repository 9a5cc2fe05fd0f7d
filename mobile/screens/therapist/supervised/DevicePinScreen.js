import {useTranslation} from 'react-i18next';

import {useStartSupervision} from '../../../src/hooks/supervision';
import NewPinView from '../../auth/NewPinView';

const DevicePinScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const startSupervision = useStartSupervision();
  return (
    <NewPinView
      purposeText={t('supervised.pinPurpose')}
      error={startSupervision.error}
      isLoading={startSupervision.isPending}
      onSubmit={newPin => startSupervision.mutate({...route.params, newPin})}
      onBack={navigation.goBack}
    />
  );
};

export default DevicePinScreen;
