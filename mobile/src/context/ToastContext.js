import {createContext, useCallback, useContext, useState} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';

import {useOverlayWidth} from '../theme/useOverlayWidth';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

export const ToastProvider = ({children}) => {
  const [toast, setToast] = useState({message: '', isVisible: false});
  const width = useOverlayWidth();

  const showToast = useCallback(message => {
    setToast({message, isVisible: true});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <Snackbar
        key={toast.message}
        visible={toast.isVisible}
        duration={TOAST_DURATION_MS}
        onDismiss={() => setToast({...toast, isVisible: false})}
        wrapperStyle={styles.wrapper}
        style={[styles.snackbar, {width}]}>
        {toast.message}
      </Snackbar>
    </ToastContext>
  );
};

/** Returns `showToast(message)`, which confirms a finished action. */
export const useToast = () => useContext(ToastContext);

const styles = StyleSheet.create({
  // Clears a screen's footer and the tab bar.
  wrapper: {bottom: 84, alignItems: 'center', pointerEvents: 'none'},
  snackbar: {borderRadius: 12},
});
