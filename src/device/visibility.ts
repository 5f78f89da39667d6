import { AppState } from 'react-native';
import type { AppVisibility } from '../types/device';

export const visibility: AppVisibility = {
  getState: () =>
    AppState.currentState === 'active' ? 'foreground' : 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
