import { useTranslation } from 'react-i18next';

import { canStartTimeout, hasTimeouts } from '@domain/match/countdown';
import { getFouls } from '@domain/match/match';
import type { Side } from '@domain/match/team';
import { formatDelta } from '@ui/shared/i18n/matchText';

import type { ControlProps } from '../controlProps';
import { useMatchSelector } from './useMatchSelector';
import { useScoringActions } from './useScoringActions';
import { useTeam } from './useTeam';

interface TeamControls {
  subtractPoint: ControlProps;
  addFoul: ControlProps;
  removeFoul: ControlProps;
  /** Null in a sport without time-outs. */
  timeout: ControlProps | null;
}

/** A team's controls other than its point buttons, on the controller and in its hold sheet. */
export function useTeamControls(side: Side): TeamControls {
  const { t } = useTranslation();
  const team = useTeam(side);
  const { applyAndCloseSheet } = useScoringActions();
  const { hasFouls, showsTimeout, isTimeoutAllowed } = useMatchSelector(match => ({
    hasFouls: getFouls(match)[side] > 0,
    showsTimeout: hasTimeouts(match.rules),
    isTimeoutAllowed: canStartTimeout(match, side),
  }));
  return {
    subtractPoint: {
      testID: `subtract-${side}`,
      label: `${formatDelta(-1)} ${team.label}`,
      isRepeatable: true,
      onPress: () => applyAndCloseSheet({ type: 'point', side, delta: -1 }),
    },
    addFoul: {
      testID: `foul-add-${side}`,
      label: `${t('actions.addFoul')} ${team.label}`,
      isRepeatable: true,
      onPress: () => applyAndCloseSheet({ type: 'foul', side, delta: 1 }),
    },
    removeFoul: {
      testID: `foul-subtract-${side}`,
      label: `${t('actions.removeFoul')} ${team.label}`,
      isRepeatable: true,
      disabled: !hasFouls,
      onPress: () => applyAndCloseSheet({ type: 'foul', side, delta: -1 }),
    },
    timeout: showsTimeout
      ? {
          testID: `timeout-${side}`,
          label: t('countdowns.timeout'),
          disabled: !isTimeoutAllowed,
          onPress: () => applyAndCloseSheet({ type: 'startTimeout', side }),
        }
      : null,
  };
}
