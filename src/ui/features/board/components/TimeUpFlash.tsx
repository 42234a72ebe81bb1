import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { selectTimeUpCount } from '@state/app/appSlice';
import { useAppSelector } from '@ui/shared/hooks/store';
import { useOnChange } from '@ui/shared/hooks/useOnChange';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

const styles = StyleSheet.create({
  flash: {
    ...StyleSheet.absoluteFill,
    backgroundColor: BOARD_COLOURS.highlight,
    pointerEvents: 'none',
  },
});

/** Three flashes at under 2 Hz. With reduced motion, the clock's highlight signals alone. */
function TimeUpFlashView(): ReactElement {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useOnChange(useAppSelector(selectTimeUpCount), () => {
    const flash = withSequence(
      withTiming(0.7, { duration: 150 }),
      withTiming(0, { duration: 400 }),
    );
    opacity.set(withRepeat(flash, 3));
  });
  return <Animated.View style={[styles.flash, animatedStyle]} />;
}

export const TimeUpFlash = memo(TimeUpFlashView);
