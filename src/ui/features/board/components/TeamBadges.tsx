import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { areFoulsShown, hasReachedFoulLimit } from '@domain/match/fouls';
import { countGamesWon, getGamesToWin, getPointStake, hasSeveralGames } from '@domain/match/games';
import { getFouls, getScores, type Match } from '@domain/match/match';
import type { Side } from '@domain/match/team';
import { Icon, SPORT_ICONS } from '@ui/shared/components/Icon';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { BoardText } from './BoardText';

const BADGE_HEIGHT = 36;

interface TeamBadgesProps {
  match: Match;
  side: Side;
  scale: number;
  isMirrored: boolean;
}

const styles = StyleSheet.create({
  // Extra badges wrap upwards without resizing the row, so the score never moves.
  badges: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
  },
  mirroredBadges: { flexDirection: 'row-reverse' },
  badge: { flexDirection: 'row', alignItems: 'center', backgroundColor: BOARD_COLOURS.tint },
  highlightedBadge: { backgroundColor: BOARD_COLOURS.highlight },
  underlined: { textDecorationLine: 'underline' },
});

function getFlagText(t: TFunction, match: Match, side: Side): string | null {
  if (match.winner === side) {
    return t('result.winner');
  }
  const stake = getPointStake(match, side);
  if (stake === 'gamePoint') {
    return t(`board.gamePoint.${match.rules.gameName}`);
  }
  return stake && t('board.matchPoint');
}

/** Returns everything that a team's half shows, for screen readers. */
export function describeTeamHalf(t: TFunction, match: Match, side: Side): string {
  const { rules } = match;
  return [
    match[side].name,
    t(`sides.${side}`),
    String(getScores(match)[side]),
    hasSeveralGames(rules) &&
      t(`board.gamesWon.${rules.gameName}`, { count: countGamesWon(match)[side] }),
    match.server === side && t('board.serving'),
    areFoulsShown(match) && t('board.fouls', { fouls: getFouls(match)[side] }),
    hasReachedFoulLimit(match, side) && t('board.foulLimitReached'),
    getFlagText(t, match, side),
  ]
    .filter(Boolean)
    .join(', ');
}

export function TeamBadges({ match, side, scale, isMirrored }: TeamBadgesProps): ReactElement {
  const { t } = useTranslation();
  const gamesWon = countGamesWon(match)[side];
  const isAtFoulLimit = hasReachedFoulLimit(match, side);
  const flagText = getFlagText(t, match, side);
  return (
    <View style={{ height: BADGE_HEIGHT * scale }}>
      <View style={[styles.badges, isMirrored && styles.mirroredBadges, { gap: 5 * scale }]}>
        {hasSeveralGames(match.rules) && (
          <Badge scale={scale}>
            {Array.from({ length: getGamesToWin(match.rules) }, (_, index) => (
              <Icon
                key={index}
                name={index < gamesWon ? 'circle' : 'circle-outline'}
                size={20 * scale}
                colour={BOARD_COLOURS.text}
              />
            ))}
          </Badge>
        )}
        {areFoulsShown(match) && (
          <Badge testID={`fouls-${side}`} scale={scale} isHighlighted={isAtFoulLimit}>
            <BoardText
              isUppercase
              size={26 * scale}
              colour={isAtFoulLimit ? BOARD_COLOURS.onHighlight : BOARD_COLOURS.text}
              style={isAtFoulLimit && styles.underlined}
            >
              {t('board.fouls', { fouls: getFouls(match)[side] })}
            </BoardText>
          </Badge>
        )}
        {match.server === side && (
          <Badge testID={`serve-${side}`} scale={scale}>
            <Icon name={SPORT_ICONS[match.sport]} size={26 * scale} colour={BOARD_COLOURS.text} />
          </Badge>
        )}
        {flagText !== null && (
          <Badge isHighlighted scale={scale}>
            <BoardText isUppercase size={22 * scale} colour={BOARD_COLOURS.onHighlight}>
              {flagText}
            </BoardText>
          </Badge>
        )}
      </View>
    </View>
  );
}

interface BadgeProps {
  scale: number;
  isHighlighted?: boolean;
  testID?: string;
  children: ReactNode;
}

function Badge({ scale, isHighlighted = false, testID, children }: BadgeProps): ReactElement {
  const size = {
    height: BADGE_HEIGHT * scale,
    paddingHorizontal: 7 * scale,
    borderRadius: 10 * scale,
  };
  return (
    <View testID={testID} style={[styles.badge, isHighlighted && styles.highlightedBadge, size]}>
      {children}
    </View>
  );
}
