import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Match } from '@domain/match/match';
import { formatScore, getResultScore } from '@domain/match/outcome';
import type { Team } from '@domain/match/team';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { TeamAvatar } from '@ui/shared/components/TeamAvatar';
import { Typography } from '@ui/shared/components/Typography';
import { formatDate } from '@ui/shared/i18n/dateText';
import { describeResult } from '@ui/shared/i18n/matchText';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

const MAX_SCORE_FONT_SIZE = 64;

const useStyles = createThemedStyles(palette => ({
  teams: { flexDirection: 'row', gap: SPACING.xs },
  team: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  teamName: { alignSelf: 'stretch', textAlign: 'center' },
  result: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.accent,
  },
}));

export function ResultCard({ match }: { match: Match }): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const scoreText = formatScore(getResultScore(match));
  // Keeps the score within about 40% of the width, which leaves the rest to the names.
  const fontSize = Math.min(
    MAX_SCORE_FONT_SIZE,
    (0.8 * useWindowDimensions().width) / scoreText.length,
  );

  function renderTeam(team: Team): ReactElement {
    return (
      <View style={styles.team}>
        <TeamAvatar team={team} size={56} />
        <Typography variant="label" maxFontSizeMultiplier={1.4} style={styles.teamName}>
          {team.name}
        </Typography>
      </View>
    );
  }

  return (
    <Card>
      <Typography variant="caption" tone="muted" style={layoutStyles.centredText}>
        {`${t(`sports.${match.sport}`)} · ${formatDate(i18n, 'dateTime', match.createdAt)}`}
      </Typography>
      <View style={styles.teams}>
        {renderTeam(match.home)}
        <Typography
          testID="final-score"
          variant="digits"
          allowFontScaling={false}
          style={{ fontSize }}
        >
          {scoreText}
        </Typography>
        {renderTeam(match.away)}
      </View>
      <View style={[layoutStyles.row, styles.result]}>
        <Icon name={match.winner === 'draw' ? 'equal' : 'trophy'} size={16} tone="onAccent" />
        <Typography variant="control" tone="onAccent" style={layoutStyles.shrink}>
          {describeResult(t, match)}
        </Typography>
      </View>
    </Card>
  );
}
