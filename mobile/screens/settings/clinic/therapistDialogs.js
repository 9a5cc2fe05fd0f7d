import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../../components/ConfirmDialog';
import PickerField from '../../../components/fields/PickerField';
import {useAccount} from '../../../src/context/DeviceContext';
import {useToast} from '../../../src/context/ToastContext';
import {
  useDeactivateTherapist,
  useReactivateTherapist,
  useResendSetupCode,
  useTherapists,
  useUpdateTherapist,
} from '../../../src/hooks/therapists';

const ActionDialog = ({
  actionName,
  therapist,
  mutation,
  variables,
  onClose,
  ...dialogProps
}) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const getText = key =>
    t(`clinic.actions.${actionName}.${key}`, {
      name: therapist.displayName,
      email: therapist.email,
    });

  const reportSuccess = () => {
    showToast(getText('done'));
    onClose();
  };

  return (
    <ConfirmDialog
      title={getText('title')}
      message={getText('message')}
      confirmLabel={getText('label')}
      mutation={mutation}
      onConfirm={() => mutation.mutate(variables, {onSuccess: reportSuccess})}
      onClose={onClose}
      {...dialogProps}
    />
  );
};

export const ResendCodeDialog = props => (
  <ActionDialog
    {...props}
    actionName="resendCode"
    mutation={useResendSetupCode(props.therapist.id)}
  />
);

export const PromoteDialog = props => (
  <ActionDialog
    {...props}
    actionName="promote"
    mutation={useUpdateTherapist(props.therapist.id)}
    variables={{isAdmin: true}}
  />
);

export const DemoteDialog = props => (
  <ActionDialog
    {...props}
    actionName="demote"
    mutation={useUpdateTherapist(props.therapist.id)}
    variables={{isAdmin: false}}
  />
);

export const DeactivateDialog = ({therapist, onClose}) => {
  const {t} = useTranslation();
  const {user} = useAccount();
  const [successorId, setSuccessorId] = useState(user.id);
  const successorOptions = useTherapists()
    .data.filter(({id, isActive}) => isActive && id !== therapist.id)
    .map(({id, displayName}) => ({value: id, label: displayName}));

  return (
    <ActionDialog
      therapist={therapist}
      actionName="deactivate"
      mutation={useDeactivateTherapist(therapist.id)}
      variables={{successorId}}
      isDestructive
      onClose={onClose}>
      {therapist.patientCount > 0 && (
        <PickerField
          label={t('clinic.actions.deactivate.successor', {
            count: therapist.patientCount,
          })}
          options={successorOptions}
          value={successorId}
          onChange={setSuccessorId}
        />
      )}
    </ActionDialog>
  );
};

export const ReactivateDialog = props => (
  <ActionDialog
    {...props}
    actionName="reactivate"
    mutation={useReactivateTherapist(props.therapist.id)}
  />
);
