import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { hasResultScore } from '@domain/match/outcome';
import { listScoreColumns } from '@domain/match/reportTables';
import { useActiveMatch } from '@ui/features/scoring';
import { PeriodTable, useMatchReport } from '@ui/features/summary';
import { Card } from '@ui/shared/components/Card';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { describeEnding, describeResult } from '@ui/shared/i18n/matchText';
import { SPACING } from '@ui/shared/theme/metrics';

import { useControllerMetrics } from '../hooks/useControllerMetrics';
import { useControllerSides } from '../hooks/useControllerSides';

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.md },
});

export function FinalResult(): ReactElement {
  const { t } = useTranslation();
  const match = useActiveMatch();
  const { isLandscape, labelSize } = useControllerMetrics();
  const sides = useControllerSides();
  const report = useMatchReport(match.id);
  const endingText = describeEnding(t, match, sides);
  return (
    <Card testID="final-result" style={styles.card}>
      <ScrollView contentContainerStyle={styles.content}>
        <Typography
          role="heading"
          variant="title"
          style={[layoutStyles.centredText, { fontSize: (isLandscape ? 1.35 : 1.6) * labelSize }]}
        >
          {describeResult(t, match)}
        </Typography>
        {endingText !== null && (
          <Typography variant="control" tone="muted" style={layoutStyles.centredText}>
            {endingText}
          </Typography>
        )}
        {report && hasResultScore(match) && (
          <PeriodTable match={match} columns={listScoreColumns(report)} sides={sides} />
        )}
      </ScrollView>
    </Card>
  );
}
