import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import ErrorBanner from '../../../components/ErrorBanner';
import {
  useRequestDeletion,
  useWithdrawDeletionRequest,
} from '../../../src/hooks/deletionRequest';
import {useTherapyRecord} from '../../../src/hooks/therapyRecord';
import {useFormat} from '../../../src/locales/useFormat';

const RequestDialog = ({onClose}) => {
  const {t} = useTranslation();
  const requestDeletion = useRequestDeletion();
  return (
    <ConfirmDialog
      isDestructive
      title={t('patientSettings.deletion.title')}
      message={t('patientSettings.deletion.message')}
      confirmLabel={t('patientSettings.deletion.confirm')}
      mutation={requestDeletion}
      onConfirm={requestDeletion.mutate}
      onClose={onClose}
    />
  );
};

const RequestButton = () => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="trash-outline"
        label={t('patientSettings.deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <RequestDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
};

const PendingRequest = ({dueAt}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const withdrawRequest = useWithdrawDeletionRequest();
  return (
    <>
      <Banner
        tone="error"
        icon="trash-outline"
        aria-live="polite"
        message={t('patientSettings.deletion.pending', {
          date: formatDate(dueAt),
        })}
      />
      <ErrorBanner error={withdrawRequest.error} />
      <Button
        variant="tonal"
        isSecondary
        icon="arrow-undo"
        label={t('patientSettings.deletion.withdraw')}
        isLoading={withdrawRequest.isPending}
        onPress={() => withdrawRequest.mutate()}
      />
    </>
  );
};

const DeletionRequest = () => {
  const {deletionDueAt} = useTherapyRecord().profile;
  return deletionDueAt ? (
    <PendingRequest dueAt={deletionDueAt} />
  ) : (
    <RequestButton />
  );
};

export default DeletionRequest;
