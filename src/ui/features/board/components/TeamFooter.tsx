import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { areFoulsShown, hasReachedFoulLimit } from '@domain/match/fouls';
import { hasGames } from '@domain/match/games';
import { getFouls, getScores } from '@domain/match/match';
import type { Side } from '@domain/match/team';
import { formatPeriod } from '@ui/shared/i18n/matchText';

import { useBoardLayout } from '../hooks/useBoardLayout';
import { useBoardSelector } from '../hooks/useBoardSelector';
import { CountBadge, SmallCount } from './TeamCounts';
import { TeamFlag } from './TeamFlag';

interface TeamProps {
  side: Side;
  colour: string;
}

interface TeamFooterProps extends TeamProps {
  /** True for the right-hand half, whose row starts at the right edge. */
  isMirrored: boolean;
  showsLastGame: boolean;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  mirroredFooter: { flexDirection: 'row-reverse' },
  centredFooter: { justifyContent: 'center' },
});

/** The row below a team's score. Its height is fixed, so the score never moves. */
export function TeamFooter({ isMirrored, showsLastGame, ...team }: TeamFooterProps): ReactElement {
  const { arrangement, half } = useBoardLayout();
  const showsCounts = useBoardSelector(match => match.state !== 'finished') && !showsLastGame;
  // Centred counts would move whenever a flag comes or goes.
  const hasFlags = useBoardSelector(match => hasGames(match.rules));
  const spacing = 0.02 * half.unit;
  return (
    <View
      style={[
        styles.footer,
        isMirrored && styles.mirroredFooter,
        arrangement !== 'notches' && !hasFlags && styles.centredFooter,
        half.footer,
        { padding: spacing, gap: spacing },
      ]}
    >
      {showsLastGame && <NewGameScore side={team.side} />}
      {showsCounts && <Fouls {...team} />}
      {showsCounts && <Timeouts {...team} />}
      <TeamFlag {...team} showsLastGame={showsLastGame} />
    </View>
  );
}

function Fouls({ side, colour }: TeamProps): ReactElement | null {
  const { t } = useTranslation();
  const { isShown, isMinor, count, isAtLimit } = useBoardSelector(match => ({
    isShown: areFoulsShown(match),
    isMinor: hasGames(match.rules) && match.rules.foulLimit === null,
    count: getFouls(match)[side],
    isAtLimit: hasReachedFoulLimit(match, side),
  }));
  if (!isShown) {
    return null;
  }
  const countProps = { testID: `fouls-${side}`, label: t('board.foulsLabel'), count };
  return isMinor ? (
    <SmallCount {...countProps} colour={colour} />
  ) : (
    <CountBadge {...countProps} countTestID={`foul-count-${side}`} isHighlighted={isAtLimit} />
  );
}

function Timeouts({ side, colour }: TeamProps): ReactElement | null {
  const { t } = useTranslation();
  const count = useBoardSelector(match => match.timeouts[side]);
  return count === 0 ? null : (
    <SmallCount
      testID={`timeouts-${side}`}
      label={t('board.timeoutsLabel')}
      count={count}
      colour={colour}
    />
  );
}

/** Keeps the new game's score in view while the large digits show how the last game ended. */
function NewGameScore({ side }: { side: Side }): ReactElement {
  const { t } = useTranslation();
  const badge = useBoardSelector(match => ({
    label: formatPeriod(t, match.rules, match.period),
    count: getScores(match)[side],
  }));
  return <CountBadge testID={`new-game-${side}`} countTestID={`score-${side}`} {...badge} />;
}
