import { buffers, channel } from 'redux-saga';
import { take, type SagaGenerator } from 'typed-redux-saga';

import type {
  AckMessage,
  ControllerMessage,
  ControllerTime,
  DisplayMessage,
} from '@domain/link/syncMessages';
import type { AppContext } from '@state/context';

import type { SealedConnection } from '../connection';
import { stateAcknowledged } from './controllerSlice';
import type { DisplayCopy } from './displayCopy';

const MAX_QUEUED_REPLIES = 16;
const ROUND_TRIP_SAMPLE_COUNT = 3;
const ACKNOWLEDGED_TYPES: ControllerMessage['type'][] = ['state', 'photo', 'replica'];

/** The controller's end of one authenticated connection. */
export class DisplayPeer {
  /** What the display holds. Null if it holds nothing, or until the copies have been compared. */
  copy: DisplayCopy | null = null;
  lastAck: AckMessage | null = null;
  /** Answers to `offerRequest` and `recordRequest`. */
  readonly replies = channel<DisplayMessage>(buffers.dropping(MAX_QUEUED_REPLIES));
  private sentCount = 0;
  private ackCount = 0;
  private unreportedJumpMs = 0;
  private readonly pingTimes: number[] = [];
  private roundTripsMs: number[];

  constructor(
    readonly context: AppContext,
    private readonly link: SealedConnection,
    handshakeRoundTripMs: number,
  ) {
    this.roundTripsMs = [handshakeRoundTripMs];
  }

  get roundTripMs(): number {
    return Math.min(...this.roundTripsMs);
  }

  send(message: ControllerMessage): void {
    this.link.send(message);
    this.sentCount += ACKNOWLEDGED_TYPES.includes(message.type) ? 1 : 0;
  }

  /** With one part in flight at a time, a point never queues behind more than that. */
  *sendAndWaitForAck(message: ControllerMessage): SagaGenerator<void> {
    this.send(message);
    const expectedAckCount = this.sentCount;
    while (this.ackCount < expectedAckCount) {
      yield* this.waitForAck();
    }
  }

  *waitForAck(): SagaGenerator<void> {
    yield* take(stateAcknowledged);
  }

  recordAck(ack: AckMessage): void {
    this.lastAck = ack;
    this.ackCount += 1;
  }

  sendPing(): void {
    this.pingTimes.push(this.context.services.time.getMonotonicTimeMs());
    this.send({ type: 'ping', ...this.takeTimeFields() });
  }

  recordPong(): void {
    const sentAt = this.pingTimes.shift();
    if (sentAt !== undefined) {
      const roundTripMs = this.context.services.time.getMonotonicTimeMs() - sentAt;
      this.roundTripsMs = [...this.roundTripsMs, roundTripMs].slice(-ROUND_TRIP_SAMPLE_COUNT);
    }
  }

  recordClockJump(deltaMs: number): void {
    this.unreportedJumpMs += deltaMs;
  }

  /** Reports each jump of the wall clock once. */
  takeTimeFields(): ControllerTime {
    const jumpMs = this.unreportedJumpMs || undefined;
    this.unreportedJumpMs = 0;
    return { now: this.context.clock.getNowMs(), jumpMs };
  }
}
