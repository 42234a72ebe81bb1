import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasClock } from '@domain/match/clock';
import { getScores, type Match } from '@domain/match/match';
import { formatScore } from '@domain/match/outcome';
import { Button } from '@ui/shared/components/Button';
import { Card, useCardStyles } from '@ui/shared/components/Card';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { useClockText } from '@ui/shared/hooks/useClockText';
import { formatPeriod } from '@ui/shared/i18n/matchText';
import { listScorelineParts } from '@ui/shared/i18n/reportText';
import { useOpenMatch } from '@ui/shared/navigation/useOpenMatch';

/** With less room, the button moves under the text. */
const MIN_TEXT_WIDTH = 150;

const styles = StyleSheet.create({
  // With `flexShrink`, Yoga would ignore the `flexBasis` and never wrap the button.
  text: { flexGrow: 1, maxWidth: '100%' },
  scoreline: { flexDirection: 'row', flexWrap: 'wrap' },
});

function describeStage(t: TFunction, match: Match): string {
  if (match.penalties) {
    return t('result.penalties', { score: formatScore(match.penalties) });
  }
  const period = formatPeriod(t, match.rules, match.period);
  return match.games.length > 0
    ? t('home.openGame', { period, score: formatScore(getScores(match)) })
    : period;
}

export function ResumeCard({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const openMatch = useOpenMatch();
  const clockText = useClockText(match);
  const isClockShown = hasClock(match.rules) && match.penalties === null;
  const details = [t('result.inProgress'), describeStage(t, match), isClockShown && clockText];
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card testID="resume-card" style={[layoutStyles.wrappingRow, cardStyles.highlighted]}>
      <View style={[styles.text, { flexBasis }]}>
        {/* One text could break after the score's dash. */}
        <View accessible style={styles.scoreline}>
          {listScorelineParts(match).map((part, index) => (
            <Typography key={index} variant="label">{`${part} `}</Typography>
          ))}
        </View>
        <Typography variant="caption" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </Typography>
      </View>
      <Button
        isCompact
        variant="primary"
        label={t('home.resume')}
        onPress={() => openMatch(match)}
      />
    </Card>
  );
}
