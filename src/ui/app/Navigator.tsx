import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'react-redux';

import { liveScreenSchema } from '@domain/app/screen';
import { liveScreenChanged, selectLiveScreen } from '@state/app/appSlice';
import type { RootState } from '@state/rootReducer';
import { BoardScreen } from '@ui/features/board';
import { ControllerScreen } from '@ui/features/controller';
import { HistoryScreen } from '@ui/features/history';
import { HomeScreen } from '@ui/features/home';
import { DisplayScreen, PairScreen } from '@ui/features/pairing';
import { SettingsScreen } from '@ui/features/settings';
import { SetupScreen } from '@ui/features/setup';
import { SummaryScreen } from '@ui/features/summary';
import type { RouteParams } from '@ui/shared/navigation/routes';
import type { Palette } from '@ui/shared/theme/palette';
import { usePalette } from '@ui/shared/theme/themedStyles';

const Stack = createNativeStackNavigator<RouteParams>();

function createNavigationTheme(palette: Palette): Theme {
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.page } };
}

function selectInitialRoute(state: RootState): keyof RouteParams {
  const screen = selectLiveScreen(state);
  return screen === 'Pair' ? 'Controller' : (screen ?? 'Home');
}

export function Navigator(): ReactElement {
  const store = useStore<RootState>();
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [initialRoute] = useState(() => selectInitialRoute(store.getState()));
  const animation = useReducedMotion() ? 'none' : 'default';

  function reportScreen(): void {
    const screen = liveScreenSchema.safeParse(navigationRef.getCurrentRoute()?.name).data ?? null;
    if (screen !== selectLiveScreen(store.getState())) {
      store.dispatch(liveScreenChanged(screen));
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={reportScreen}
      onStateChange={reportScreen}
    >
      <Stack.Navigator
        initialRouteName={initialRoute}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="Pair" component={PairScreen} />
        <Stack.Screen
          name="Display"
          component={DisplayScreen}
          options={{ autoHideHomeIndicator: true }}
        />
        <Stack.Screen name="Board" component={BoardScreen} />
        <Stack.Screen name="Controller" component={ControllerScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
