import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasSeveralGames } from '@domain/match/games';
import type { Match } from '@domain/match/match';
import { formatGameScores, formatScore, getResultScore } from '@domain/match/outcome';
import type { Side } from '@domain/match/team';

import { SPACING } from '../theme/metrics';
import { useCardStyles } from './Card';
import { Icon, SPORT_ICONS } from './Icon';
import { layoutStyles } from './layoutStyles';
import { TeamAvatar } from './TeamAvatar';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface MatchCardProps {
  match: Match;
  dateText: string;
  onPress(): void;
  testID?: string;
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10, paddingHorizontal: SPACING.sm },
  teams: { gap: 6 },
  home: { flex: 1, textAlign: 'right', fontSize: 15 },
  away: { flex: 1, textAlign: 'left', fontSize: 15 },
  score: { minWidth: 64, textAlign: 'center' },
  footer: { justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: 32 },
});

export function MatchCard({ match, dateText, onPress, testID }: MatchCardProps): ReactElement {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();

  const gamesText = hasSeveralGames(match.rules) ? formatGameScores(match) : '';

  function renderName(side: Side): ReactElement {
    return (
      <Typography
        variant={match.winner === side ? 'label' : 'body'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles[side]}
      >
        {match[side].name}
      </Typography>
    );
  }

  return (
    <Touchable
      role="button"
      label={null}
      testID={testID}
      style={[cardStyles.card, styles.card]}
      onPress={onPress}
    >
      <View style={[layoutStyles.row, styles.teams]}>
        {renderName('home')}
        <TeamAvatar team={match.home} size={28} />
        <Typography variant="digits" maxFontSizeMultiplier={1.4} style={styles.score}>
          {formatScore(getResultScore(match))}
        </Typography>
        <TeamAvatar team={match.away} size={28} />
        {renderName('away')}
      </View>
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
      {gamesText !== '' && (
        <Typography
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.4}
          style={[styles.footer, layoutStyles.centredText]}
        >
          {gamesText}
        </Typography>
      )}
      {match.state !== 'finished' && (
        <Typography variant="overline" tone="accentText" style={layoutStyles.centredText}>
          {t('history.unfinished')}
        </Typography>
      )}
    </Touchable>
  );
}
