import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ActionDialog from '../../../components/ActionDialog';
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

const TherapistActionDialog = ({actionName, therapist, ...dialogProps}) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const keyPrefix = `clinic.actions.${actionName}`;
  const textValues = {name: therapist.displayName, email: therapist.email};

  const reportSuccess = () => {
    showToast(t(`${keyPrefix}.done`, textValues));
    dialogProps.onClose();
  };

  return (
    <ActionDialog
      {...dialogProps}
      keyPrefix={keyPrefix}
      textValues={textValues}
      onSuccess={reportSuccess}
    />
  );
};

export const ResendCodeDialog = props => (
  <TherapistActionDialog
    {...props}
    actionName="resendCode"
    mutation={useResendSetupCode(props.therapist.id)}
  />
);

export const PromoteDialog = props => (
  <TherapistActionDialog
    {...props}
    actionName="promote"
    mutation={useUpdateTherapist(props.therapist.id)}
    variables={{isAdmin: true}}
  />
);

export const DemoteDialog = props => (
  <TherapistActionDialog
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
    <TherapistActionDialog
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
    </TherapistActionDialog>
  );
};

export const ReactivateDialog = props => (
  <TherapistActionDialog
    {...props}
    actionName="reactivate"
    mutation={useReactivateTherapist(props.therapist.id)}
  />
);
