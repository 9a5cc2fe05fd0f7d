import NetInfo from '@react-native-community/netinfo';

export const createConnectivity = healthUrl => {
  // The default reachability check would contact a third party.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityTest: async response => response.status === 200,
  });

  return {
    /**
     * Calls `listener(isOnline)` now and on each change, and returns the
     * function that unsubscribes. `isInternetReachable` is not used, because a
     * clinic's server can be reachable without the internet.
     */
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
};
