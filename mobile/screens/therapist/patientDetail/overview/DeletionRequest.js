import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Banner from '../../../../components/Banner';
import Button from '../../../../components/Button';
import ConfirmDialog from '../../../../components/ConfirmDialog';
import Dialog from '../../../../components/Dialog';
import ErrorBanner from '../../../../components/ErrorBanner';
import SwitchField from '../../../../components/fields/SwitchField';
import {Column} from '../../../../components/layout';
import {useToast} from '../../../../src/context/ToastContext';
import {useDeletePatient} from '../../../../src/hooks/patientDeletion';
import {useSharePatientFile} from '../../../../src/hooks/sharing';
import {useFormat} from '../../../../src/locales/useFormat';

const ReportOfferDialog = ({patient, onContinue, onClose}) => {
  const {t} = useTranslation();
  const sharing = useSharePatientFile(patient, 'report');
  return (
    <Dialog
      title={t('records.deletion.offerTitle')}
      message={t('records.deletion.offerMessage', {name: patient.displayName})}
      onClose={onClose}>
      <ErrorBanner error={sharing.error} />
      <Column gap={8}>
        <Button
          icon="share-outline"
          label={t('records.report.share')}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate({})}
        />
        <Button
          variant="dangerTonal"
          label={t('records.deletion.continue')}
          disabled={sharing.isPending}
          onPress={onContinue}
        />
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={onClose}
        />
      </Column>
    </Dialog>
  );
};

/** The switch keeps a double tap in the previous dialog from deleting. */
const DeletionDialog = ({patient, onClose}) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const deletion = useDeletePatient(patient.id, () =>
    showToast(t('records.deletion.withdrawn')),
  );
  const [isConfirmed, setIsConfirmed] = useState(false);

  return (
    <ConfirmDialog
      title={t('records.deletion.confirmTitle', {name: patient.displayName})}
      message={t('records.deletion.confirmMessage')}
      confirmLabel={t('records.deletion.confirm')}
      isDestructive
      isConfirmDisabled={!isConfirmed}
      mutation={deletion}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}>
      <SwitchField
        label={t('records.deletion.understood')}
        value={isConfirmed}
        onChange={setIsConfirmed}
      />
    </ConfirmDialog>
  );
};

/** The patient's request. Confirming it offers the progress report first. */
const DeletionRequest = ({patient}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  return (
    <>
      <Banner
        tone="error"
        icon="trash"
        title={t('records.deletion.title')}
        message={t('records.deletion.due', {
          date: formatDate(patient.deletionDueAt),
        })}
        actionLabel={t('patientDetail.review')}
        onPress={() => setDialogName('offer')}
      />
      {dialogName === 'offer' && (
        <ReportOfferDialog
          patient={patient}
          onContinue={() => setDialogName('confirmation')}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'confirmation' && (
        <DeletionDialog patient={patient} onClose={closeDialog} />
      )}
    </>
  );
};

export default DeletionRequest;
