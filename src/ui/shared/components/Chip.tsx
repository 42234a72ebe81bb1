import type { ReactElement, ReactNode } from 'react';

import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/themedStyles';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  /** For a radio or a checkbox. */
  isSelected?: boolean;
  leading?: ReactNode;
}

const useStyles = createThemedStyles(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
  },
  selected: { backgroundColor: palette.accent },
  label: { flexShrink: 1, textAlign: 'center' },
}));

export function Chip({
  label,
  isSelected,
  leading,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {leading}
      <Typography variant="control" tone={isSelected ? 'onAccent' : 'text'} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}
