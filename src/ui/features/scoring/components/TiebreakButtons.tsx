import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canStartPenalties } from '@domain/match/penalties';
import { getPeriodEnding } from '@domain/match/periods';
import { Button, type ButtonProps } from '@ui/shared/components/Button';
import { layoutStyles } from '@ui/shared/components/layoutStyles';

import { useActiveMatch } from '../hooks/useMatchSelector';
import { useScoringActions } from '../hooks/useScoringActions';

/** The ways in which the rules let a level match go on. The first is the usual one. */
export function TiebreakButtons(): ReactElement | null {
  const { t } = useTranslation();
  const match = useActiveMatch();
  const { applyAndCloseSheet } = useScoringActions();
  const periodEnding = getPeriodEnding(match);
  const candidates: (ButtonProps | false)[] = [
    periodEnding === 'overtimeOrDraw' && {
      icon: 'timer-plus-outline',
      label: t('ending.overtime'),
      onPress: () => applyAndCloseSheet({ type: 'endPeriod' }),
    },
    periodEnding === 'playOnOrDraw' && {
      icon: 'play-outline',
      label: t('ending.playOn'),
      onPress: () => applyAndCloseSheet({ type: 'playOn' }),
    },
    canStartPenalties(match) && {
      testID: 'ending-penalties',
      icon: 'bullseye',
      label: t('endings.penalties'),
      onPress: () => applyAndCloseSheet({ type: 'startPenalties' }),
    },
  ];
  const buttons = candidates.filter(button => button !== false);
  return buttons.length === 0 ? null : (
    <View style={layoutStyles.wrappingRow}>
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          style={layoutStyles.grow}
          {...button}
        />
      ))}
    </View>
  );
}
