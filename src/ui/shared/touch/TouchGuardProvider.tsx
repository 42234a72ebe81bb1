import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'react-redux';

import type { RootState } from '@state/rootReducer';
import { selectActiveMatch } from '@state/scoring/scoringSlice';

import { layoutStyles } from '../components/layoutStyles';
import { useAppContext } from '../hooks/store';
import { createTouchGuard, DOUBLE_TAP_SLOP, type TouchGuard } from './touchGuard';

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    // On Android, Gesture Handler passes touches through a view that has no background, and React
    // Native sets none for a fully transparent colour.
    backgroundColor: '#00000001',
  },
});

const TouchGuardContext = createContext<TouchGuard | null>(null);

export function useTouchGuard(): TouchGuard {
  const guard = useContext(TouchGuardContext);
  if (!guard) {
    throw new Error('useTouchGuard requires a TouchGuardProvider ancestor');
  }
  return guard;
}

/** Changes with the match, its period, its game and its end, but not with a score. */
function selectMatchPhase(state: RootState): string | null {
  const match = selectActiveMatch(state);
  return match && [match.id, match.period, match.games.length, match.state === 'finished'].join();
}

/** Applies the touch guard to every touch on `children`. */
export function TouchGuardProvider({ children }: { children: ReactNode }): ReactElement {
  const { time } = useAppContext().services;
  const store = useStore<RootState>();
  const [guard] = useState(() => createTouchGuard(time));

  useEffect(() => {
    let previousPhase = selectMatchPhase(store.getState());
    return store.subscribe(() => {
      const phase = selectMatchPhase(store.getState());
      if (phase !== previousPhase) {
        previousPhase = phase;
        guard.reportChange();
      }
    });
  }, [guard, store]);

  // Captures a second touch that reached the old view before the blocker was mounted.
  function shouldCaptureTouch({ nativeEvent }: GestureResponderEvent): boolean {
    const point = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    if (guard.isBlocked(point)) {
      return true;
    }
    guard.recordTouch(point);
    return false;
  }

  return (
    <TouchGuardContext value={guard}>
      <View style={layoutStyles.fill} onStartShouldSetResponderCapture={shouldCaptureTouch}>
        {children}
        <DoubleTapBlocker />
      </View>
    </TouchGuardContext>
  );
}

/** An invisible view over the blocked area. It keeps touches from gestures and native controls. */
function DoubleTapBlocker(): ReactElement | null {
  const guard = useTouchGuard();
  const point = useSyncExternalStore(guard.subscribe, guard.getBlockedPoint);
  return (
    point && (
      <View
        testID="double-tap-blocker"
        style={[
          styles.blocker,
          { left: point.x - DOUBLE_TAP_SLOP, top: point.y - DOUBLE_TAP_SLOP },
        ]}
      />
    )
  );
}
