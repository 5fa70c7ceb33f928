import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  return {
    subscribe(listener) {
      // The default reachability check on iOS polls a third party, and Android's reports
      // a station network without internet access as offline although it reaches the server.
      NetInfo.configure({
        useNativeReachability: false,
        reachabilityUrl: `${apiUrl}/healthz`,
        reachabilityMethod: 'GET',
        reachabilityTest: (response) =>
          Promise.resolve(response.status === 200),
      });
      return NetInfo.addEventListener((state) =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      );
    },
  };
}
