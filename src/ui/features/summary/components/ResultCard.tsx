import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Match } from '@domain/match/match';
import { formatResultScore } from '@domain/match/report';
import { SIDES } from '@domain/match/team';
import { Card } from '@ui/shared/components/Card';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { MatchAvatar } from '@ui/shared/components/TeamAvatar';
import { Typography } from '@ui/shared/components/Typography';
import { formatDate } from '@ui/shared/i18n/dateText';
import { describeResult } from '@ui/shared/i18n/matchText';
import { explainResult } from '@ui/shared/i18n/reportText';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

const MAX_SCORE_FONT_SIZE = 64;
const MAX_NAME_FONT_SIZE = 17;

const useStyles = createThemedStyles(palette => ({
  teams: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  names: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -SPACING.sm },
  // A short name is centred under its avatar, and a long one extends under the score.
  teamName: { minWidth: '26%', maxWidth: '48%', textAlign: 'center' },
  avatar: { width: '26%', alignItems: 'center' },
  result: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.accent,
  },
  noResult: { backgroundColor: palette.raised },
}));

function getResultIcon({ winner }: Match): IconName {
  if (winner === null) {
    return 'cancel';
  }
  return winner === 'draw' ? 'equal' : 'trophy';
}

export function ResultCard({ match }: { match: Match }): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const scoreText = formatResultScore(match);
  const explanation = explainResult(t, match);
  const { width } = useWindowDimensions();
  // Keeps the score between the avatars, and a word of 15 letters within half the card.
  const fontSize = Math.min(MAX_SCORE_FONT_SIZE, (0.72 * width) / scoreText.length);
  const nameFontSize = Math.min(MAX_NAME_FONT_SIZE, width / 21);
  const resultTone = match.winner === null ? 'text' : 'onAccent';

  return (
    <Card>
      <Typography variant="caption" tone="muted" style={layoutStyles.centredText}>
        {`${t(`sports.${match.sport}`)} · ${formatDate(i18n, 'dateTime', match.createdAt)}`}
      </Typography>
      <View style={styles.teams}>
        <View style={styles.avatar}>
          <MatchAvatar match={match} side="home" size={56} />
        </View>
        <Typography
          testID="final-score"
          variant="digits"
          allowFontScaling={false}
          style={{ fontSize }}
        >
          {scoreText}
        </Typography>
        <View style={styles.avatar}>
          <MatchAvatar match={match} side="away" size={56} />
        </View>
      </View>
      <View style={styles.names}>
        {SIDES.map(side => (
          <Typography
            key={side}
            variant="label"
            maxFontSizeMultiplier={1.4}
            style={[styles.teamName, { fontSize: nameFontSize }]}
          >
            {match[side].name}
          </Typography>
        ))}
      </View>
      <View style={[layoutStyles.row, styles.result, match.winner === null && styles.noResult]}>
        <Icon name={getResultIcon(match)} size={16} tone={resultTone} />
        <Typography variant="control" tone={resultTone} style={layoutStyles.shrink}>
          {describeResult(t, match)}
        </Typography>
      </View>
      {explanation !== null && (
        <Typography testID="ending" variant="label" style={layoutStyles.centredText}>
          {explanation}
        </Typography>
      )}
    </Card>
  );
}
