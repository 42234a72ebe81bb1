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
import { useIsLastGameShown } from './LastGameProvider';
import { CountBadge, CountLine, SmallCount, type Count } from './TeamCounts';
import { TeamFlag } from './TeamFlag';

/** As a share of the half's unit. */
const FOOTER_SPACING = 0.02;

interface TeamProps {
  side: Side;
  colour: string;
}

interface TeamFooterProps extends TeamProps {
  /** True for the right-hand half, whose row starts at the right edge. */
  isMirrored: boolean;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  mirroredFooter: { flexDirection: 'row-reverse' },
  centredFooter: { justifyContent: 'center' },
  flagColumn: { flex: 1, justifyContent: 'flex-end' },
});

/** The row below a team's score. Its height is fixed, so the score never moves. */
export function TeamFooter({ isMirrored, ...team }: TeamFooterProps): ReactElement {
  const { arrangement, half } = useBoardLayout();
  const isFinished = useBoardSelector(match => match.state === 'finished');
  const hasTarget = useBoardSelector(match => hasGames(match.rules));
  const liveContent = hasTarget ? <GameFooter {...team} /> : <TimedFooter {...team} />;
  const spacing = FOOTER_SPACING * half.unit;
  return (
    <View
      style={[
        styles.footer,
        isMirrored && styles.mirroredFooter,
        arrangement !== 'notches' && styles.centredFooter,
        half.footer,
        { padding: spacing, gap: spacing },
      ]}
    >
      {isFinished ? <TeamFlag {...team} /> : liveContent}
    </View>
  );
}

function TimedFooter({ side, colour }: TeamProps): ReactElement {
  const { t } = useTranslation();
  const timeouts = useBoardSelector(match => match.timeouts[side]);
  return (
    <>
      <FoulBadge side={side} />
      {timeouts > 0 && (
        <SmallCount
          testID={`timeouts-${side}`}
          label={t('board.timeoutsLabel')}
          count={timeouts}
          colour={colour}
        />
      )}
    </>
  );
}

/** In landscape the minor counts lie above the flag, whose words need the footer's width. */
function GameFooter(team: TeamProps): ReactElement {
  const { arrangement, half } = useBoardLayout();
  const { unit } = half;
  const counts = useMinorCounts(team.side);
  const isPortrait = arrangement === 'band';
  const hasFoulLimit = useBoardSelector(match => match.rules.foulLimit !== null);
  return (
    <>
      {hasFoulLimit && <FoulBadge side={team.side} />}
      {isPortrait &&
        counts.map(count => <SmallCount key={count.testID} {...count} colour={team.colour} />)}
      <View style={[styles.flagColumn, { marginTop: -FOOTER_SPACING * unit, gap: 0.012 * unit }]}>
        {!isPortrait && counts.length > 0 && <CountLine counts={counts} colour={team.colour} />}
        <View style={styles.flagColumn}>
          <TeamFlag {...team} />
        </View>
      </View>
      <NewGameScore side={team.side} />
    </>
  );
}

function FoulBadge({ side }: { side: Side }): ReactElement {
  const { t } = useTranslation();
  const badge = useBoardSelector(match => ({
    count: getFouls(match)[side],
    isHighlighted: hasReachedFoulLimit(match, side),
  }));
  return (
    <CountBadge
      testID={`fouls-${side}`}
      countTestID={`foul-count-${side}`}
      label={t('board.foulsLabel')}
      {...badge}
    />
  );
}

/** The time-outs taken, and the fouls where they have no limit. */
function useMinorCounts(side: Side): Count[] {
  const { t } = useTranslation();
  const { fouls, timeouts } = useBoardSelector(match => ({
    fouls: match.rules.foulLimit === null && areFoulsShown(match) ? getFouls(match)[side] : null,
    timeouts: match.timeouts[side],
  }));
  return [
    fouls !== null && { testID: `fouls-${side}`, label: t('board.foulsLabel'), count: fouls },
    timeouts > 0 && {
      testID: `timeouts-${side}`,
      label: t('board.timeoutsLabel'),
      count: timeouts,
    },
  ].filter(count => count !== false);
}

/** Keeps the new game's score in view while the large digits show how the last game ended. */
function NewGameScore({ side }: { side: Side }): ReactElement | null {
  const { t } = useTranslation();
  const { arrangement } = useBoardLayout();
  const showsLastGame = useIsLastGameShown();
  const match = useBoardSelector(boardMatch => (showsLastGame ? boardMatch : null));
  return (
    match && (
      <CountBadge
        isHighlighted
        testID={`new-game-${side}`}
        countTestID={`score-${side}`}
        // The notch beside the badge names the game.
        label={arrangement === 'notches' ? null : formatPeriod(t, match.rules, match.period)}
        count={getScores(match)[side]}
      />
    )
  );
}
