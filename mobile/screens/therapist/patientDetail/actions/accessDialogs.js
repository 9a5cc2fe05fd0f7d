import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ActionDialog from '../../../../components/ActionDialog';
import SwitchField from '../../../../components/fields/SwitchField';
import {
  useArchivePatient,
  useRegenerateInvite,
  useRestorePatient,
} from '../../../../src/hooks/patients';

const PatientActionDialog = ({actionName, patient, ...dialogProps}) => (
  <ActionDialog
    {...dialogProps}
    keyPrefix={`patientDetail.actions.${actionName}`}
    textValues={{name: patient.displayName}}
  />
);

export const InviteDialog = props => {
  const {t} = useTranslation();
  const [revokeDevices, setRevokeDevices] = useState(false);
  return (
    <PatientActionDialog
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
    </PatientActionDialog>
  );
};

export const ArchiveDialog = props => (
  <PatientActionDialog
    {...props}
    actionName="archive"
    mutation={useArchivePatient(props.patient.id)}
    isDestructive
  />
);

export const RestoreDialog = props => (
  <PatientActionDialog
    {...props}
    actionName="restore"
    mutation={useRestorePatient(props.patient.id)}
  />
);
