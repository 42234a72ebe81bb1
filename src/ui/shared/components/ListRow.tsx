import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps extends Omit<TouchableProps, 'role' | 'children'> {
  role?: TouchableProps['role'];
  icon: IconName;
  value?: string;
  trailing?: ReactNode;
  isDanger?: boolean;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, justifyContent: 'space-between', rowGap: 0 },
});

export function ListRow({
  role = 'button',
  icon,
  label,
  value,
  trailing,
  isDanger = false,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={value === undefined ? label : `${label}, ${value}`}
      style={[styles.row, style]}
      {...touchableProps}
    >
      <Icon name={icon} tone={isDanger ? 'danger' : 'accentText'} />
      <View style={[layoutStyles.wrappingRow, styles.text]}>
        <Typography variant="label" tone={isDanger ? 'danger' : 'text'} style={layoutStyles.shrink}>
          {label}
        </Typography>
        {value !== undefined && (
          <Typography variant="control" tone="muted" numberOfLines={1} style={layoutStyles.shrink}>
            {value}
          </Typography>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}
