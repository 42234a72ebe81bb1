import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPeriodScoresLabel } from '@data/export/exportText';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { Typography } from '@ui/shared/components/Typography';
import { SPACING } from '@ui/shared/theme/metrics';

import type { LoadedReport } from '../hooks/useMatchReport';
import { LeadChart } from './LeadChart';
import { PeriodTable } from './PeriodTable';
import { SummaryActions } from './SummaryActions';
import { ResultCard } from './ResultCard';

const styles = StyleSheet.create({ overview: { gap: SPACING.md, paddingBottom: SPACING.xs } });

/** Everything above the timeline's rows. */
export function SummaryOverview({ report }: { report: LoadedReport }): ReactElement {
  const { t } = useTranslation();
  const { match, missingEventCount } = report;
  return (
    <View style={styles.overview}>
      <ResultCard match={match} />
      <SummaryActions match={match} />
      {missingEventCount > 0 && (
        <ErrorText message={t('summary.missingEvents', { count: missingEventCount })} />
      )}
      <PeriodTable
        title={t(`report.${getPeriodScoresLabel(match.rules)}`)}
        report={report}
        field="scores"
      />
      <PeriodTable title={t('report.fouls')} report={report} field="fouls" />
      {report.leadSamples.length > 0 && <LeadChart report={report} />}
      <Typography role="heading" variant="title">
        {t('report.timeline')}
      </Typography>
    </View>
  );
}
