import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasClock } from '@domain/match/clock';
import { getScores, getSideOrder, type Match } from '@domain/match/match';
import { formatBoardScore } from '@domain/match/outcome';
import { getTextColourOn } from '@domain/match/teamColours';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { useClockText } from '@ui/shared/hooks/useClockText';
import { formatDate } from '@ui/shared/i18n/dateText';
import { formatPeriod } from '@ui/shared/i18n/matchText';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { usePalette } from '@ui/shared/theme/themedStyles';

interface MatchPreviewProps {
  match: Match;
  scoreSize: number;
  clockOffsetMs?: number;
  changedAt?: number | null;
}

const styles = StyleSheet.create({
  teams: { flexDirection: 'row', gap: SPACING.sm },
  team: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});

/** Where a match stands, for deciding whether to go on with it. */
export function MatchPreview({
  match,
  scoreSize,
  clockOffsetMs = 0,
  changedAt = null,
}: MatchPreviewProps): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const clockText = useClockText(match, clockOffsetMs);
  const isFinished = match.state === 'finished';
  const details = [
    isFinished ? t('result.final') : formatPeriod(t, match.rules, match.period),
    !isFinished && hasClock(match.rules) && clockText,
    match.games.map(game => formatBoardScore(match, game)).join(', '),
    match.penalties && `${t('endings.penalties')} ${formatBoardScore(match, match.penalties)}`,
    changedAt !== null &&
      t('handover.lastChange', {
        time: formatDate(i18n, 'time', new Date(changedAt).toISOString()),
      }),
  ];
  return (
    <View style={layoutStyles.stack}>
      <View style={styles.teams}>
        {getSideOrder(match).map(side => {
          const { name, colour } = match[side];
          const score = getScores(match)[side];
          const color = getTextColourOn(colour);
          return (
            <View
              key={side}
              accessible
              role="group"
              aria-label={`${name} ${score}`}
              style={[styles.team, { backgroundColor: colour, borderColor: palette.outline }]}
            >
              <Typography
                variant="label"
                maxFontSizeMultiplier={1.2}
                style={[layoutStyles.centredText, { color }]}
              >
                {name}
              </Typography>
              <Typography
                variant="digits"
                allowFontScaling={false}
                style={{ color, fontSize: scoreSize }}
              >
                {score}
              </Typography>
            </View>
          );
        })}
      </View>
      <Typography variant="caption" tone="muted" style={layoutStyles.centredText}>
        {details.filter(Boolean).join(' · ')}
      </Typography>
    </View>
  );
}
