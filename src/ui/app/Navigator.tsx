import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Route,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'react-redux';

import {
  liveScreenChanged,
  selectLiveScreen,
  selectRole,
  type LiveScreen,
} from '@state/app/appSlice';
import type { RootState } from '@state/rootReducer';
import { BoardScreen } from '@ui/features/board';
import { ControllerScreen } from '@ui/features/controller';
import { HistoryScreen } from '@ui/features/history';
import { HomeScreen } from '@ui/features/home';
import { DisplayScreen, PairScreen } from '@ui/features/pairing';
import { SettingsScreen } from '@ui/features/settings';
import { SetupScreen } from '@ui/features/setup';
import { SummaryScreen } from '@ui/features/summary';
import { getRootRoute, type RouteParams } from '@ui/shared/navigation/routes';
import type { Palette } from '@ui/shared/theme/palette';
import { usePalette } from '@ui/shared/theme/themedStyles';
import { useTouchGuard } from '@ui/shared/touch/TouchGuardProvider';

const LIVE_ROUTES = ['Board', 'Controller', 'Display', 'Pair'] as const;

const Stack = createNativeStackNavigator<RouteParams>();

function createNavigationTheme(palette: Palette): Theme {
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.page } };
}

function getLiveScreen(route: Route<string> | undefined): LiveScreen | null {
  if (route?.name === 'Setup') {
    return (route.params as RouteParams['Setup']).mode === 'paired' ? 'PairedSetup' : null;
  }
  return LIVE_ROUTES.find(name => name === route?.name) ?? null;
}

export function Navigator(): ReactElement {
  const store = useStore<RootState>();
  const touchGuard = useTouchGuard();
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [initialRoute] = useState(() => getRootRoute(selectRole(store.getState())));
  const animation = useReducedMotion() ? 'none' : 'default';

  function reportScreen(): void {
    touchGuard.reportChange();
    const screen = getLiveScreen(navigationRef.getCurrentRoute());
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
        <Stack.Screen name="Display" component={DisplayScreen} />
        <Stack.Screen name="Board" component={BoardScreen} />
        <Stack.Screen name="Controller" component={ControllerScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
