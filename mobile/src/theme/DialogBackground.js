import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DialogCountContext = createContext(null);

/** Hides `children` from screen readers while a dialog is open. Paper's Modal does so only on iOS. */
export const DialogBackground = ({children}) => {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <View
        aria-hidden={dialogCount > 0}
        // A flattened view would reparent its native children whenever aria-hidden changes.
        collapsable={false}
        style={styles.fill}>
        {children}
      </View>
    </DialogCountContext>
  );
};

/** Counts the calling component as an open dialog while it is mounted. */
export const useHiddenBackground = () => {
  const setDialogCount = useContext(DialogCountContext);
  useEffect(() => {
    setDialogCount(count => count + 1);
    return () => setDialogCount(count => count - 1);
  }, [setDialogCount]);
};

const styles = StyleSheet.create({fill: {flex: 1}});
