import { createAction, createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_BOARD, listPhotoHashes, type DisplayBoard } from '@domain/link/displayBoard';
import { getNextLinkStatus, type LinkEvent, type LinkStatus } from '@domain/link/linkStatus';
import { UNLOCKED, type PairingLock } from '@domain/link/lock';
import type { Pairing } from '@domain/link/pairing';

export interface DisplayState {
  displayId: string;
  status: LinkStatus;
  /** Null while paired. It is never written to storage. */
  passcode: string | null;
  pairing: Pairing | null;
  lock: PairingLock;
  /** Null while the server is not listening. */
  port: number | null;
  board: DisplayBoard;
  /** Data URIs of the board's photos, by hash. They are never written to storage. */
  photos: Record<string, string>;
}

type StoredDisplayState = Pick<DisplayState, 'displayId' | 'pairing' | 'lock' | 'board'>;

const initialState: DisplayState = {
  displayId: '',
  status: 'waiting',
  passcode: null,
  pairing: null,
  lock: UNLOCKED,
  port: null,
  board: EMPTY_BOARD,
  photos: {},
};

/** New code, or Leave: forgets the controller, if there is one, and tells it so. */
export const displayUnpairRequested = createAction('display/unpairRequested');

const displaySlice = createSlice({
  name: 'display',
  initialState,
  reducers: {
    displayOpened: (_state, { payload }: PayloadAction<StoredDisplayState>) => ({
      ...initialState,
      ...payload,
    }),
    displayClosed: () => initialState,
    displayLinkEventOccurred(state, action: PayloadAction<LinkEvent>) {
      state.status = getNextLinkStatus(state.status, action.payload);
    },
    passcodeIssued(state, action: PayloadAction<string>) {
      state.passcode = action.payload;
      state.status = getNextLinkStatus(state.status, 'unpaired');
      state.pairing = null;
      state.board = EMPTY_BOARD;
      state.photos = {};
    },
    controllerAuthenticated(state, action: PayloadAction<Pairing>) {
      state.pairing = action.payload;
      state.status = getNextLinkStatus(state.status, 'authenticated');
      state.passcode = null;
    },
    lockChanged(state, action: PayloadAction<PairingLock>) {
      state.lock = action.payload;
    },
    portChanged(state, action: PayloadAction<number | null>) {
      state.port = action.payload;
    },
    boardReceived(state, { payload: board }: PayloadAction<DisplayBoard>) {
      // A shallow freeze stops Immer from traversing the match on every point.
      state.board = freeze(board);
      const usedHashes = listPhotoHashes(board.match);
      Object.keys(state.photos)
        .filter(hash => !usedHashes.includes(hash))
        .forEach(hash => delete state.photos[hash]);
    },
    clockOffsetChanged(state, action: PayloadAction<number>) {
      state.board.clockOffsetMs = action.payload;
    },
    photoReceived(state, { payload }: PayloadAction<{ hash: string; dataUri: string }>) {
      state.photos[payload.hash] = payload.dataUri;
    },
  },
  selectors: {
    selectDisplay: state => state,
    selectDisplayStatus: state => state.status,
    selectDisplayMatch: state => state.board.match,
    selectMissingPhotoHashes: state =>
      listPhotoHashes(state.board.match).filter(hash => !(hash in state.photos)),
  },
});

export const displayReducer = displaySlice.reducer;
export const {
  displayOpened,
  displayClosed,
  displayLinkEventOccurred,
  passcodeIssued,
  controllerAuthenticated,
  lockChanged,
  portChanged,
  boardReceived,
  clockOffsetChanged,
  photoReceived,
} = displaySlice.actions;
export const { selectDisplay, selectDisplayStatus, selectDisplayMatch, selectMissingPhotoHashes } =
  displaySlice.selectors;
