import { setImmediate as flushMicrotasks } from 'node:timers/promises';

/** A timer queue that tests advance by hand. */
export class VirtualTime {
  nowMs = 0;
  /** Sorted by due time, then by creation. */
  private timers = [];

  startTimer(callback, delayMs) {
    const timer = { dueAt: this.nowMs + Math.max(0, delayMs), callback };
    const index = this.timers.findLastIndex(other => other.dueAt <= timer.dueAt);
    this.timers.splice(index + 1, 0, timer);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  }

  async advance(durationMs) {
    const endMs = this.nowMs + durationMs;
    await flushMicrotasks();
    while (this.timers[0]?.dueAt <= endMs) {
      const timer = this.timers.shift();
      this.nowMs = timer.dueAt;
      timer.callback();
      await flushMicrotasks();
    }
    this.nowMs = endMs;
  }
}
