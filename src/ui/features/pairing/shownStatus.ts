import type { ControllerLink } from '@domain/link/controllerLink';
import { selectControllerStatus } from '@state/link/controller/controllerSlice';
import { selectDisplayStatus } from '@state/link/display/displaySlice';
import type { RootState } from '@state/rootReducer';

/** The link's status as users see it. */
export type ShownStatus =
  'notPaired' | 'waiting' | 'verifying' | 'connected' | 'reconnecting' | 'lost';

const CONTROLLER_STATUSES: Record<ControllerLink['status'], ShownStatus> = {
  unpaired: 'notPaired',
  revoked: 'notPaired',
  refused: 'lost',
  idle: 'reconnecting',
  connected: 'connected',
  reconnecting: 'reconnecting',
  lost: 'lost',
};

export function selectShownControllerStatus(state: RootState): ShownStatus {
  return CONTROLLER_STATUSES[selectControllerStatus(state)];
}

export function selectShownDisplayStatus(state: RootState): ShownStatus {
  const status = selectDisplayStatus(state);
  return status === 'closed' ? 'waiting' : status;
}
