import { createEmitter } from '@data/emitter';
import type { Unsubscribe } from '@domain/ports/subscription';
import type { TimeSource } from '@domain/ports/time';

export const DOUBLE_TAP_WINDOW_MS = 400;
/** How far, on each axis, the second touch of a double tap can land from the first. */
export const DOUBLE_TAP_SLOP = 40;

/** A position in the window. */
export interface Point {
  x: number;
  y: number;
}

/** Drops the second touch of a double tap if the first changed what lies under the finger. */
export interface TouchGuard {
  /** Starts the double-tap window of a touch that begins, or acts, at `point`. */
  recordTouch(point: Point): void;
  /** Blocks the area around the last touch for the rest of its double-tap window. */
  reportChange(): void;
  isBlocked(point: Point): boolean;
  /** The centre of the blocked area, if there is one. */
  getBlockedPoint(): Point | null;
  subscribe(listener: () => void): Unsubscribe;
}

export function createTouchGuard(time: TimeSource): TouchGuard {
  const changes = createEmitter<[]>();
  let lastTouch: { point: Point; cancelTimer: Unsubscribe } | null = null;
  let blockedPoint: Point | null = null;

  function setBlockedPoint(point: Point | null): void {
    if (point !== blockedPoint) {
      blockedPoint = point;
      changes.emit();
    }
  }

  function clearLastTouch(): void {
    lastTouch?.cancelTimer();
    lastTouch = null;
    setBlockedPoint(null);
  }

  return {
    recordTouch(point) {
      clearLastTouch();
      // A timer, not a deadline: after a slow render, the touches that queued up come before it.
      lastTouch = { point, cancelTimer: time.startTimer(clearLastTouch, DOUBLE_TAP_WINDOW_MS) };
    },
    reportChange: () => setBlockedPoint(lastTouch?.point ?? null),
    isBlocked: ({ x, y }) =>
      blockedPoint !== null &&
      Math.max(Math.abs(x - blockedPoint.x), Math.abs(y - blockedPoint.y)) <= DOUBLE_TAP_SLOP,
    getBlockedPoint: () => blockedPoint,
    subscribe: changes.subscribe,
  };
}
