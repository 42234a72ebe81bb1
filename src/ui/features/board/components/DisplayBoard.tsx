import { useCallback, type ReactElement } from 'react';

import { getPhotoHash } from '@domain/match/team';
import {
  selectDisplayClockOffsetMs,
  selectDisplayMatch,
  selectDisplayPhotos,
} from '@state/link/display/displayBoardSlice';
import { PhotoResolverContext } from '@ui/shared/components/TeamAvatar';
import { useAppSelector } from '@ui/shared/hooks/store';

import { useBoardMetrics } from '../hooks/useBoardMetrics';
import { Board } from './Board';
import { GameEndCard } from './GameEndCard';

/** The board of a linked display. It fills its parent, and `statusControl` is its only control. */
export function DisplayBoard({
  statusControl,
}: {
  statusControl: ReactElement;
}): ReactElement | null {
  const { scale } = useBoardMetrics();
  const match = useAppSelector(selectDisplayMatch);
  // A stopped clock does not depend on the offset, so new estimates must not redraw it.
  const clockOffsetMs = useAppSelector(state =>
    match?.clockRunning ? selectDisplayClockOffsetMs(state) : 0,
  );
  // The controller's `photoUri` is only a key into the verified photos, and is never opened.
  const photos = useAppSelector(selectDisplayPhotos);
  const resolvePhoto = useCallback(
    (photoUri: string) => photos[getPhotoHash(photoUri)] ?? null,
    [photos],
  );
  return (
    match && (
      <PhotoResolverContext value={resolvePhoto}>
        <Board match={match} clockOffsetMs={clockOffsetMs} leading={statusControl}>
          <GameEndCard key={match.id} match={match} scale={scale} />
        </Board>
      </PhotoResolverContext>
    )
  );
}
