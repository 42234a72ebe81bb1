import type { ReactElement } from 'react';

import { SheetHost } from '@ui/shared/components/SheetHost';
import { TouchGuardProvider } from '@ui/shared/touch/TouchGuardProvider';

import { AppProviders, type AppRuntime } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigator } from './Navigator';
import { StorageBanner } from './StorageBanner';

export function AppView({ runtime }: { runtime: AppRuntime }): ReactElement {
  return (
    <AppProviders runtime={runtime}>
      <TouchGuardProvider>
        <StorageBanner>
          <ErrorBoundary logger={runtime.context.services.logger}>
            <SheetHost>
              <Navigator />
            </SheetHost>
          </ErrorBoundary>
        </StorageBanner>
      </TouchGuardProvider>
    </AppProviders>
  );
}
