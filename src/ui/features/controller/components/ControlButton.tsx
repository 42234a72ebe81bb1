import type { ReactElement } from 'react';

import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Touchable, type TouchableProps } from '@ui/shared/components/Touchable';
import { Typography, type Tone } from '@ui/shared/components/Typography';
import { RADIUS } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

interface ControlButtonProps extends Omit<TouchableProps, 'role'> {
  icon?: IconName;
  /** The text under the icon. Defaults to the label. */
  caption?: string;
  tone?: Extract<Tone, 'text' | 'danger' | 'onAccent'>;
}

const useStyles = createThemedStyles(palette => ({
  button: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS.card,
    backgroundColor: palette.raised,
  },
  accent: { backgroundColor: palette.accent },
  caption: { fontSize: 12, lineHeight: 14, textAlign: 'center' },
}));

/** Shows an icon above a caption, or its `children`. Its text size is fixed: the screen is full. */
export function ControlButton({
  icon,
  caption,
  tone = 'text',
  style,
  children,
  ...touchableProps
}: ControlButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      style={[styles.button, tone === 'onAccent' && styles.accent, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      {children ?? (
        <Typography
          variant="caption"
          tone={tone}
          numberOfLines={2}
          allowFontScaling={false}
          style={styles.caption}
        >
          {caption ?? touchableProps.label}
        </Typography>
      )}
    </Touchable>
  );
}
