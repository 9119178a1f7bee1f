import NetInfo from "@react-native-community/netinfo";

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNativeConnectivity(baseUrl: string): Connectivity {
  // NetInfo's default probe is a Google address. Ours also tells whether the API itself is reachable.
  NetInfo.configure({ reachabilityUrl: `${baseUrl}/health`, useNativeReachability: false });
  return {
    subscribe: (listener) =>
      // Both properties are null until the first probe ends, which counts as online.
      NetInfo.addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
