import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '@domain/ports/device';

function isLifecycleState(status: AppStateStatus): status is LifecycleState {
  return status === 'active' || status === 'inactive' || status === 'background';
}

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    let previousStatus = AppState.currentState;
    const subscription = AppState.addEventListener('change', status => {
      if (isLifecycleState(status) && status !== previousStatus) {
        previousStatus = status;
        listener(status);
      }
    });
    return () => subscription.remove();
  },
};
