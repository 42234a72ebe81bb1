import { useTranslation } from 'react-i18next';

import { getNextUndoStep, getUndoExpiry } from '@domain/match/transitions/undo';
import { matchActionRequested, selectSnapshot } from '@state/scoring/scoringSlice';
import { useAppContext, useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useRenderAfter } from '@ui/shared/hooks/timing';
import { describeUndoAction } from '@ui/shared/i18n/matchText';

/** Names what Undo would reverse, such as "Falcons" and "+3". */
export interface UndoTarget {
  teamName: string | null;
  actionText: string;
}

interface Undo {
  target: UndoTarget | null;
  buttonProps: {
    testID: string;
    label: string;
    disabled: boolean;
    isRepeatable?: boolean;
    onPress(): void;
  };
}

export function useUndo(): Undo {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const snapshot = useAppSelector(selectSnapshot);
  const nowMs = useAppContext().clock.getNowMs();
  const step = snapshot && getNextUndoStep(snapshot, nowMs);
  const expiresAt = step && getUndoExpiry(step);
  useRenderAfter(expiresAt === null ? null : expiresAt - nowMs);

  const hasTeam = step?.action === 'point' || step?.action === 'foul';
  const target = step && {
    teamName: hasTeam && step.team ? snapshot.match[step.team].name : null,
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
      disabled: target === null,
      onPress: () => dispatch(matchActionRequested({ type: 'undo' })),
    },
  };
}
