import type { Logger } from '@domain/ports/logger';

import { logError } from '../logError';

/** Performs one write, and throws if it fails. */
export type QueuedWrite = () => void;

/**
 * Performs writes in call order. A failed write holds back all later ones until `flush` succeeds.
 * Writes are never merged or reordered, so the disk always holds a state that the app was in.
 */
export class WriteQueue {
  private readonly writes = new Set<QueuedWrite>();
  private hasFailed = false;

  constructor(
    private readonly logger: Logger,
    private readonly onFailingChange: () => void,
  ) {}

  get isFailing(): boolean {
    return this.hasFailed;
  }

  enqueue(write: QueuedWrite): void {
    this.writes.add(write);
    this.flush();
  }

  cancel(write: QueuedWrite): void {
    this.writes.delete(write);
  }

  flush(): void {
    const wasFailing = this.hasFailed;
    try {
      for (const write of this.writes) {
        write();
        this.writes.delete(write);
      }
    } catch (error) {
      if (!wasFailing) {
        logError(this.logger, 'writeStore', error);
      }
    }
    this.hasFailed = this.writes.size > 0;
    if (this.hasFailed !== wasFailing) {
      this.onFailingChange();
    }
  }
}
