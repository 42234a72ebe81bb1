import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { MatchMode } from '@domain/match/match';

export type RouteParams = {
  Home: undefined;
  Setup: { mode: MatchMode };
  Pair: undefined;
  Display: undefined;
  Board: undefined;
  Controller: undefined;
  Summary: { matchId: string };
  History: undefined;
  Settings: undefined;
};

export type AppNavigation = NativeStackNavigationProp<RouteParams>;
export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Replaces the whole stack. A screen that is alone on it cannot be left by an edge swipe. */
export function resetStack(navigation: AppNavigation, ...names: (keyof RouteParams)[]): void {
  navigation.reset({ index: names.length - 1, routes: names.map(name => ({ name })) });
}
