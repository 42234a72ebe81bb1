import { useTranslation } from 'react-i18next';

import { getNextUndoStep, getUndoExpiry } from '@domain/match/transitions/undo';
import type { UndoStep } from '@domain/match/undoStep';
import { matchActionRequested } from '@state/scoring/scoringSlice';
import { useAppContext, useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useRenderAfter } from '@ui/shared/hooks/timing';
import { describeUndoAction } from '@ui/shared/i18n/matchText';

import type { ControlProps } from '../controlProps';
import { getShortTeamName } from '../shortTeamName';
import { selectRequiredSnapshot } from './useMatchSelector';

/** Another step's `team` is a winner, or a corrected entry's former team. */
const TEAM_ACTIONS: UndoStep['action'][] = ['point', 'foul', 'startTimeout'];

/** Names what Undo would reverse, such as "Falcons" and "+3". */
export interface UndoTarget {
  teamName: string | null;
  actionText: string;
}

interface Undo {
  target: UndoTarget | null;
  buttonProps: ControlProps;
}

export function useUndo(): Undo {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const snapshot = useAppSelector(selectRequiredSnapshot);
  const { match } = snapshot;
  const nowMs = useAppContext().clock.getNowMs();
  const step = getNextUndoStep(snapshot, nowMs);
  const expiresAt = step && getUndoExpiry(step);
  useRenderAfter(expiresAt === null ? null : expiresAt - nowMs);

  const lastStep = snapshot.undoSteps.at(-1);
  const side = step && TEAM_ACTIONS.includes(step.action) ? step.team : null;
  const target = step && {
    teamName: side && getShortTeamName(match, side),
    actionText: describeUndoAction(t, step),
  };
  return {
    target,
    buttonProps: {
      testID: 'undo',
      label: [t('actions.undoLast'), target?.teamName, target?.actionText]
        .filter(Boolean)
        .join(' '),
      isRepeatable: true,
      // An Undo that comes just too late for a clock start must not remove the point before it.
      meaningChangedAt: lastStep && getUndoExpiry(lastStep),
      disabled: target === null,
      onPress: () => dispatch(matchActionRequested({ type: 'undo' })),
    },
  };
}
