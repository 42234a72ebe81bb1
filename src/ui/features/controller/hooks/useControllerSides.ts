import { getSideOrder } from '@domain/match/match';
import type { Side } from '@domain/match/team';
import { selectSettings } from '@state/settings/settingsSlice';
import { useMatchSelector } from '@ui/features/scoring';
import { useAppSelector } from '@ui/shared/hooks/store';

export function useIsFlipped(): boolean {
  return useAppSelector(state => selectSettings(state).isControllerFlipped);
}

/** The teams from left to right on this controller: the board's order, unless flipped. */
export function useControllerSides(): [Side, Side] {
  const [firstSide, secondSide] = useMatchSelector(getSideOrder);
  return useIsFlipped() ? [secondSide, firstSide] : [firstSide, secondSide];
}
