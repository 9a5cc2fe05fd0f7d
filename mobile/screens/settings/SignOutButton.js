import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useAccount} from '../../src/context/DeviceContext';
import {useQueuedUploads} from '../../src/context/SyncContext';
import {useSignOut} from '../../src/hooks/auth';

const SignOutButton = () => {
  const {t} = useTranslation();
  const {user} = useAccount();
  const queuedCount = useQueuedUploads().length;
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="outline"
        isSecondary
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.signOut.title')}
          message={t(`settings.signOut.${user.role}`)}
          confirmLabel={t('settings.signOut.action')}
          mutation={signOut}
          onConfirm={signOut.mutate}
          onClose={() => setIsConfirming(false)}>
          {queuedCount > 0 && (
            <Banner
              tone="warning"
              icon="cloud-upload-outline"
              message={t('settings.signOut.queued', {count: queuedCount})}
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
};

export default SignOutButton;
