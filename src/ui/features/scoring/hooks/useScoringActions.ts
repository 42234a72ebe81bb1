import { createContext, useContext } from 'react';

import type { MatchAction } from '@domain/match/action';
import type { Entry } from '@domain/match/entries';
import type { Side } from '@domain/match/team';

export type ForfeitEnding = Extract<MatchAction, { type: 'forfeitMatch' }>['ending'];

export type SheetRoute =
  | {
      name: 'menu' | 'setClock' | 'editTeams' | 'editRules' | 'timeline' | 'endMatch' | 'levelGame';
    }
  | { name: 'team'; side: Side }
  | { name: 'correction'; entry: Entry }
  | { name: 'forfeit'; ending: ForfeitEnding };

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
