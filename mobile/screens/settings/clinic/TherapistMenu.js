import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  DeactivateDialog,
  DemoteDialog,
  PromoteDialog,
  ReactivateDialog,
  ResendCodeDialog,
} from './therapistDialogs';
import MenuDialog from '../../../components/MenuDialog';

const ACTIONS = {
  resendCode: {icon: 'mail-outline', ActionDialog: ResendCodeDialog},
  promote: {icon: 'shield-checkmark-outline', ActionDialog: PromoteDialog},
  demote: {icon: 'shield-outline', ActionDialog: DemoteDialog},
  deactivate: {icon: 'lock-closed-outline', ActionDialog: DeactivateDialog},
  reactivate: {icon: 'lock-open-outline', ActionDialog: ReactivateDialog},
};

const listActionNames = (therapist, isCurrentUser) =>
  therapist.isActive
    ? [
        !therapist.hasPassword && 'resendCode',
        therapist.isAdmin ? 'demote' : 'promote',
        !isCurrentUser && 'deactivate',
      ].filter(Boolean)
    : ['reactivate'];

/** Offers an admin's actions on `therapist`, then asks to confirm the chosen one. */
const TherapistMenu = ({therapist, isCurrentUser, onClose}) => {
  const {t} = useTranslation();
  const [actionName, setActionName] = useState(null);

  if (actionName) {
    const {ActionDialog} = ACTIONS[actionName];
    return <ActionDialog therapist={therapist} onClose={onClose} />;
  }
  return (
    <MenuDialog
      title={therapist.displayName}
      options={listActionNames(therapist, isCurrentUser).map(name => ({
        value: name,
        icon: ACTIONS[name].icon,
        label: t(`clinic.actions.${name}.label`),
      }))}
      onSelect={setActionName}
      onClose={onClose}
    />
  );
};

export default TherapistMenu;
