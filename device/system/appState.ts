import { AppState } from 'react-native';

import type { AppStateAdapter } from './types';

export const appState: AppStateAdapter = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
