import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ExportFailure, ExportFormat } from '@data/export/exportFiles';
import type { ExportRequest, ExportThunk } from '@state/records/exportThunks';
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

/** Both buttons fit one row of the narrowest phone, with their labels on two lines if need be. */
const MIN_BUTTON_WIDTH = 130;

interface ExportButtonsProps {
  createExport(request: ExportRequest): ExportThunk;
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 8 } });

export function ExportButtons({ createExport }: ExportButtonsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  const [isExporting, setIsExporting] = useState(false);
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  // A slow export must not open the share sheet over the screen that the user has moved on to.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function startExport(format: ExportFormat): void {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setIsExporting(true);
    setFailure(null);
    // Building a large file blocks the thread, so the progress text is drawn first.
    requestAnimationFrame(async () => {
      setFailure(await dispatch(createExport({ format, text: createExportText(i18n), signal })));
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
            style={[styles.button, { flexBasis }]}
            onPress={() => startExport(format)}
          />
        ))}
      </View>
    </>
  );
}
