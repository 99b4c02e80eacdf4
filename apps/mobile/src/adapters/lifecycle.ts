import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Lifecycle } from '../ports/platform';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const appSubscription = AppState.addEventListener('change', (appState) =>
      listener(appState === 'active' ? 'foreground' : 'background'),
    );
    const networkSubscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected ? 'online' : 'offline'),
    );
    return () => {
      appSubscription.remove();
      networkSubscription.remove();
    };
  },
};
