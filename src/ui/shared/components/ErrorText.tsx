import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useScrollIntoView } from './FormScrollView';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Typography } from './Typography';

interface ErrorTextProps {
  message: string | null;
  /** A new message scrolls into view. So does the same one whenever this changes. */
  revealKey?: string | number;
}

export function ErrorText({ message, revealKey }: ErrorTextProps): ReactElement | null {
  const ref = useScrollIntoView(message && `${message}:${revealKey}`);
  useAnnouncement(message);
  return message === null ? null : (
    <View ref={ref} role="alert" aria-live="polite" style={layoutStyles.row}>
      <Icon name="alert-circle-outline" size={20} tone="danger" />
      <Typography variant="control" tone="danger" style={layoutStyles.shrink}>
        {message}
      </Typography>
    </View>
  );
}
