import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Role } from '@domain/app/role';
import type { MatchSetup } from '@domain/match/createSnapshot';
import type { MatchMode } from '@domain/match/match';

/** What follows once Pair has connected. */
export type PairParams =
  | { purpose: 'startMatch'; setup: MatchSetup }
  | { purpose: 'continueMatch' }
  | { purpose: 'managePairing' };

export type RouteParams = {
  Home: undefined;
  /** `previousMatchId` is the match whose sport and rules Next match carries over. */
  Setup: { mode: MatchMode; previousMatchId?: string };
  Pair: PairParams;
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

const ROLE_ROUTES = {
  singleDevice: 'Board',
  controller: 'Controller',
  display: 'Display',
} as const;

export function getRootRoute(role: Role | null): keyof RouteParams {
  return role === null ? 'Home' : ROLE_ROUTES[role];
}
