import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCurrentTarget } from '@domain/match/games';
import { formatScoreInOrder } from '@domain/match/outcome';
import { useMatchSelector } from '@ui/features/scoring';
import { formatPeriod } from '@ui/shared/i18n/matchText';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { useControllerSides } from '../hooks/useControllerSides';
import { FixedText } from './FixedText';

const useStyles = createThemedStyles(palette => ({
  summary: { flex: 1, justifyContent: 'center', gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  column: { alignItems: 'center', gap: SPACING.xs },
  target: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.raised,
  },
}));

/** For play without a clock: the game, its target and the finished games, or the shoot-out. */
export function PeriodSummary({ isNarrow = false }: { isNarrow?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { labelSize } = useControllerMetrics();
  const sides = useControllerSides();
  const { rules, period, target, games, penalties } = useMatchSelector(match => ({
    rules: match.rules,
    period: match.period,
    target: match.penalties ? null : getCurrentTarget(match),
    games: match.games,
    penalties: match.penalties,
  }));
  return (
    <View style={styles.summary}>
      <View style={isNarrow ? styles.column : styles.line}>
        <FixedText testID="period" size={(isNarrow ? 2 : 2.4) * labelSize}>
          {penalties ? t('endings.penalties') : formatPeriod(t, rules, period)}
        </FixedText>
        {target !== null && (
          <View style={styles.target}>
            <FixedText testID="target" variant="label" size={labelSize + 1}>
              {t('board.target', { target })}
            </FixedText>
          </View>
        )}
        {penalties && (
          <FixedText testID="penalties" tone="accentText" size={3.4 * labelSize}>
            {formatScoreInOrder(penalties, sides)}
          </FixedText>
        )}
      </View>
      {!isNarrow && games.length > 0 && (
        <View testID="games" style={styles.line}>
          {games.map((game, index) => (
            <FixedText key={index} tone="muted" size={1.3 * labelSize}>
              {formatScoreInOrder(game, sides)}
            </FixedText>
          ))}
        </View>
      )}
    </View>
  );
}
