import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import Button from './Button';
import Dialog from './Dialog';
import ErrorBanner from './ErrorBanner';
import {Column} from './layout';

/** A Dialog that asks before an action. `mutation` supplies its progress and error. */
const ConfirmDialog = ({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  mutation,
  onConfirm,
  children,
  ...dialogProps
}) => {
  const {t} = useTranslation();
  return (
    <Dialog {...dialogProps}>
      {children}
      <ErrorBanner error={mutation?.error} />
      <Column gap={8} style={styles.actions}>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          disabled={isConfirmDisabled}
          isLoading={mutation?.isPending}
          onPress={() => onConfirm()}
        />
        <Button
          variant="outline"
          isSecondary
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => dialogProps.onClose()}
        />
      </Column>
    </Dialog>
  );
};

const styles = StyleSheet.create({actions: {marginTop: 8}});

export default ConfirmDialog;
