import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import {useServices} from './ServicesContext';
import {loadDevice} from '../account/device';

const DeviceContext = createContext(null);

/** Reads the account and the preferences from storage, then renders `children`. */
export const DeviceProvider = ({ErrorScreen, children}) => {
  const services = useServices();
  const [outcome, setOutcome] = useState({});

  const startLoading = useCallback(() => {
    loadDevice(services).then(
      device => setOutcome({device}),
      error => setOutcome({error}),
    );
  }, [services]);
  useEffect(startLoading, [startLoading]);

  if (outcome.error) {
    return <ErrorScreen onRetry={startLoading} />;
  }
  return (
    outcome.device && (
      <DeviceContext value={outcome.device}>{children}</DeviceContext>
    )
  );
};

const useObservable = ({subscribe, getState, ...actions}) => ({
  ...useSyncExternalStore(subscribe, getState),
  ...actions,
});

/** Returns the state and the actions of src/account/account.js. */
export const useAccount = () =>
  useObservable(useContext(DeviceContext).account);

/** Returns each preference, and `updatePreferences`. */
export const usePreferences = () =>
  useObservable(useContext(DeviceContext).preferences);

/** Returns the HTTP client of the signed-in account. */
export const useApi = () => useAccount().connection.api;
