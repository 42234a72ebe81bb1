import { useCallback } from 'react';

import type { Role } from '@domain/app/role';
import { roleChanged } from '@state/app/appSlice';

import { useAppDispatch } from '../hooks/store';
import { getRootRoute, useAppNavigation } from './routes';

/**
 * Returns a function that gives the device a role and opens that role's screen, or Home for null.
 * That screen is alone on the stack, so no edge swipe leaves it.
 */
export function useEnterRole(): (role: Role | null) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return useCallback(
    role => {
      dispatch(roleChanged(role));
      navigation.reset({ index: 0, routes: [{ name: getRootRoute(role) }] });
    },
    [dispatch, navigation],
  );
}
