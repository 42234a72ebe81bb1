import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';

import type { IconName } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import { usePalette } from '@ui/shared/theme/themedStyles';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });

/** The whole row is the target, since the platform's switch alone is too small for a thumb. */
export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        thumbColor={Platform.select({ android: 'white' })}
        trackColor={{ false: palette.muted, true: palette.accent }}
        onValueChange={onChange}
      />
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
