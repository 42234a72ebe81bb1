import type { ReactElement } from 'react';

import { RADIUS } from '../theme/metrics';
import { createThemedStyles } from '../theme/themedStyles';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import type { Tone } from './Typography';

interface IconButtonProps extends Omit<TouchableProps, 'role' | 'children'> {
  icon: IconName;
  tone?: Tone;
}

const useStyles = createThemedStyles(palette => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
  },
}));

export function IconButton({
  icon,
  tone,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="button" style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
