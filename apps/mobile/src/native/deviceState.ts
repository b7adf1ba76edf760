import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { AppLifecycle, Connectivity } from '../services/device';

export const connectivity: Connectivity = {
  subscribe(listener) {
    // isInternetReachable is not consulted: the server can be on a network without internet access.
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected === true));
    return () => subscription.remove();
  },
};

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is 'inactive' under a permission prompt or Control Center, while the app stays on screen.
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
