import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalette } from '../theme/themedStyles';
import { layoutStyles } from './layoutStyles';
import { Typography } from './Typography';

export function BusyText({ message }: { message: string }): ReactElement {
  const palette = usePalette();
  useAnnouncement(message);
  return (
    <View aria-live="polite" style={layoutStyles.row}>
      <ActivityIndicator aria-hidden color={palette.accent} />
      <Typography variant="control" tone="muted" style={layoutStyles.fill}>
        {message}
      </Typography>
    </View>
  );
}
