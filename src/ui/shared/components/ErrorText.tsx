import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Typography } from './Typography';

export function ErrorText({ message }: { message: string | null }): ReactElement | null {
  useAnnouncement(message);
  return message === null ? null : (
    <View role="alert" aria-live="polite" style={layoutStyles.row}>
      <Icon name="alert-circle-outline" size={20} tone="danger" />
      <Typography variant="control" tone="danger" style={layoutStyles.shrink}>
        {message}
      </Typography>
    </View>
  );
}
