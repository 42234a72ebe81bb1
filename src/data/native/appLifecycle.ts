import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '@domain/ports/device';

function isLifecycleState(status: AppStateStatus): status is LifecycleState {
  return status === 'active' || status === 'inactive' || status === 'background';
}

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    let reportedState: LifecycleState | null = null;

    function reportStatus(status: AppStateStatus): void {
      if (isLifecycleState(status) && status !== reportedState) {
        reportedState = status;
        listener(status);
      }
    }

    const subscription = AppState.addEventListener('change', reportStatus);
    reportStatus(AppState.currentState);
    return () => subscription.remove();
  },
};
