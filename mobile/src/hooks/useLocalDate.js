import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {getLocalDate} from '../schedule/dates';

const CHECK_INTERVAL_MS = 30000;

const subscribeToClock = listener => {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};

/** Returns `readValue()`, a primitive that depends on the clock, and renders again when it changes. */
export const useClockValue = readValue =>
  useSyncExternalStore(subscribeToClock, readValue);

/** Returns today's date, and renders again at midnight or in a new time zone. */
export const useLocalDate = () => useClockValue(getLocalDate);
