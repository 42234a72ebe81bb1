import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

const LONG_PRESS_MS = 500;
/** A touch that moves less than this is a tap, however shaky. One that moves this far down is a swipe. */
const SWIPE_DISTANCE = 32;

interface GestureHalfProps extends ViewProps {
  isEnabled: boolean;
  onTap(): void;
  onSwipeDown(): void;
  onLongPress(): void;
}

/** A team's half in tap mode. At most one of its gestures fires for each touch. */
export function GestureHalf({
  isEnabled,
  onTap,
  onSwipeDown,
  onLongPress,
  ...viewProps
}: GestureHalfProps): ReactElement {
  const { t } = useTranslation();
  const gesture = useCompetingGestures(
    usePanGesture({
      enabled: isEnabled,
      runOnJS: true,
      activeOffsetY: SWIPE_DISTANCE,
      failOffsetX: [-2 * SWIPE_DISTANCE, 2 * SWIPE_DISTANCE],
      onActivate: onSwipeDown,
    }),
    useLongPressGesture({
      enabled: isEnabled,
      runOnJS: true,
      minDuration: LONG_PRESS_MS,
      maxDistance: SWIPE_DISTANCE,
      onActivate: onLongPress,
    }),
    // Outlasts the long press, so that no touch is too slow for one and too quick for the other.
    useTapGesture({
      enabled: isEnabled,
      runOnJS: true,
      maxDuration: 2 * LONG_PRESS_MS,
      maxDistance: SWIPE_DISTANCE,
      onActivate: onTap,
    }),
  );

  const actions = [
    { name: 'activate', label: t('actions.addPoint'), run: onTap },
    { name: 'subtract', label: t('actions.subtractPoint'), run: onSwipeDown },
    { name: 'more', label: t('actions.moreActions'), run: onLongPress },
  ].filter(() => isEnabled);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessibilityHint={isEnabled ? t('actions.addPoint') : undefined}
        collapsable={false}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={event =>
          actions.find(({ name }) => name === event.nativeEvent.actionName)?.run()
        }
        {...viewProps}
      />
    </GestureDetector>
  );
}
