import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getNextLinkStatus, type LinkEvent, type LinkStatus } from '@domain/link/linkStatus';
import type { AckMessage, Refusal } from '@domain/link/messages';
import type { ControllerPairing } from '@domain/link/pairing';
import type { SocketAddress } from '@domain/ports/sockets';
import { wallClockJumped } from '@state/app/appActions';

export interface PairingRequest {
  /** Identifies what the user chose: a discovered display's id, or a typed address. */
  targetKey: string;
  addresses: SocketAddress[];
  passcode: string;
}

export interface PairingFailure {
  targetKey: string;
  reason: Refusal['reason'] | 'notFound';
  triesLeft: number | null;
  lockedUntil: number | null;
}

/** Why the display no longer accepts this controller. */
export type Rejection = 'unknown' | 'version' | 'bye';

export interface ControllerState {
  status: LinkStatus;
  pairing: ControllerPairing | null;
  /** Redialled too, for a display that has moved on a network without discovery. */
  typedAddress: SocketAddress | null;
  isAckOverdue: boolean;
  rejection: Rejection | null;
  isPairing: boolean;
  pairingFailure: PairingFailure | null;
}

const initialState: ControllerState = {
  status: 'waiting',
  pairing: null,
  typedAddress: null,
  isAckOverdue: false,
  rejection: null,
  isPairing: false,
  pairingFailure: null,
};

export const controllerUnpairRequested = createAction('controller/unpairRequested');
export const stateAcknowledged = createAction<AckMessage>('controller/stateAcknowledged');

const controllerSlice = createSlice({
  name: 'controller',
  initialState,
  reducers: {
    pairingRequested(state, _action: PayloadAction<PairingRequest>) {
      state.isPairing = true;
      state.pairingFailure = null;
    },
    /** The payload is null if pairing succeeded. */
    pairingEnded(state, action: PayloadAction<PairingFailure | null>) {
      state.isPairing = false;
      state.pairingFailure = action.payload;
    },
    pairingRestored(state, action: PayloadAction<ControllerPairing>) {
      state.pairing = action.payload;
      state.status = getNextLinkStatus(state.status, 'pairingRestored');
    },
    addressTyped(state, action: PayloadAction<SocketAddress | null>) {
      state.typedAddress = action.payload;
    },
    displayAuthenticated(state, action: PayloadAction<ControllerPairing>) {
      state.pairing = action.payload;
      state.status = getNextLinkStatus(state.status, 'authenticated');
      state.rejection = null;
      state.typedAddress = null;
    },
    controllerLinkEventOccurred(state, action: PayloadAction<LinkEvent>) {
      state.status = getNextLinkStatus(state.status, action.payload);
    },
    ackOverdueChanged(state, action: PayloadAction<boolean>) {
      state.isAckOverdue = action.payload;
    },
    resumeRefused(state, action: PayloadAction<Rejection>) {
      state.rejection = action.payload;
    },
    pairingForgotten(state, action: PayloadAction<Rejection | null>) {
      state.pairing = null;
      state.status = getNextLinkStatus(state.status, 'unpaired');
      state.rejection = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(wallClockJumped, ({ pairingFailure }, { payload }) => {
      if (pairingFailure?.lockedUntil) {
        pairingFailure.lockedUntil += payload.deltaMs;
      }
    }),
  selectors: {
    selectController: state => state,
    selectControllerStatus: state => state.status,
    selectIsControllerPaired: state => state.pairing !== null,
    selectIsRedialling: state => state.status === 'reconnecting' || state.status === 'lost',
  },
});

export const controllerReducer = controllerSlice.reducer;
export const {
  pairingRequested,
  pairingEnded,
  pairingRestored,
  addressTyped,
  displayAuthenticated,
  controllerLinkEventOccurred,
  ackOverdueChanged,
  resumeRefused,
  pairingForgotten,
} = controllerSlice.actions;
export const {
  selectController,
  selectControllerStatus,
  selectIsControllerPaired,
  selectIsRedialling,
} = controllerSlice.selectors;
