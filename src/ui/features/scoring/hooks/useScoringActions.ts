import { createContext, useContext } from 'react';

import type { MatchAction } from '@domain/match/action';
import type { Entry } from '@domain/match/entries';
import type { Side } from '@domain/match/team';

export type ForfeitEnding = Extract<MatchAction, { type: 'forfeitMatch' }>['ending'];

/** The pages that share one sheet, so that moving between them does not reopen it. */
export type PageRoute =
  | { name: 'menu' | 'setClock' | 'timeline' | 'endMatch' | 'levelGame' }
  | { name: 'team'; side: Side }
  | { name: 'correction'; entry: Entry }
  | { name: 'forfeit'; ending: ForfeitEnding };

export type SheetRoute = PageRoute | { name: 'editTeams' } | { name: 'editRules' };

export interface ScoringActions {
  applyAction(action: MatchAction): void;
  applyAndCloseSheet(action: MatchAction): void;
  /** Asks first where ending the period would end the match. */
  endPeriod(): void;
  openSheet(sheet: SheetRoute): void;
  openMenu(): void;
  openTeamSheet(side: Side): void;
  closeSheet(): void;
  startRematch(): void;
  openNextMatch(): void;
  openSummary(): void;
}

export const ScoringActionsContext = createContext<ScoringActions | null>(null);

/** The result is stable, so this hook never renders its caller again. */
export function useScoringActions(): ScoringActions {
  const actions = useContext(ScoringActionsContext);
  if (!actions) {
    throw new Error('useScoringActions requires a ScoringProvider ancestor');
  }
  return actions;
}
