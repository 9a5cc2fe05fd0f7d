import {useTranslation} from 'react-i18next';

import {ACTION_ICONS, listAdminActions} from './actions';
import LabelDialog from './LabelDialog';
import LendDialog from './LendDialog';
import PairingDialog from './PairingDialog';
import ActionDialog from '../../../components/ActionDialog';
import MenuDialog from '../../../components/MenuDialog';
import {
  useCreateHeadset,
  useRenameHeadset,
  useRenewPairingCode,
  useReturnHeadset,
  useRevokeHeadset,
} from '../../../src/hooks/headsets';

const ActionMenu = ({headset, onOpen, onClose}) => {
  const {t} = useTranslation();
  return (
    <MenuDialog
      title={headset.label}
      options={listAdminActions(headset).map(name => ({
        value: name,
        icon: ACTION_ICONS[name],
        label: t(`headsets.actions.${name}.label`),
      }))}
      onSelect={name => onOpen(name, headset)}
      onClose={onClose}
    />
  );
};

const CreateDialog = ({onOpen, onClose}) => {
  const {t} = useTranslation();
  const createHeadset = useCreateHeadset();
  const showCode = headset => onOpen('code', headset);
  return (
    <LabelDialog
      title={t('headsets.actions.create.title')}
      confirmLabel={t('headsets.actions.create.label')}
      mutation={createHeadset}
      onSubmit={label => createHeadset.mutate({label}, {onSuccess: showCode})}
      onClose={onClose}
    />
  );
};

const RenameDialog = ({headset, onClose}) => {
  const {t} = useTranslation();
  const renameHeadset = useRenameHeadset();
  return (
    <LabelDialog
      title={t('headsets.actions.rename.label')}
      confirmLabel={t('common.save')}
      initialLabel={headset.label}
      mutation={renameHeadset}
      onSubmit={label =>
        renameHeadset.mutate(
          {headsetId: headset.id, label},
          {onSuccess: onClose},
        )
      }
      onClose={onClose}
    />
  );
};

const HeadsetActionDialog = ({name, headset, ...dialogProps}) => (
  <ActionDialog
    {...dialogProps}
    keyPrefix={`headsets.actions.${name}`}
    textValues={{label: headset.label}}
    variables={headset.id}
  />
);

const ReturnDialog = props => (
  <HeadsetActionDialog {...props} mutation={useReturnHeadset()} />
);

const RenewDialog = props => (
  <HeadsetActionDialog
    {...props}
    mutation={useRenewPairingCode()}
    onSuccess={headset => props.onOpen('code', headset)}
  />
);

const RevokeDialog = props => (
  <HeadsetActionDialog {...props} mutation={useRevokeHeadset()} isDestructive />
);

const DIALOGS = {
  menu: ActionMenu,
  create: CreateDialog,
  code: PairingDialog,
  rename: RenameDialog,
  lend: LendDialog,
  return: ReturnDialog,
  renew: RenewDialog,
  revoke: RevokeDialog,
};

/** The dialog `name` for `headset`. `onOpen(name, headset)` replaces it with another. */
const HeadsetDialog = props => {
  const NamedDialog = DIALOGS[props.name];
  return <NamedDialog {...props} />;
};

export default HeadsetDialog;
