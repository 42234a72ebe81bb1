import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { areFoulsShown } from '@domain/match/fouls';
import type { MatchReport } from '@domain/match/report';
import { listFoulColumns, listScoreColumns } from '@domain/match/reportTables';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { Typography } from '@ui/shared/components/Typography';
import { formatScoresTitle } from '@ui/shared/i18n/reportText';
import { SPACING } from '@ui/shared/theme/metrics';

import { LeadChart } from './LeadChart';
import { PeriodTable } from './PeriodTable';
import { ResultCard } from './ResultCard';
import { SummaryCard } from './SummaryCard';

interface SummaryOverviewProps {
  report: MatchReport;
  actions: ReactElement;
}

const styles = StyleSheet.create({ overview: { gap: SPACING.md, paddingBottom: SPACING.xs } });

/** Everything above the timeline's rows. */
export function SummaryOverview({ report, actions }: SummaryOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { match, periods, leadSamples, missingEventCount } = report;
  const wasPlayed = periods.length > 0;
  const hasFouls = periods.some(({ fouls }) => fouls.home + fouls.away > 0);
  return (
    <View style={styles.overview}>
      <ResultCard match={match} />
      {actions}
      {missingEventCount > 0 && (
        <ErrorText message={t('summary.missingEvents', { count: missingEventCount })} />
      )}
      {wasPlayed && (
        <SummaryCard testID="scores-table" title={formatScoresTitle(t, match.rules)}>
          <PeriodTable match={match} columns={listScoreColumns(report)} />
        </SummaryCard>
      )}
      {wasPlayed && (hasFouls || areFoulsShown(match)) && (
        <SummaryCard testID="fouls-table" title={t('report.fouls')}>
          <PeriodTable match={match} columns={listFoulColumns(report)} />
        </SummaryCard>
      )}
      {leadSamples.length > 0 && <LeadChart report={report} />}
      <Typography role="heading" variant="title">
        {t('report.timeline')}
      </Typography>
    </View>
  );
}
