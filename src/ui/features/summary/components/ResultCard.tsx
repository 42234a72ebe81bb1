import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Match } from '@domain/match/match';
import { getEnding } from '@domain/match/outcome';
import { formatResultScore } from '@domain/match/report';
import { SIDES } from '@domain/match/team';
import { Card } from '@ui/shared/components/Card';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { MatchAvatar } from '@ui/shared/components/TeamAvatar';
import { Typography } from '@ui/shared/components/Typography';
import { formatDate } from '@ui/shared/i18n/dateText';
import { describeResult, formatResult } from '@ui/shared/i18n/matchText';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

const MAX_SCORE_FONT_SIZE = 64;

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
  // Keeps the score within about 40% of the width.
  const fontSize = Math.min(
    MAX_SCORE_FONT_SIZE,
    (0.8 * useWindowDimensions().width) / scoreText.length,
  );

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
            style={styles.teamName}
          >
            {match[side].name}
          </Typography>
        ))}
      </View>
      <View style={[layoutStyles.row, styles.result]}>
        <Icon name={getResultIcon(match)} size={16} tone="onAccent" />
        <Typography variant="control" tone="onAccent" style={layoutStyles.shrink}>
          {describeResult(t, match)}
        </Typography>
      </View>
      {getEnding(match) !== null && (
        <Typography testID="ending" variant="label" style={layoutStyles.centredText}>
          {formatResult(t, match)}
        </Typography>
      )}
    </Card>
  );
}
