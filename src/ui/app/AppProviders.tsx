import type { i18n } from 'i18next';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { AppContext } from '@state/context';
import type { AppStore } from '@state/store';
import { PhotoResolverContext } from '@ui/shared/components/TeamAvatar';
import { AppContextProvider } from '@ui/shared/hooks/store';
import { DARK_PALETTE, LIGHT_PALETTE } from '@ui/shared/theme/palette';
import { PaletteContext } from '@ui/shared/theme/themedStyles';

export interface AppRuntime {
  context: AppContext;
  store: AppStore;
  translator: i18n;
}

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  const { context, store, translator } = runtime;
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const resolvePhoto = useCallback(
    (photoUri: string) => context.storage.photos.getImageUri(photoUri),
    [context],
  );
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider store={store}>
          <AppContextProvider value={context}>
            <I18nextProvider i18n={translator}>
              <PaletteContext value={palette}>
                <PhotoResolverContext value={resolvePhoto}>{children}</PhotoResolverContext>
              </PaletteContext>
            </I18nextProvider>
          </AppContextProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
