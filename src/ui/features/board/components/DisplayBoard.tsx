import { useCallback, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { getPhotoHash } from '@domain/match/team';
import {
  selectDisplayClockOffsetMs,
  selectDisplayMatch,
  selectDisplayPhotos,
} from '@state/link/display/displayBoardSlice';
import { PhotoResolverContext } from '@ui/shared/components/TeamAvatar';
import { useAppSelector } from '@ui/shared/hooks/store';

import { BoardSourceContext, type BoardSource } from '../hooks/useBoardSelector';
import { Board } from './Board';
import { DisplayClock } from './ClockReadout';
import { DisplayCountdown } from './CountdownReadout';
import { PeriodRow } from './PanelRows';

const DISPLAY_SOURCE: BoardSource = {
  selectMatch: selectDisplayMatch,
  selectClockOffsetMs: selectDisplayClockOffsetMs,
};

/** The board of a linked display. It fills its parent, and `statusControl` is its only control. */
export function DisplayBoard({
  statusControl,
}: {
  statusControl: ReactElement;
}): ReactElement | null {
  const matchId = useAppSelector(state => selectDisplayMatch(state)?.id);
  // The controller's `photoUri` is only a key into the verified photos, and is never opened.
  const photos = useAppSelector(selectDisplayPhotos, shallowEqual);
  const resolvePhoto = useCallback(
    (photoUri: string) => photos[getPhotoHash(photoUri)] ?? null,
    [photos],
  );
  return matchId === undefined ? null : (
    <BoardSourceContext value={DISPLAY_SOURCE}>
      <PhotoResolverContext value={resolvePhoto}>
        <Board
          key={matchId}
          clock={<DisplayClock />}
          countdown={<DisplayCountdown />}
          periodRow={<PeriodRow />}
          statusControl={statusControl}
        />
      </PhotoResolverContext>
    </BoardSourceContext>
  );
}
