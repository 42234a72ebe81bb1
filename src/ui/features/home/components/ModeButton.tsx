import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCardStyles } from '@ui/shared/components/Card';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

interface ModeButtonProps {
  icon: IconName;
  label: string;
  hint: string;
  isPrimary?: boolean;
  onPress(): void;
}

const useStyles = createThemedStyles(palette => ({
  primary: { borderColor: palette.accent, backgroundColor: palette.accent },
  label: { fontSize: 19 },
}));

export function ModeButton({
  icon,
  label,
  hint,
  isPrimary = false,
  onPress,
}: ModeButtonProps): ReactElement {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const primaryTone = isPrimary ? 'onAccent' : undefined;
  return (
    <Touchable
      role="button"
      label={`${label}. ${hint}`}
      style={[cardStyles.card, cardStyles.horizontal, isPrimary && styles.primary]}
      onPress={onPress}
    >
      <Icon name={icon} size={34} tone={primaryTone ?? 'accentText'} />
      <View style={layoutStyles.fill}>
        <Typography variant="label" tone={primaryTone} style={styles.label}>
          {label}
        </Typography>
        <Typography variant="caption" tone={primaryTone ?? 'muted'}>
          {hint}
        </Typography>
      </View>
      <Icon name="chevron-right" tone={primaryTone} />
    </Touchable>
  );
}
