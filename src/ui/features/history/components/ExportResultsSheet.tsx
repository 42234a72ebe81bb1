import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResultsFilter } from '@data/export/resultsFilter';
import { exportResults } from '@state/records/exportThunks';
import { ExportButtons } from '@ui/features/summary';
import { Sheet, SheetBody } from '@ui/shared/components/Sheet';
import { Typography } from '@ui/shared/components/Typography';
import { describeResultsFilter } from '@ui/shared/i18n/reportText';

interface ExportResultsSheetProps {
  filter: ResultsFilter;
  onClose(): void;
}

export function ExportResultsSheet({ filter, onClose }: ExportResultsSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Sheet title={t('export.results')} onClose={onClose}>
      <SheetBody>
        <Typography variant="label">{describeResultsFilter(i18n, filter)}</Typography>
        <Typography tone="muted">{t('export.resultsHint')}</Typography>
        <ExportButtons createExport={request => exportResults(filter, request)} />
      </SheetBody>
    </Sheet>
  );
}
