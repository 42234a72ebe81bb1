import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@ui/shared/components/IconButton';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Typography } from '@ui/shared/components/Typography';
import { useMatchQuery } from '@ui/shared/hooks/store';
import { useToday } from '@ui/shared/hooks/useToday';
import { formatRelativeDay } from '@ui/shared/i18n/dateText';

import type { HistoryDay } from '../hooks/useHistory';

interface DayHeadingProps {
  day: HistoryDay;
  onExport(): void;
}

const styles = StyleSheet.create({ exportButton: { backgroundColor: 'transparent' } });

export function DayHeading({ day, onExport }: DayHeadingProps): ReactElement {
  const { t, i18n } = useTranslation();
  const dayText = formatRelativeDay(i18n, day.isoTime, useToday());
  const hasFinishedMatch = useMatchQuery(
    useCallback(
      matches => day.matchIds.some(id => matches.loadMatch(id)?.state === 'finished'),
      [day],
    ),
  );
  return (
    <View style={layoutStyles.row}>
      <Typography role="heading" variant="overline" tone="muted" style={layoutStyles.fill}>
        {dayText}
      </Typography>
      <IconButton
        icon="export-variant"
        tone="accentText"
        label={t('export.day', { day: dayText })}
        disabled={!hasFinishedMatch}
        style={styles.exportButton}
        onPress={onExport}
      />
    </View>
  );
}
