import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Match } from '@domain/match/match';
import { formatResultScore } from '@domain/match/report';
import type { Side } from '@domain/match/team';

import { listResultDetails } from '../i18n/reportText';
import { SPACING } from '../theme/metrics';
import { useCardStyles } from './Card';
import { Icon, SPORT_ICONS } from './Icon';
import { layoutStyles } from './layoutStyles';
import { MatchAvatar } from './TeamAvatar';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

const MAX_FONT_SCALE = 1.4;
/** From this window width, a word of up to 11 letters fits beside its avatar. */
const MIN_INLINE_WIDTH = 390;
const LONG_WORD = /[^\s-]{12}/;
const STACKED_SCORE_WIDTH = 140;

interface MatchCardProps extends Omit<TouchableProps, 'role' | 'label' | 'style' | 'children'> {
  match: Match;
  dateText: string;
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10, paddingHorizontal: SPACING.sm },
  teams: { flexDirection: 'row', gap: 6 },
  team: { flex: 1, alignItems: 'center', columnGap: 6, rowGap: 2 },
  name: { fontSize: 15 },
  footer: { justifyContent: 'center', gap: SPACING.xs },
});

const inlineStyles = StyleSheet.create({
  home: { flexDirection: 'row-reverse' },
  away: { flexDirection: 'row' },
  homeName: { flex: 1, textAlign: 'right' },
  awayName: { flex: 1, textAlign: 'left' },
  score: { minWidth: 56, alignSelf: 'center' },
});

/** Each name has half the card, under its avatar. The score overlaps both halves. */
const stackedStyles = StyleSheet.create({
  home: { paddingTop: 2 },
  away: { paddingTop: 2 },
  homeName: { alignSelf: 'stretch', textAlign: 'center' },
  awayName: { alignSelf: 'stretch', textAlign: 'center' },
  score: { width: STACKED_SCORE_WIDTH, marginHorizontal: -STACKED_SCORE_WIDTH / 2 },
});

export function MatchCard({ match, dateText, ...touchableProps }: MatchCardProps): ReactElement {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomInline =
    width / Math.min(fontScale, MAX_FONT_SCALE) >= MIN_INLINE_WIDTH &&
    !LONG_WORD.test(`${match.home.name} ${match.away.name}`);
  const layout = hasRoomInline ? inlineStyles : stackedStyles;

  function renderTeam(side: Side): ReactElement {
    return (
      <View style={[styles.team, layout[side]]}>
        <MatchAvatar match={match} side={side} size={28} />
        <Typography
          variant={match.winner === side ? 'label' : 'body'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.name, layout[`${side}Name`]]}
        >
          {match[side].name}
        </Typography>
      </View>
    );
  }

  return (
    <Touchable
      role="button"
      label={null}
      style={[cardStyles.card, styles.card]}
      {...touchableProps}
    >
      <View style={styles.teams}>
        {renderTeam('home')}
        <Typography
          variant="digits"
          maxFontSizeMultiplier={1.2}
          style={[layoutStyles.centredText, layout.score]}
        >
          {formatResultScore(match)}
        </Typography>
        {renderTeam('away')}
      </View>
      {listResultDetails(t, match).map(line => (
        <Typography
          key={line}
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={layoutStyles.centredText}
        >
          {line}
        </Typography>
      ))}
      <View style={[layoutStyles.row, styles.footer]}>
        <Icon name={SPORT_ICONS[match.sport]} size={15} tone="muted" />
        <Typography
          variant="caption"
          tone="muted"
          style={[layoutStyles.shrink, layoutStyles.centredText]}
        >
          {`${t(`sports.${match.sport}`)} · ${dateText}`}
        </Typography>
      </View>
      {match.state !== 'finished' && (
        <Typography variant="overline" tone="accentText" style={layoutStyles.centredText}>
          {t('history.unfinished')}
        </Typography>
      )}
    </Touchable>
  );
}
