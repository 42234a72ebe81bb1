import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { areFoulsShown } from '@domain/match/fouls';
import { isInPlay } from '@domain/match/match';
import { hasServe } from '@domain/match/serve';
import type { Side } from '@domain/match/team';
import { getFlagText, getTeamStatus } from '@ui/features/board';
import { useMatchSelector } from '@ui/features/scoring';
import { Icon, SPORT_ICONS } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { RADIUS } from '@ui/shared/theme/metrics';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { FixedText } from './FixedText';

interface BadgeProps {
  side: Side;
  scale: number;
  /** The colour of text on the team's colour. */
  colour: string;
}

const BADGE_TEXT_SIZE = 13;
const MARKER_SIZE = 26;

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 3,
    borderRadius: 6,
  },
  // A dark fill stands out on every team colour, yellow included.
  highlighted: { backgroundColor: BOARD_COLOURS.panel },
  uppercase: { textTransform: 'uppercase' },
  marker: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  secondaryScore: {
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: 8,
    backgroundColor: BOARD_COLOURS.panel,
  },
});

export function TileFooter({ side, scale, colour }: BadgeProps): ReactElement {
  const { t } = useTranslation();
  const flag = useMatchSelector(match => getTeamStatus(match, side).flag);
  const gameName = useMatchSelector(match => match.rules.gameName);
  const flagText = getFlagText(t, { flag, gameName });
  const showsFouls = useMatchSelector(match => isInPlay(match) && areFoulsShown(match));
  const badgeProps = {
    side,
    colour,
    scale: flagText !== null && showsFouls ? 0.82 * scale : scale,
  };
  return (
    <View style={styles.footer}>
      <StatusBadge {...badgeProps} flagText={flagText} />
      <FoulsBadge {...badgeProps} />
    </View>
  );
}

/** Home or Away, unless a flag such as Match point or Winner replaces it. */
function StatusBadge({
  side,
  scale,
  colour,
  flagText,
}: BadgeProps & { flagText: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.badge, layoutStyles.shrink, flagText !== null && styles.highlighted]}>
      <FixedText
        size={BADGE_TEXT_SIZE * scale}
        colour={flagText === null ? colour : BOARD_COLOURS.highlight}
        style={styles.uppercase}
      >
        {flagText ?? t(`sides.${side}`)}
      </FixedText>
    </View>
  );
}

export function FoulsBadge({ side, scale, colour }: BadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const status = useMatchSelector(match => {
    const { fouls, isAtFoulLimit } = getTeamStatus(match, side);
    return fouls === null || !isInPlay(match) ? null : { fouls, isAtFoulLimit };
  });
  const size = BADGE_TEXT_SIZE * scale;
  return (
    status && (
      <View
        testID={`fouls-${side}`}
        style={[styles.badge, status.isAtFoulLimit && styles.highlighted]}
      >
        {status.isAtFoulLimit && <Icon name="alert" size={size} colour={BOARD_COLOURS.highlight} />}
        <FixedText
          size={size}
          colour={status.isAtFoulLimit ? BOARD_COLOURS.highlight : colour}
          style={styles.uppercase}
        >
          {t('board.fouls', { fouls: status.fouls })}
        </FixedText>
      </View>
    )
  );
}

/** Keeps its space while the other team serves, so that the score does not move. */
export function ServeMarker({ side, scale }: BadgeProps): ReactElement | null {
  const sport = useMatchSelector(match =>
    isInPlay(match) && hasServe(match.rules) ? match.sport : null,
  );
  const isServing = useMatchSelector(match => match.server === side);
  const size = MARKER_SIZE * scale;
  return (
    sport && (
      <View
        testID={isServing ? `serve-${side}` : undefined}
        style={[styles.marker, isServing && styles.highlighted, { width: size, height: size }]}
      >
        {isServing && (
          <Icon name={SPORT_ICONS[sport]} size={0.75 * size} colour={BOARD_COLOURS.highlight} />
        )}
      </View>
    )
  );
}

/** Games won, or penalties scored in a shoot-out. */
export function SecondaryScore({ side, scale }: BadgeProps): ReactElement | null {
  const value = useMatchSelector(
    match =>
      match.penalties?.[side] ?? (isInPlay(match) ? getTeamStatus(match, side).gamesWon : null),
  );
  return value === null ? null : (
    <View style={[styles.secondaryScore, { minWidth: MARKER_SIZE * scale }]}>
      <FixedText
        testID={`secondary-score-${side}`}
        size={MARKER_SIZE * scale}
        colour={BOARD_COLOURS.text}
      >
        {value}
      </FixedText>
    </View>
  );
}
