import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useAccount} from './DeviceContext';
import {useServices} from './ServicesContext';
import {createFlushScheduler} from '../sync/flushScheduler';
import {startLiveUpdates} from '../sync/liveUpdates';

const useIsOnlineInForeground = () => {
  const {connectivity} = useServices();
  const [isOnline, setIsOnline] = useState(false);
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return isOnline && appState !== 'background';
};

/** Keeps the cache and the stored user up to date while the app is in use. */
export const useLiveUpdates = queryClient => {
  const baseUrl = useServices().httpOptions.baseURL;
  const {user, connection, syncUser} = useAccount();
  const isEnabled = useIsOnlineInForeground();
  const [userScheduler] = useState(() => createFlushScheduler(syncUser));

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    userScheduler.start();
    const stopLiveUpdates = startLiveUpdates({
      baseUrl,
      connection,
      queryClient,
      userId: user.id,
      onUserChange: userScheduler.requestFlush,
    });
    return () => {
      stopLiveUpdates();
      userScheduler.stop();
    };
  }, [isEnabled, baseUrl, connection, queryClient, user.id, userScheduler]);

  useEffect(() => {
    if (user.isLanguageUnsent) {
      userScheduler.requestFlush();
    }
  }, [user.isLanguageUnsent, user.language, userScheduler]);
};
