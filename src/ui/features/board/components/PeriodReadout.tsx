import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCurrentTarget, hasGames } from '@domain/match/games';
import type { Match } from '@domain/match/match';
import { getPeriodName } from '@domain/match/periods';
import { formatPeriod, formatShortPeriod } from '@ui/shared/i18n/matchText';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { CAP_HEIGHT } from '../fontMetrics';
import { useBoardMatch } from '../hooks/useBoardSelector';
import { BoardText } from './BoardText';
import { Capitals } from './Capitals';

/** A word such as "Game" is smaller than its number, so that a long translation fits too. */
const WORD_SCALE = 0.64;
const MIN_TARGET_HEIGHT = 9;

interface PeriodReadoutProps {
  height: number;
  /** Abbreviates the name of a game. Other periods are always abbreviated. */
  isCompact?: boolean;
}

const styles = StyleSheet.create({ readout: { alignItems: 'center' } });

function listPeriodInputs(match: Match): unknown[] {
  const { kind, number } = getPeriodName(match.rules, match.period);
  return [kind, number, getCurrentTarget(match)];
}

/** The period, above the target score if there is one. */
export function PeriodReadout({ height, isCompact = false }: PeriodReadoutProps): ReactElement {
  const { t } = useTranslation();
  const match = useBoardMatch(listPeriodInputs);
  const { rules, period } = match;
  const name = formatPeriod(t, rules, period);
  const target = getCurrentTarget(match);
  const numberIndex = name.search(/\d/);
  return (
    <View style={[styles.readout, { gap: 0.16 * height }]}>
      <Capitals testID="period" aria-label={name} height={height}>
        {hasGames(rules) && !isCompact ? (
          <>
            <BoardText isUppercase size={(WORD_SCALE * height) / CAP_HEIGHT}>
              {name.slice(0, numberIndex)}
            </BoardText>
            {name.slice(numberIndex)}
          </>
        ) : (
          formatShortPeriod(t, rules, period)
        )}
      </Capitals>
      {target !== null && (
        <Capitals
          testID="target"
          height={Math.max(MIN_TARGET_HEIGHT, 0.36 * height)}
          colour={BOARD_COLOURS.muted}
        >
          {t('board.target', { target })}
        </Capitals>
      )}
    </View>
  );
}
