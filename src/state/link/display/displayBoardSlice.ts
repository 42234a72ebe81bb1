import { createAction, createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_BOARD, listPhotoHashes, type DisplayBoard } from '@domain/link/displayBoard';
import { EMPTY_LOG_HEAD, type LogHead } from '@domain/link/logHead';

export interface DisplayBoardState {
  board: DisplayBoard;
  /** The log that the stored replica holds. */
  replicaHead: LogHead;
  /** Data URIs of the board's photos, by hash. */
  photos: Record<string, string>;
  /** The connected controller has asked for the record, and waits for a tap on this device. */
  isApprovalRequested: boolean;
}

const initialState: DisplayBoardState = {
  board: EMPTY_BOARD,
  replicaHead: EMPTY_LOG_HEAD,
  photos: {},
  isApprovalRequested: false,
};

export const handoverApproved = createAction('displayBoard/handoverApproved');

const displayBoardSlice = createSlice({
  name: 'displayBoard',
  initialState,
  reducers: {
    boardClosed: () => initialState,
    boardChanged(state, { payload: board }: PayloadAction<DisplayBoard>) {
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
    replicaChanged(state, action: PayloadAction<LogHead>) {
      state.replicaHead = action.payload;
    },
    photoLoaded(state, { payload }: PayloadAction<{ hash: string; dataUri: string }>) {
      if (listPhotoHashes(state.board.match).includes(payload.hash)) {
        state.photos[payload.hash] = payload.dataUri;
      }
    },
    approvalRequestChanged(state, action: PayloadAction<boolean>) {
      state.isApprovalRequested = action.payload;
    },
  },
  selectors: {
    selectDisplayBoard: state => state.board,
    selectDisplayMatch: state => state.board.match,
    selectDisplayClockOffsetMs: state => state.board.clockOffsetMs,
    selectDisplayPhotos: state => state.photos,
    selectReplicaHead: state => state.replicaHead,
    selectIsApprovalRequested: state => state.isApprovalRequested,
    selectMissingPhotoHashes: state =>
      listPhotoHashes(state.board.match).filter(hash => !(hash in state.photos)),
  },
});

export const displayBoardReducer = displayBoardSlice.reducer;
export const {
  boardClosed,
  boardChanged,
  clockOffsetChanged,
  replicaChanged,
  photoLoaded,
  approvalRequestChanged,
} = displayBoardSlice.actions;
export const {
  selectDisplayBoard,
  selectDisplayMatch,
  selectDisplayClockOffsetMs,
  selectDisplayPhotos,
  selectReplicaHead,
  selectIsApprovalRequested,
  selectMissingPhotoHashes,
} = displayBoardSlice.selectors;
