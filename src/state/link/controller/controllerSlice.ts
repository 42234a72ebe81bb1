import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  applyControllerLinkEvent,
  type ControllerLink,
  type ControllerLinkEvent,
} from '@domain/link/controllerLink';
import type { Refusal } from '@domain/link/handshakeMessages';
import type { AckMessage } from '@domain/link/syncMessages';
import type { SocketAddress } from '@domain/ports/sockets';
import { allDataCleared, wallClockJumped } from '@state/app/appActions';
import { liveScreenChanged } from '@state/app/appSlice';

export interface PairingRequest {
  addresses: SocketAddress[];
  passcode: string;
}

export type PairingResult =
  | { status: 'paired' }
  | { status: 'notFound' }
  | { status: 'refused'; refusal: Refusal; lockedUntil: number | null };

/** One passcode, sent once to one display. */
export type PairingAttempt = { status: 'pending'; request: PairingRequest } | PairingResult;

/** Whether the display has acknowledged the latest state. It is dialled for an `overdue` one. */
type Delivery = 'onTime' | 'overdue' | 'timedOut';

export interface ControllerState {
  link: ControllerLink;
  attempt: PairingAttempt | null;
  delivery: Delivery;
  /** Dialled too, for a display that has moved on a network without discovery. */
  typedAddress: SocketAddress | null;
  /** A connection has ended since the current screen opened. */
  hasDisconnectedOnScreen: boolean;
}

const initialState: ControllerState = {
  link: { status: 'unpaired' },
  attempt: null,
  delivery: 'overdue',
  typedAddress: null,
  hasDisconnectedOnScreen: false,
};

export const stateAcknowledged = createAction<AckMessage>('controller/stateAcknowledged');

const controllerSlice = createSlice({
  name: 'controller',
  initialState,
  reducers: {
    controllerLinkEventOccurred(state, action: PayloadAction<ControllerLinkEvent>) {
      state.link = applyControllerLinkEvent(state.link, action.payload);
      state.hasDisconnectedOnScreen ||= action.payload.type === 'disconnected';
      if (state.link.status === 'connected' || state.link.status === 'unpaired') {
        state.typedAddress = null;
      }
    },
    pairingRequested(state, action: PayloadAction<PairingRequest>) {
      state.attempt = { status: 'pending', request: action.payload };
    },
    attemptEnded(state, action: PayloadAction<PairingResult>) {
      state.attempt = action.payload;
    },
    /** Cancels the attempt, or forgets its result. */
    attemptDiscarded(state) {
      state.attempt = null;
    },
    addressTyped(state, action: PayloadAction<SocketAddress | null>) {
      state.typedAddress = action.payload;
    },
    deliveryChanged(state, action: PayloadAction<Delivery>) {
      state.delivery = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(allDataCleared, state => {
        state.link = applyControllerLinkEvent(state.link, { type: 'unpaired' });
      })
      .addCase(liveScreenChanged, state => {
        state.hasDisconnectedOnScreen = false;
      })
      .addCase(wallClockJumped, ({ attempt }, { payload }) => {
        if (attempt?.status === 'refused' && attempt.lockedUntil !== null) {
          attempt.lockedUntil += payload.deltaMs;
        }
      }),
  selectors: {
    selectControllerLink: state => state.link,
    selectControllerStatus: state => state.link.status,
    selectControllerPairing: ({ link }) => ('pairing' in link ? link.pairing : null),
    /** False also while the display refuses the pairing, so that Start leads to Pair. */
    selectIsControllerPaired: ({ link }) => 'pairing' in link && link.status !== 'refused',
    selectPairingAttempt: state => state.attempt,
    selectPendingRequest: ({ attempt }) => (attempt?.status === 'pending' ? attempt.request : null),
    selectDelivery: state => state.delivery,
    selectTypedAddress: state => state.typedAddress,
    selectHasDisconnectedOnScreen: state => state.hasDisconnectedOnScreen,
  },
});

export const controllerReducer = controllerSlice.reducer;
export const {
  controllerLinkEventOccurred,
  pairingRequested,
  attemptEnded,
  attemptDiscarded,
  addressTyped,
  deliveryChanged,
} = controllerSlice.actions;
export const {
  selectControllerLink,
  selectControllerStatus,
  selectControllerPairing,
  selectIsControllerPaired,
  selectPairingAttempt,
  selectPendingRequest,
  selectDelivery,
  selectTypedAddress,
  selectHasDisconnectedOnScreen,
} = controllerSlice.selectors;
