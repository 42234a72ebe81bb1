import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import { RADIUS } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const useStyles = createThemedStyles(palette => ({
  track: {
    width: 50,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.muted,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
}));

/** The whole row is the switch, so its indicator is a drawing and not a second control. */
export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb}>{isOn && <Icon name="check" size={16} tone="accentText" />}</View>
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      icon={icon}
      label={label}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
    />
  );
}
