import {
  QueryClientProvider,
  focusManager,
  onlineManager,
} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {AppState} from 'react-native';

import {useAccount} from './DeviceContext';
import {useServices} from './ServicesContext';
import {useLiveUpdates} from './useLiveUpdates';
import {createAccountSync} from '../sync/accountSync';
import {createQueryClient} from '../sync/queryCache';

const SyncContext = createContext(null);

const AccountSyncProvider = ({userId, api, children}) => {
  const {storage, connectivity} = useServices();
  const [sync] = useState(() => createAccountSync({storage, userId, api}));
  useLiveUpdates(sync.queryClient);

  useEffect(() => {
    const {scheduler, queryClient} = sync;
    scheduler.start();
    const unsubscribeConnectivity = connectivity.subscribe(isOnline => {
      onlineManager.setOnline(isOnline);
      if (isOnline) {
        scheduler.requestFlush();
      }
    });
    const appStateSubscription = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') {
        scheduler.requestFlush();
      }
    });
    return () => {
      unsubscribeConnectivity();
      appStateSubscription.remove();
      scheduler.stop();
      queryClient.clear();
    };
  }, [sync, connectivity]);

  return (
    <SyncContext value={sync}>
      <QueryClientProvider client={sync.queryClient}>
        {children}
      </QueryClientProvider>
    </SyncContext>
  );
};

/** Gives each signed-in account its own cache and upload queue. */
export const SyncProvider = ({children}) => {
  const {user, connection} = useAccount();
  const [signedOutQueryClient] = useState(createQueryClient);

  if (!user) {
    return (
      <QueryClientProvider client={signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    );
  }
  return (
    <AccountSyncProvider key={user.id} userId={user.id} api={connection.api}>
      {children}
    </AccountSyncProvider>
  );
};

/** Returns the parts of src/sync/accountSync.js. */
export const useSync = () => useContext(SyncContext);

export const useQueuedUploads = () => {
  const {queue} = useSync();
  return useSyncExternalStore(queue.subscribe, queue.getState);
};

export const useIsOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
