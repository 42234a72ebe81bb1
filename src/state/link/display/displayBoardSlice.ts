import type { Match } from '@domain/match/match';

import type { DisplayState } from './displaySlice';

type State = { display: DisplayState };

export const selectDisplayMatch = (state: State): Match | null => state.display.board.match;
export const selectDisplayClockOffsetMs = (state: State): number =>
  state.display.board.clockOffsetMs;
export const selectDisplayPhotos = (state: State): Record<string, string> => state.display.photos;
