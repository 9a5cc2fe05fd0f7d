import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../../../components/ConfirmDialog';
import SwitchField from '../../../../components/fields/SwitchField';
import {
  useArchivePatient,
  useRegenerateInvite,
  useRestorePatient,
} from '../../../../src/hooks/patients';

const ActionDialog = ({
  actionName,
  patient,
  mutation,
  variables,
  onClose,
  ...dialogProps
}) => {
  const {t} = useTranslation();
  const keyPrefix = `patientDetail.actions.${actionName}`;
  return (
    <ConfirmDialog
      title={t(`${keyPrefix}.title`, {name: patient.displayName})}
      message={t(`${keyPrefix}.message`)}
      confirmLabel={t(`${keyPrefix}.label`)}
      mutation={mutation}
      onConfirm={() => mutation.mutate(variables, {onSuccess: onClose})}
      onClose={onClose}
      {...dialogProps}
    />
  );
};

export const InviteDialog = props => {
  const {t} = useTranslation();
  const [revokeDevices, setRevokeDevices] = useState(false);
  return (
    <ActionDialog
      {...props}
      actionName="invite"
      mutation={useRegenerateInvite(props.patient.id)}
      variables={{revokeDevices}}>
      {props.patient.status === 'active' && (
        <SwitchField
          label={t('patientDetail.actions.invite.revoke')}
          hint={t('patientDetail.actions.invite.revokeHint')}
          value={revokeDevices}
          onChange={setRevokeDevices}
        />
      )}
    </ActionDialog>
  );
};

export const ArchiveDialog = props => (
  <ActionDialog
    {...props}
    actionName="archive"
    mutation={useArchivePatient(props.patient.id)}
    isDestructive
  />
);

export const RestoreDialog = props => (
  <ActionDialog
    {...props}
    actionName="restore"
    mutation={useRestorePatient(props.patient.id)}
  />
);
