import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'react-redux';

import { getClockToggle } from '@domain/match/clock';
import type { Match } from '@domain/match/match';
import type { Side } from '@domain/match/team';
import type { RootState } from '@state/rootReducer';
import { useBackButton } from '@ui/shared/hooks/useBackButton';
import { useAppNavigation } from '@ui/shared/navigation/routes';

import { createScoringActions } from '../components/ScoringProvider';
import { ScoringSheet } from '../components/ScoringSheet';
import { ScoringActionsContext, type ScoringActions, type SheetRoute } from './useScoringActions';

export interface Scoring extends Omit<ScoringActions, 'openSheet'> {
  match: Match;
  sheetElement: ReactElement | null;
  openSheet(name: 'menu' | 'endMatch' | Side): void;
  toggleClock(): void;
}

/** @deprecated Use ScoringProvider. */
export function useScoring(match: Match): Scoring {
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<SheetRoute | null>(null);
  const actions = useMemo(
    () => createScoringActions(store, navigation, setSheet),
    [store, navigation],
  );
  useBackButton(actions.openMenu);
  return {
    ...actions,
    match,
    sheetElement: sheet && (
      <ScoringActionsContext value={actions}>
        <ScoringSheet sheet={sheet} />
      </ScoringActionsContext>
    ),
    openSheet: name =>
      setSheet(name === 'home' || name === 'away' ? { name: 'team', side: name } : { name }),
    toggleClock: () =>
      getClockToggle(match) === null
        ? actions.openMenu()
        : actions.applyAction({ type: match.clockRunning ? 'pauseClock' : 'startClock' }),
  };
}

export function ScoringSheetHost({ scoring }: { scoring: Scoring }): ReactElement | null {
  return scoring.sheetElement;
}
