import type { Store } from '@reduxjs/toolkit';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'react-redux';

import type { MatchAction } from '@domain/match/action';
import type { Match } from '@domain/match/match';
import { getPeriodEnding } from '@domain/match/periods';
import type { RootState } from '@state/rootReducer';
import { matchActionRequested, rematchRequested } from '@state/scoring/scoringSlice';
import { useBackButton } from '@ui/shared/hooks/useBackButton';
import { useAppNavigation, type AppNavigation } from '@ui/shared/navigation/routes';

import { selectRequiredSnapshot } from '../hooks/useMatchSelector';
import { type ScoringActions, type SheetRoute } from '../hooks/useScoringActions';
import { ScoringScope } from './ScoringScope';
import { ScoringSheet } from './ScoringSheet';

function createScoringActions(
  store: Store<RootState>,
  navigation: AppNavigation,
  setSheet: (sheet: SheetRoute | null) => void,
): ScoringActions {
  const getMatch = (): Match => selectRequiredSnapshot(store.getState()).match;

  function applyAction(action: MatchAction): void {
    store.dispatch(matchActionRequested(action));
  }

  function applyAndCloseSheet(action: MatchAction): void {
    applyAction(action);
    setSheet(null);
  }

  return {
    applyAction,
    applyAndCloseSheet,
    endPeriod() {
      const ending = getPeriodEnding(getMatch());
      if (ending === 'nextPeriod' || ending === 'endGame') {
        applyAndCloseSheet({ type: 'endPeriod' });
      } else {
        setSheet({ name: ending === 'playOnOrDraw' ? 'levelGame' : 'endMatch' });
      }
    },
    openSheet: setSheet,
    openMenu: () => setSheet({ name: 'menu' }),
    openTeamSheet: side => setSheet({ name: 'team', side }),
    closeSheet: () => setSheet(null),
    startRematch: () => store.dispatch(rematchRequested(getMatch())),
    openNextMatch() {
      const { id, mode } = getMatch();
      navigation.navigate('Setup', { mode, previousMatchId: id });
    },
    openSummary: () => navigation.navigate('Summary', { matchId: getMatch().id }),
  };
}

/** Hosts a scoring screen's actions and sheets. Renders nothing while there is no active match. */
export function ScoringProvider({ children }: { children: ReactNode }): ReactElement | null {
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<SheetRoute | null>(null);
  const actions = useMemo(
    () => createScoringActions(store, navigation, setSheet),
    [store, navigation],
  );
  useBackButton(actions.openMenu);

  return (
    <ScoringScope actions={actions}>
      {children}
      {sheet && <ScoringSheet sheet={sheet} />}
    </ScoringScope>
  );
}
