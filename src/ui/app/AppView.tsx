import type { ReactElement } from 'react';

import { AppProviders, type AppRuntime } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigator } from './Navigator';
import { StorageBanner } from './StorageBanner';

export function AppView({ runtime }: { runtime: AppRuntime }): ReactElement {
  return (
    <AppProviders runtime={runtime}>
      <StorageBanner>
        <ErrorBoundary>
          <Navigator />
        </ErrorBoundary>
      </StorageBanner>
    </AppProviders>
  );
}
