import { useLayoutEffect, useState, type ReactElement } from 'react';

import type { Services } from '@domain/ports/services';
import { createAppContext } from '@state/context';
import { createAppStore } from '@state/store';
import { createI18n } from '@ui/shared/i18n/createI18n';

import type { AppRuntime } from './AppProviders';
import { AppView } from './AppView';

export function App({ services }: { services: Services }): ReactElement | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  // Android can unmount the app without ending its process, and the sockets must close then.
  useLayoutEffect(() => {
    const context = createAppContext(services);
    const store = createAppStore(context);
    setRuntime({ context, store, translator: createI18n(services.system.getLanguageTags()) });
    return store.stop;
  }, [services]);

  return runtime && <AppView runtime={runtime} />;
}
