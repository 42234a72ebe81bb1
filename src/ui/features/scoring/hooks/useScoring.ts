import { useCallback, useState } from 'react';

import type { MatchAction } from '@domain/match/action';
import { getClockToggle } from '@domain/match/clock';
import type { Match } from '@domain/match/match';
import { getPeriodEnding } from '@domain/match/periods';
import type { Side } from '@domain/match/team';
import { matchActionRequested, matchStartRequested } from '@state/scoring/scoringSlice';
import { useAppDispatch } from '@ui/shared/hooks/store';
import { useBackButton } from '@ui/shared/hooks/useBackButton';
import { useAppNavigation } from '@ui/shared/navigation/routes';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

/** A side names that team's long-press sheet. */
export type SheetName = 'menu' | 'setClock' | 'editTeams' | 'endMatch' | Side;

export interface Scoring {
  match: Match;
  sheet: SheetName | null;
  openSheet(sheet: SheetName): void;
  closeSheet(): void;
  applyAction(action: MatchAction): void;
  applyAndCloseSheet(action: MatchAction): void;
  toggleClock(): void;
  endPeriod(): void;
  startRematch(): void;
  openSummary(): void;
  openHome(): void;
}

export function useScoring(match: Match): Scoring {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const enterRole = useEnterRole();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const applyAction = useCallback(
    (action: MatchAction) => dispatch(matchActionRequested(action)),
    [dispatch],
  );
  useBackButton(useCallback(() => setSheet('menu'), []));

  function applyAndCloseSheet(action: MatchAction): void {
    applyAction(action);
    setSheet(null);
  }

  return {
    match,
    sheet,
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
    applyAction,
    applyAndCloseSheet,
    toggleClock() {
      const toggle = getClockToggle(match);
      if (toggle !== null) {
        applyAction({ type: toggle === 'pause' ? 'pauseClock' : 'startClock' });
      } else {
        // The count-down is at 0, and the menu has the ways on: Next period and Set clock.
        setSheet('menu');
      }
    },
    endPeriod() {
      const ending = getPeriodEnding(match);
      if (ending === 'endMatch' || ending === 'overtimeOrDraw') {
        setSheet('endMatch');
      } else {
        applyAndCloseSheet({ type: 'endPeriod' });
      }
    },
    startRematch: () => dispatch(matchStartRequested(match)),
    openSummary: () => navigation.navigate('Summary', { matchId: match.id }),
    openHome: () => enterRole(null),
  };
}
