import type { Point } from './touchGuard';

/** A finger that moves less than this taps, however shaky it is. */
export const MAX_TAP_DISTANCE = 32;
const MAX_FINGER_COUNT = 2;
/** Two fingers that stay longer are resting. One alone has become a long press by then. */
const MAX_OVERLAPPING_TAP_MS = 1000;

interface Finger {
  areaId: string;
  fingerId: number;
  start: Point;
  landedAtMs: number;
  canTap: boolean;
}

/** Recognises taps from the fingers on every tap area of a screen. Ids are unique within an area. */
export interface FingerTracker {
  addFinger(finger: Finger): void;
  moveFinger(areaId: string, fingerId: number, point: Point): void;
  /** Returns true if this completes a tap. Fingers that overlap on one area tap once. */
  liftFinger(areaId: string, fingerId: number, nowMs: number): boolean;
  clearArea(areaId: string): void;
  /** True once a third finger is down, until a finger lands on an otherwise untouched screen. */
  isPalm(): boolean;
}

export function createFingerTracker(): FingerTracker {
  let fingers: Finger[] = [];
  let isPalm = false;

  function findFinger(areaId: string, fingerId: number): Finger | undefined {
    return fingers.find(finger => finger.areaId === areaId && finger.fingerId === fingerId);
  }

  return {
    addFinger(finger) {
      // An id is reused only after its finger has lifted, even if that event was missed.
      const staleFinger = findFinger(finger.areaId, finger.fingerId);
      fingers = fingers.filter(other => other !== staleFinger);
      isPalm = fingers.length >= MAX_FINGER_COUNT || (isPalm && fingers.length > 0);
      fingers.push(finger);
    },
    moveFinger(areaId, fingerId, { x, y }) {
      const finger = findFinger(areaId, fingerId);
      if (finger && Math.hypot(x - finger.start.x, y - finger.start.y) >= MAX_TAP_DISTANCE) {
        finger.canTap = false;
      }
    },
    liftFinger(areaId, fingerId, nowMs) {
      const liftedFinger = findFinger(areaId, fingerId);
      fingers = fingers.filter(finger => finger !== liftedFinger);
      if (!liftedFinger?.canTap || isPalm) {
        return false;
      }
      const neighbours = fingers.filter(finger => finger.areaId === areaId);
      neighbours.forEach(finger => (finger.canTap = false));
      return neighbours.length === 0 || nowMs - liftedFinger.landedAtMs < MAX_OVERLAPPING_TAP_MS;
    },
    clearArea(areaId) {
      fingers = fingers.filter(finger => finger.areaId !== areaId);
    },
    isPalm: () => isPalm,
  };
}
