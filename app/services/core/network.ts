import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Calls `listener` with the current state and after each change; returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

// NetInfo's reachability probe polls a third party's server, and the app needs only the link state.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
