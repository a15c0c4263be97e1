import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** Describes the phone's link only. Whether the server answers is known only by trying. */
export interface Network {
  isConnected(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** An unknown state counts as connected, so that it never stops a sync from being tried. */
export const expoNetwork: Network = {
  isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
