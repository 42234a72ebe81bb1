import { PartAssembler } from '@data/link/parts';
import type { PhotoAssembler } from '@data/link/photoAssembler';
import {
  addOffsetSample,
  estimateOffsetMs,
  shiftOffsetSamples,
  type OffsetSamples,
} from '@domain/link/clockOffset';
import { MAX_RECORD_BYTES } from '@domain/link/protocol';
import type { ControllerTime } from '@domain/link/syncMessages';
import type { AppContext } from '@state/context';

import type { SealedConnection } from '../connection';

/** The display's end of one authenticated connection. */
export class ControllerPeer {
  /** Whether this controller holds all that the board does. Null until its first `state`. */
  holdsBoard: boolean | null = null;
  readonly replicaAssembler = new PartAssembler(MAX_RECORD_BYTES);
  private offsetSamples: OffsetSamples = [];

  constructor(
    readonly context: AppContext,
    readonly link: SealedConnection,
    readonly version: number,
    readonly photoAssembler: PhotoAssembler,
  ) {}

  /** The display's wall clock minus this controller's. It needs at least one sample. */
  get clockOffsetMs(): number {
    return estimateOffsetMs(this.offsetSamples);
  }

  sampleClock(time: ControllerTime): void {
    this.offsetSamples = addOffsetSample(this.offsetSamples, time, this.context.clock.getNowMs());
  }

  recordClockJump(deltaMs: number): void {
    this.offsetSamples = shiftOffsetSamples(this.offsetSamples, deltaMs);
  }
}
