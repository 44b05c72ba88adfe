import { AppState } from 'react-native';
import type { AppLifecycle } from '../types/device';

export const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
