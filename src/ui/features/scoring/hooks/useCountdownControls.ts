import { useTranslation } from 'react-i18next';

import type { ControlProps } from '../controlProps';
import { useScoringActions } from './useScoringActions';

export function useCountdownControls(): Record<'end' | 'shorten' | 'lengthen', ControlProps> {
  const { t } = useTranslation();
  const { applyAction } = useScoringActions();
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
      onPress: () => applyAction({ type: 'adjustCountdown', direction: -1 }),
    },
    lengthen: {
      testID: 'lengthen-countdown',
      label: t('actions.lengthenCountdown'),
      isRepeatable: true,
      onPress: () => applyAction({ type: 'adjustCountdown', direction: 1 }),
    },
  };
}
