import { KEY_EXCHANGE_INTERVAL_MS } from '@domain/link/protocol';
import type { TimeSource } from '@domain/ports/time';

/** Limits the rate of key exchanges, so that a flood cannot stall the display. */
export class KeyExchangeLimiter {
  private nextSlotAt = -Infinity;

  constructor(private readonly time: TimeSource) {}

  /** Takes the current slot and returns 0, or returns the time until the next one. */
  requestSlot(): number {
    const nowMs = this.time.getMonotonicTimeMs();
    if (nowMs < this.nextSlotAt) {
      return this.nextSlotAt - nowMs;
    }
    this.nextSlotAt = nowMs + KEY_EXCHANGE_INTERVAL_MS;
    return 0;
  }
}
