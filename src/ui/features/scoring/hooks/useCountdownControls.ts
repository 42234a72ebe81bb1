import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import type { RootState } from '@state/rootReducer';
import { selectActiveMatch } from '@state/scoring/scoringSlice';
import { useTouchGuard } from '@ui/shared/touch/TouchGuardProvider';

import type { ControlProps } from '../controlProps';
import { useScoringActions } from './useScoringActions';

export function useCountdownControls(): Record<'end' | 'shorten' | 'lengthen', ControlProps> {
  const { t } = useTranslation();
  const { applyAction } = useScoringActions();
  const store = useStore<RootState>();
  const touchGuard = useTouchGuard();

  function shortenCountdown(): void {
    applyAction({ type: 'adjustCountdown', direction: -1 });
    // Shortening can end the countdown, which puts another control under the finger.
    if (selectActiveMatch(store.getState())?.countdown === null) {
      touchGuard.reportChange();
    }
  }

  return {
    end: {
      testID: 'end-countdown',
      label: t('actions.endCountdown'),
      onPress: () => applyAction({ type: 'endCountdown' }),
    },
    shorten: {
      testID: 'shorten-countdown',
      label: t('actions.shortenCountdown'),
      isRepeatable: true,
      onPress: shortenCountdown,
    },
    lengthen: {
      testID: 'lengthen-countdown',
      label: t('actions.lengthenCountdown'),
      isRepeatable: true,
      onPress: () => applyAction({ type: 'adjustCountdown', direction: 1 }),
    },
  };
}
