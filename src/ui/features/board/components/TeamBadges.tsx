import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, SPORT_ICONS } from '@ui/shared/components/Icon';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { getFlagText, type TeamStatus } from '../teamStatus';
import { BoardText } from './BoardText';

const BADGE_HEIGHT = 36;

interface TeamBadgesProps extends TeamStatus {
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

function TeamBadgesView({ scale, isMirrored, ...status }: TeamBadgesProps): ReactElement {
  const { t } = useTranslation();
  const { side, gamesWon, fouls, isAtFoulLimit } = status;
  const flagText = getFlagText(t, status);
  return (
    <View style={{ height: BADGE_HEIGHT * scale }}>
      <View style={[styles.badges, isMirrored && styles.mirroredBadges, { gap: 5 * scale }]}>
        {gamesWon !== null && (
          <Badge scale={scale}>
            {Array.from({ length: status.gamesToWin }, (_, index) => (
              <Icon
                key={index}
                name={index < gamesWon ? 'circle' : 'circle-outline'}
                size={20 * scale}
                colour={BOARD_COLOURS.text}
              />
            ))}
          </Badge>
        )}
        {fouls !== null && (
          <Badge testID={`fouls-${side}`} scale={scale} isHighlighted={isAtFoulLimit}>
            <BoardText
              isUppercase
              size={26 * scale}
              colour={isAtFoulLimit ? BOARD_COLOURS.onHighlight : BOARD_COLOURS.text}
              style={isAtFoulLimit && styles.underlined}
            >
              {t('board.fouls', { fouls })}
            </BoardText>
          </Badge>
        )}
        {status.isServing && (
          <Badge testID={`serve-${side}`} scale={scale}>
            <Icon name={SPORT_ICONS[status.sport]} size={26 * scale} colour={BOARD_COLOURS.text} />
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

export const TeamBadges = memo(TeamBadgesView);
