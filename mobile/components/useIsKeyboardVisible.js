import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

const subscribeToKeyboard = listener => {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
};

export const useIsKeyboardVisible = () =>
  useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
