import {useTranslation} from 'react-i18next';

import ConfirmDialog from './ConfirmDialog';

/**
 * A ConfirmDialog that runs `mutation` with `variables`. Its texts are the locale
 * keys title, message and label under `keyPrefix`, interpolated with `textValues`.
 */
const ActionDialog = ({
  keyPrefix,
  textValues,
  mutation,
  variables,
  onClose,
  onSuccess = onClose,
  ...dialogProps
}) => {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      title={t(`${keyPrefix}.title`, textValues)}
      message={t(`${keyPrefix}.message`, textValues)}
      confirmLabel={t(`${keyPrefix}.label`, textValues)}
      mutation={mutation}
      onConfirm={() => mutation.mutate(variables, {onSuccess})}
      onClose={onClose}
      {...dialogProps}
    />
  );
};

export default ActionDialog;
