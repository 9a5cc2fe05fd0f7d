import {BackHandler} from 'react-native';

export const backButton = {
  /** Calls `listener` instead of Android's back action, and returns the function that unsubscribes. */
  subscribe: listener => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
