import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useClockButton } from '@ui/features/scoring';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { usePalette } from '@ui/shared/theme/themedStyles';

import { useControllerMetrics } from '../hooks/useControllerMetrics';

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 14,
  },
});

export function ClockToggle({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const palette = usePalette();
  const { labelSize } = useControllerMetrics();
  const { kind, label, icon, meaningChangedAt, onPress } = useClockButton();
  const { backgroundColor, color } = {
    start: { backgroundColor: palette.accent, color: palette.onAccent },
    pause: { backgroundColor: palette.pauseFill, color: palette.onPauseFill },
    next: { backgroundColor: palette.text, color: palette.page },
    playingOn: { backgroundColor: palette.raised, color: palette.text },
  }[kind];
  const fontSize = labelSize * (kind === 'start' || kind === 'pause' ? 1.6 : 1.25);
  return (
    <Touchable
      role="button"
      testID="clock-toggle"
      label={label}
      disabled={kind === 'playingOn'}
      meaningChangedAt={meaningChangedAt}
      style={[styles.button, { backgroundColor }, style]}
      onPress={onPress}
    >
      <Icon name={icon} size={2.2 * labelSize} colour={color} />
      <Typography
        variant="label"
        numberOfLines={2}
        allowFontScaling={false}
        style={[layoutStyles.centredText, { fontSize, color }]}
      >
        {label}
      </Typography>
    </Touchable>
  );
}
