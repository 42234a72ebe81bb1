import type { ReactElement } from 'react';

import { Icon, type IconName } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Touchable, type TouchableProps } from '@ui/shared/components/Touchable';
import { Typography, type Tone } from '@ui/shared/components/Typography';
import { RADIUS } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

interface ControlButtonProps extends Omit<TouchableProps, 'role'> {
  icon?: IconName;
  /** The visible text. Defaults to the label. */
  caption?: string;
  fontSize?: number;
  tone?: Tone;
}

const useStyles = createThemedStyles(palette => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
  },
}));

/** Shows an icon above a caption, or its `children`. Its text size is fixed: the screen is full. */
export function ControlButton({
  icon,
  caption,
  fontSize = 11,
  tone = 'text',
  style,
  children,
  ...touchableProps
}: ControlButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="button" style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={20} tone={tone} />}
      {children ?? (
        <Typography
          variant="label"
          tone={tone}
          numberOfLines={icon ? 1 : 2}
          allowFontScaling={false}
          style={[layoutStyles.centredText, { fontSize }]}
        >
          {caption ?? touchableProps.label}
        </Typography>
      )}
    </Touchable>
  );
}
