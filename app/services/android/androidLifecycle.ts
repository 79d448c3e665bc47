import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';
import type { AppLifecycle } from '../AppLifecycle';

export const androidLifecycle: AppLifecycle = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  reload: () => reloadAppAsync(),
};
