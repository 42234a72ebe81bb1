import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sumPeriods, type MatchReport } from '@domain/match/report';
import { getLeader, SIDES } from '@domain/match/team';
import { Card } from '@ui/shared/components/Card';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { describeScore, formatShortPeriod } from '@ui/shared/i18n/matchText';
import { SPACING } from '@ui/shared/theme/metrics';

interface PeriodTableProps {
  title: string;
  report: MatchReport;
  field: 'scores' | 'fouls';
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', alignItems: 'flex-end' },
  names: { width: '28%' },
  columns: { flexGrow: 1, justifyContent: 'flex-end' },
  column: {
    flexGrow: 1,
    minWidth: 30,
    maxWidth: 96,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  // A fixed line height keeps the rows aligned when a name uses a taller fallback font.
  cell: { fontSize: 16, lineHeight: 26, fontVariant: ['tabular-nums'], textAlign: 'left' },
});

export function PeriodTable({ title, report, field }: PeriodTableProps): ReactElement {
  const { t } = useTranslation();
  const { match, periods } = report;
  const columns = [
    ...periods.map(totals => ({
      heading: formatShortPeriod(t, match.rules, totals.period),
      counts: totals[field],
    })),
    { heading: t('report.total'), counts: sumPeriods(periods, field) },
  ];
  return (
    <Card testID={`${field}-table`} style={layoutStyles.stack}>
      <Typography role="heading" variant="overline" tone="muted">
        {title}
      </Typography>
      <View style={styles.table}>
        <View aria-hidden style={styles.names}>
          {SIDES.map(side => (
            <Typography key={side} variant="label" numberOfLines={1} style={styles.cell}>
              {match[side].name}
            </Typography>
          ))}
        </View>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.columns}>
          {columns.map(({ heading, counts }) => (
            <View
              key={heading}
              accessible
              role="group"
              aria-label={`${heading}: ${describeScore(match, counts)}`}
              style={styles.column}
            >
              <Typography variant="caption" tone="muted">
                {heading}
              </Typography>
              {SIDES.map(side => (
                <Typography
                  key={side}
                  variant={field === 'scores' && getLeader(counts) === side ? 'label' : 'body'}
                  style={styles.cell}
                >
                  {counts[side]}
                </Typography>
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
    </Card>
  );
}
