import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

/** Four tiles fit one row of the narrowest phone. */
const MIN_WIDTH = 64;

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

const useStyles = createThemedStyles(palette => ({
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
  },
  label: { fontSize: 12, textAlign: 'center' },
}));

export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable role="button" label={label} style={[styles.tile, { flexBasis }]} onPress={onPress}>
      <Icon name={icon} size={22} tone="accentText" />
      <Typography variant="caption" style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}
