import { selectIsInBackground, selectLiveScreen, selectRole } from '@state/app/appSlice';
import type { RootState } from '@state/rootReducer';
import { selectUnfinishedMatch } from '@state/scoring/scoringSlice';

import {
  selectControllerLink,
  selectDelivery,
  selectHasDisconnectedOnScreen,
  selectIsControllerPaired,
  selectPendingRequest,
  selectTypedAddress,
} from './controllerSlice';

/** A dial goes out on whatever network the phone has joined, so none is made without a reason. */
export function selectShouldDial(state: RootState): boolean {
  const link = selectControllerLink(state);
  const isDisconnected = 'pairing' in link && link.status !== 'connected';
  return (
    isDisconnected &&
    !selectIsInBackground(state) &&
    selectPendingRequest(state) === null &&
    selectIsDisplayNeeded(state)
  );
}

function selectIsDisplayNeeded(state: RootState): boolean {
  const role = selectRole(state);
  switch (selectLiveScreen(state)) {
    case 'Controller':
    case 'PairedSetup':
      return true;
    case 'Pair':
      // In any other case the user is pairing anew.
      return (
        selectIsControllerPaired(state) &&
        (role === 'controller' ||
          selectHasDisconnectedOnScreen(state) ||
          selectTypedAddress(state) !== null)
      );
    default:
      return (
        role !== 'display' &&
        selectUnfinishedMatch(state)?.mode !== 'single' &&
        selectDelivery(state) === 'overdue'
      );
  }
}
