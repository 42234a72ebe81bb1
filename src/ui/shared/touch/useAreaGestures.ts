import { useEffect, useId, useRef } from 'react';
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  type ComposedGesture,
  type GestureTouchEvent,
  type TouchData,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppContext } from '../hooks/store';
import { createFingerTracker, MAX_TAP_DISTANCE } from './fingerTracker';
import type { Point } from './touchGuard';
import { useTouchGuard } from './TouchGuardProvider';

const LONG_PRESS_MS = 500;
/** A swipe that starts this near the top of the window is a pull for the notifications. */
const SYSTEM_PULL_HEIGHT = 40;

// Shared by all areas, since a palm can lie across two.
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
  const { time } = useAppContext().services;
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
      fingerTracker.clearArea(areaId);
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
        fingerTracker.addFinger({
          areaId,
          fingerId: touch.id,
          start,
          landedAtMs: time.getMonotonicTimeMs(),
          canTap,
        });
      }
    },
    handleTouchesMove({ changedTouches }: GestureTouchEvent): void {
      changedTouches.forEach(touch => fingerTracker.moveFinger(areaId, touch.id, getPoint(touch)));
    },
    handleTouchesUp({ changedTouches }: GestureTouchEvent): void {
      for (const touch of changedTouches) {
        fingerTracker.moveFinger(areaId, touch.id, getPoint(touch));
        if (fingerTracker.liftFinger(areaId, touch.id, time.getMonotonicTimeMs())) {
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
      // Taps come from these events, because iOS's tap gesture never activates for overlapping taps.
      onTouchesDown: callbacks.handleTouchesDown,
      onTouchesMove: callbacks.handleTouchesMove,
      onTouchesUp: callbacks.handleTouchesUp,
      onTouchesCancel: callbacks.handleTouchesCancel,
    }),
    useLongPressGesture({
      enabled: isEnabled,
      runOnJS: true,
      minDuration: LONG_PRESS_MS,
      maxDistance: MAX_TAP_DISTANCE,
      onActivate: callbacks.handleLongPress,
    }),
  );
}
