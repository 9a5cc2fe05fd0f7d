import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import ConfirmDialog from './ConfirmDialog';

// A back button dispatches GO_BACK, and the iOS swipe dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before going back from a form that `hasChanges`. Other navigation passes. */
const DiscardGuard = ({hasChanges}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  const blockAction = action => {
    // A dialog that opens under the keyboard does not avoid it.
    Keyboard.dismiss();
    setBlockedAction(action);
  };

  usePreventRemove(hasChanges, ({data: {action}}) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? blockAction(action)
      : navigation.dispatch(action),
  );

  const discardChanges = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    blockedAction && (
      <ConfirmDialog
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.action')}
        cancelLabel={t('common.discard.keep')}
        isDestructive
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};

export default DiscardGuard;
