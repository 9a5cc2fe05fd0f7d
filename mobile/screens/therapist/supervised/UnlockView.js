import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import ScreenHeader from '../../../components/ScreenHeader';
import {
  useEndSupervision,
  useSignOutOfSupervision,
} from '../../../src/hooks/supervision';
import {useBackAction} from '../../../src/hooks/useBackAction';
import PinView from '../../auth/PinView';

const UnlockView = ({onBack}) => {
  const {t} = useTranslation();
  const endSupervision = useEndSupervision();
  const signOut = useSignOutOfSupervision();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  useBackAction(onBack);

  return (
    <PinView
      header={
        <ScreenHeader
          title={t('supervised.end')}
          subtitle={t('supervised.enterPin')}
          onBack={onBack}
        />
      }
      error={endSupervision.error}
      isLoading={endSupervision.isPending}
      onSubmit={endSupervision.mutate}>
      <Button
        variant="text"
        label={t('supervised.forgotPin')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={t('settings.signOut.title')}
          message={t('supervised.forgotPinMessage')}
          confirmLabel={t('settings.signOut.action')}
          mutation={signOut}
          onConfirm={signOut.mutate}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </PinView>
  );
};

export default UnlockView;
