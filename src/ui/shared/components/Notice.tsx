import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Typography } from './Typography';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  isError?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state. */
export function Notice({
  icon,
  title,
  message,
  isError = false,
  children,
}: NoticeProps): ReactElement {
  useAnnouncement(isError ? title : null);
  return (
    <Card style={layoutStyles.stack}>
      <View style={layoutStyles.row} aria-live={isError ? 'polite' : undefined}>
        <Icon name={icon} size={22} tone={isError ? 'danger' : 'accentText'} />
        <Typography variant="label" tone={isError ? 'danger' : 'text'} style={layoutStyles.fill}>
          {title}
        </Typography>
      </View>
      <Typography tone="muted">{message}</Typography>
      {children && <View style={layoutStyles.wrappingRow}>{children}</View>}
    </Card>
  );
}
