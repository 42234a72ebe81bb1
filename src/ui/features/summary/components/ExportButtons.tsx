import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExportFailure, ExportFormat } from '@data/export/exportFiles';
import type { ExportText } from '@data/export/exportText';
import type { ExportThunk } from '@state/records/exportThunks';
import { BusyText } from '@ui/shared/components/BusyText';
import { Button } from '@ui/shared/components/Button';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { useAppDispatch } from '@ui/shared/hooks/store';
import { createExportText } from '@ui/shared/i18n/exportText';

const BUTTONS = [
  { format: 'csv', icon: 'table', variant: 'secondary' },
  { format: 'pdf', icon: 'file-pdf-box', variant: 'primary' },
] as const;

interface ExportButtonsProps {
  createExport(format: ExportFormat, text: ExportText): ExportThunk;
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 8 } });

export function ExportButtons({ createExport }: ExportButtonsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const [isExporting, setIsExporting] = useState(false);
  const [failure, setFailure] = useState<ExportFailure | null>(null);

  function startExport(format: ExportFormat): void {
    setIsExporting(true);
    setFailure(null);
    // Building a large file blocks the thread, so the progress text is drawn first.
    requestAnimationFrame(async () => {
      setFailure(await dispatch(createExport(format, createExportText(i18n))));
      setIsExporting(false);
    });
  }

  return (
    <>
      {isExporting && <BusyText message={t('export.inProgress')} />}
      <ErrorText message={failure && t(`export.failures.${failure}`)} />
      <View style={layoutStyles.wrappingRow}>
        {BUTTONS.map(({ format, icon, variant }) => (
          <Button
            key={format}
            variant={variant}
            icon={icon}
            label={t(`export.${format}`)}
            disabled={isExporting}
            style={styles.button}
            onPress={() => startExport(format)}
          />
        ))}
      </View>
    </>
  );
}
