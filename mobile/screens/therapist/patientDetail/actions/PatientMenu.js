import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ArchiveDialog, InviteDialog, RestoreDialog} from './accessDialogs';
import {ReportDialog, SessionExportDialog} from './exportDialogs';
import ReassignDialog from './ReassignDialog';
import IconButton from '../../../../components/IconButton';
import MenuDialog from '../../../../components/MenuDialog';

const ACTIONS = {
  edit: {icon: 'create-outline', routeName: 'EditPatient'},
  report: {icon: 'document-text-outline', ActionDialog: ReportDialog},
  export: {icon: 'grid-outline', ActionDialog: SessionExportDialog},
  reassign: {icon: 'people-outline', ActionDialog: ReassignDialog},
  invite: {icon: 'key-outline', ActionDialog: InviteDialog},
  archive: {icon: 'archive-outline', ActionDialog: ArchiveDialog},
  restore: {icon: 'arrow-undo-outline', ActionDialog: RestoreDialog},
};

const PatientMenu = ({patient}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const ActionDialog = ACTIONS[dialogName]?.ActionDialog;
  const hiddenNames =
    patient.status === 'archived' ? ['invite', 'archive'] : ['restore'];
  const actionNames = Object.keys(ACTIONS).filter(
    name => !hiddenNames.includes(name),
  );

  const selectAction = name => {
    const {routeName} = ACTIONS[name];
    setDialogName(routeName ? null : name);
    if (routeName) {
      navigation.navigate(routeName, {patientId: patient.id});
    }
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setDialogName('menu')}
      />
      {dialogName === 'menu' && (
        <MenuDialog
          title={patient.displayName}
          options={actionNames.map(name => ({
            value: name,
            icon: ACTIONS[name].icon,
            label: t(`patientDetail.actions.${name}.label`),
          }))}
          onSelect={selectAction}
          onClose={closeDialog}
        />
      )}
      {ActionDialog && <ActionDialog patient={patient} onClose={closeDialog} />}
    </>
  );
};

export default PatientMenu;
