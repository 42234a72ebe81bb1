import type { ReactElement, ReactNode } from 'react';

import { selectSnapshot } from '@state/scoring/scoringSlice';
import { useAppSelector } from '@ui/shared/hooks/store';

import { ScoringActionsContext, type ScoringActions } from '../hooks/useScoringActions';

interface ScoringScopeProps {
  actions: ScoringActions;
  children: ReactNode;
}

/** Provides `actions`, and unmounts its children while there is no active match. */
export function ScoringScope({ actions, children }: ScoringScopeProps): ReactElement | null {
  const hasMatch = useAppSelector(state => selectSnapshot(state) !== null);
  return hasMatch ? (
    <ScoringActionsContext value={actions}>{children}</ScoringActionsContext>
  ) : null;
}
