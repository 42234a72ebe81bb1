import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  applyDisplayLinkEvent,
  type DisplayLink,
  type DisplayLinkEvent,
} from '@domain/link/displayLink';
import { UNLOCKED, type PairingLock } from '@domain/link/lock';

export interface DisplayState {
  displayId: string;
  link: DisplayLink;
  lock: PairingLock;
  /** Null while the server is not listening. */
  port: number | null;
}

const initialState: DisplayState = {
  displayId: '',
  link: { status: 'closed' },
  lock: UNLOCKED,
  port: null,
};

// Each of these ends the pairing, and tells the controller so if it is connected.
/** Keeps the board up beside the new passcode. */
export const newCodeRequested = createAction('display/newCodeRequested');
/** Moves the board's match to this device's History. */
export const displayLeaveRequested = createAction('display/leaveRequested');
/** Makes the board's match this device's active one. */
export const localScoringRequested = createAction('display/localScoringRequested');

const displaySlice = createSlice({
  name: 'display',
  initialState,
  reducers: {
    displayOpened: (
      state,
      { payload }: PayloadAction<Pick<DisplayState, 'displayId' | 'lock'>>,
    ) => ({ ...state, ...payload }),
    displayLinkEventOccurred(state, action: PayloadAction<DisplayLinkEvent>) {
      state.link = applyDisplayLinkEvent(state.link, action.payload);
    },
    lockChanged(state, action: PayloadAction<PairingLock>) {
      state.lock = action.payload;
    },
    portChanged(state, action: PayloadAction<number | null>) {
      state.port = action.payload;
    },
  },
  selectors: {
    selectDisplay: state => state,
    selectDisplayLink: state => state.link,
    selectDisplayStatus: state => state.link.status,
    selectPasscode: ({ link }) => ('passcode' in link ? link.passcode : null),
    selectDisplayPairing: ({ link }) => ('pairing' in link ? link.pairing : null),
    selectActiveConnectionId: ({ link }) =>
      link.status === 'connected' ? link.connectionId : null,
    selectIsControllerAsleep: ({ link }) => 'isControllerAsleep' in link && link.isControllerAsleep,
  },
});

export const displayReducer = displaySlice.reducer;
export const { displayOpened, displayLinkEventOccurred, lockChanged, portChanged } =
  displaySlice.actions;
export const {
  selectDisplay,
  selectDisplayLink,
  selectDisplayStatus,
  selectPasscode,
  selectDisplayPairing,
  selectActiveConnectionId,
  selectIsControllerAsleep,
} = displaySlice.selectors;
