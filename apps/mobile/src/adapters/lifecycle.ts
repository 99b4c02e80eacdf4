import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Lifecycle } from '../ports/platform';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const appSubscription = AppState.addEventListener('change', (appState) =>
      listener(appState === 'active' ? 'foreground' : 'background'),
    );
    let lastState: NetworkState = {};
    const networkSubscription = addNetworkStateListener((state) => {
      // Android repeats the state for each change of signal strength, and 'online' starts a sync.
      if (state.type === lastState.type && state.isConnected === lastState.isConnected) return;
      lastState = state;
      listener(state.isConnected ? 'online' : 'offline');
    });
    return () => {
      appSubscription.remove();
      networkSubscription.remove();
    };
  },
};
