import { useEffect, useId, useRef } from 'react';
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
  type GestureTouchEvent,
  type TouchData,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createFingerTracker, MAX_TAP_DISTANCE } from './fingerTracker';
import type { Point } from './touchGuard';
import { useTouchGuard } from './TouchGuardProvider';

const LONG_PRESS_MS = 500;
/** A swipe that starts this near the top of the window is a pull for the notifications. */
const SYSTEM_PULL_HEIGHT = 40;

const fingerTracker = createFingerTracker();

export interface AreaGestures {
  isEnabled: boolean;
  onTap(): void;
  onSwipeDown(): void;
  onLongPress(): void;
}

function getPoint(touch: TouchData): Point {
  return { x: touch.absoluteX, y: touch.absoluteY };
}

/** Returns the gestures of a large tap area. At most one of them fires for each touch. */
export function useAreaGestures({
  isEnabled,
  onTap,
  onSwipeDown,
  onLongPress,
}: AreaGestures): ComposedGesture {
  const areaId = useId();
  const guard = useTouchGuard();
  const pullHeight = Math.max(SYSTEM_PULL_HEIGHT, useSafeAreaInsets().top);
  // Where the last finger landed, or null if the guard dropped it.
  const startRef = useRef<Point | null>(null);
  // A disabled or unmounted handler does not report that its fingers lift.
  useEffect(() => () => fingerTracker.clearArea(areaId), [areaId, isEnabled]);

  function runAction(action: () => void, point: Point | null): void {
    if (point !== null && !fingerTracker.isPalm()) {
      guard.recordTouch(point);
      action();
    }
  }

  // Callbacks written in a gesture's configuration would be compiled to worklets.
  const callbacks = {
    handleSwipe(): void {
      if (startRef.current !== null && startRef.current.y > pullHeight) {
        runAction(onSwipeDown, startRef.current);
      }
    },
    handleLongPress: () => runAction(onLongPress, startRef.current),
    handleTouchesDown({ changedTouches }: GestureTouchEvent): void {
      for (const touch of changedTouches) {
        const start = getPoint(touch);
        const canTap = !guard.isBlocked(start);
        startRef.current = canTap ? start : null;
        fingerTracker.addFinger({ areaId, fingerId: touch.id, start, canTap });
      }
    },
    handleTouchesMove({ changedTouches }: GestureTouchEvent): void {
      changedTouches.forEach(touch => fingerTracker.moveFinger(areaId, touch.id, getPoint(touch)));
    },
    handleTouchesUp({ changedTouches }: GestureTouchEvent): void {
      for (const touch of changedTouches) {
        fingerTracker.moveFinger(areaId, touch.id, getPoint(touch));
        if (fingerTracker.liftFinger(areaId, touch.id)) {
          runAction(onTap, getPoint(touch));
        }
      }
    },
    handleTouchesCancel: () => fingerTracker.clearArea(areaId),
  };

  return useCompetingGestures(
    usePanGesture({
      enabled: isEnabled,
      runOnJS: true,
      activeOffsetY: MAX_TAP_DISTANCE,
      failOffsetX: [-2 * MAX_TAP_DISTANCE, 2 * MAX_TAP_DISTANCE],
      onActivate: callbacks.handleSwipe,
    }),
    useLongPressGesture({
      enabled: isEnabled,
      runOnJS: true,
      minDuration: LONG_PRESS_MS,
      maxDistance: MAX_TAP_DISTANCE,
      onActivate: callbacks.handleLongPress,
    }),
    // Only its touch events are used, because on iOS it never activates for overlapping taps.
    useTapGesture({
      enabled: isEnabled,
      runOnJS: true,
      // Outlasts the long press, so that no touch is too slow for one and too quick for the other.
      maxDuration: 2 * LONG_PRESS_MS,
      onTouchesDown: callbacks.handleTouchesDown,
      onTouchesMove: callbacks.handleTouchesMove,
      onTouchesUp: callbacks.handleTouchesUp,
      onTouchesCancel: callbacks.handleTouchesCancel,
    }),
  );
}
