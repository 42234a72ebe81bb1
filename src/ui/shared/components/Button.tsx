import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles, usePalette } from '../theme/themedStyles';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography, type Tone } from './Typography';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onDangerFill',
  link: 'accentText',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TouchableProps, 'role' | 'children'> {
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
}

const useStyles = createThemedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  large: { minHeight: 54 },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.raised },
  danger: { backgroundColor: palette.dangerFill },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
}));

export function Button({
  variant = 'secondary',
  icon,
  isCompact = variant === 'link',
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      role="button"
      aria-busy={isBusy}
      style={[styles.button, !isCompact && styles.large, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={palette[tone]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={20} tone={tone} />}
      <Typography variant={isCompact ? 'control' : 'label'} tone={tone} style={styles.label}>
        {touchableProps.label}
      </Typography>
    </Touchable>
  );
}
