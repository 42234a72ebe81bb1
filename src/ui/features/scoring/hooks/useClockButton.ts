import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getClockToggle } from '@domain/match/clock';
import type { Match } from '@domain/match/match';
import { getPeriodEnding } from '@domain/match/periods';
import type { IconName } from '@ui/shared/components/Icon';
import { getEndPeriodLabel } from '@ui/shared/i18n/matchText';

import { useMatchSelector } from './useMatchSelector';
import { useScoringActions } from './useScoringActions';

export interface ClockButton {
  /** While the teams play on after 0.0 the control is disabled, so no habitual tap ends the game. */
  kind: 'start' | 'pause' | 'next' | 'playingOn';
  label: string;
  icon: IconName;
  /** A Pause that comes just after 0.0 must not take the next step. */
  meaningChangedAt?: number | null;
  onPress?(): void;
}

function getNextStepLabel(t: TFunction, match: Match): string {
  switch (getPeriodEnding(match)) {
    case 'nextPeriod':
    case 'endGame':
      return getEndPeriodLabel(t, match);
    case 'endMatch':
      return t('actions.endMatch');
    default:
      return t('ending.playOnOrDraw');
  }
}

/** The clock's main control: Start, Pause, or at 0.0 whatever comes next. */
export function useClockButton(): ClockButton {
  const { t } = useTranslation();
  const { applyAction, endPeriod } = useScoringActions();
  const isRunning = useMatchSelector(match => match.clockRunning);
  const timeUpAt = useMatchSelector(match => match.timeUpAt);
  const nextStepLabel = useMatchSelector(match =>
    getClockToggle(match) === null ? getNextStepLabel(t, match) : null,
  );
  const isPlayingOn = useMatchSelector(match => match.playOnTarget !== null);
  if (nextStepLabel !== null && isPlayingOn) {
    return { kind: 'playingOn', label: t('board.playingOn'), icon: 'timer-off-outline' };
  }
  if (nextStepLabel !== null) {
    return {
      kind: 'next',
      label: nextStepLabel,
      icon: 'skip-next',
      meaningChangedAt: timeUpAt,
      onPress: endPeriod,
    };
  }
  const kind = isRunning ? 'pause' : 'start';
  return {
    kind,
    label: t(`actions.${kind}`),
    icon: isRunning ? 'pause' : 'play',
    onPress: () => applyAction({ type: isRunning ? 'pauseClock' : 'startClock' }),
  };
}
