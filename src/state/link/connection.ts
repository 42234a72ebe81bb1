import { buffers, END, eventChannel, type EventChannel } from 'redux-saga';
import { takeMaybe, type SagaGenerator } from 'typed-redux-saga';
import type { z } from 'zod';

import type { SealedChannel } from '@data/link/sealedChannel';
import type { PlainMessage, SealedHandshakeMessage } from '@domain/link/handshakeMessages';
import type { ControllerMessage, DisplayMessage } from '@domain/link/syncMessages';
import type { ConnectionId, LinkFrame } from '@domain/ports/linkTransport';
import { parseJson } from '@domain/text/json';

import type { AppContext } from '../context';

const CONNECTED = Symbol('connected');

/** Frames are normally taken as they arrive. Only a peer that floods a handshake fills this. */
const MAX_QUEUED_FRAMES = 16;

/** One transport connection, as a sequence of frames that a saga can wait for. */
export class Connection {
  isClosed = false;
  private readonly events: EventChannel<LinkFrame | typeof CONNECTED>;

  constructor(
    private readonly context: AppContext,
    readonly id: ConnectionId,
  ) {
    const { transport } = context;
    this.events = eventChannel(emit => {
      const subscriptions = [
        transport.onMessage((frame, connectionId) => connectionId === id && emit(frame)),
        transport.onStatus(status => {
          if (status.type === 'connected' && status.connectionId === id) {
            emit(CONNECTED);
          } else if (status.type === 'closed' && status.connectionId === id) {
            this.isClosed = true;
            emit(END);
          }
        }),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    }, buffers.dropping(MAX_QUEUED_FRAMES));
  }

  /** For an outgoing connection. Returns false if it closed instead. */
  *waitUntilConnected(): SagaGenerator<boolean> {
    return (yield* takeMaybe(this.events)) === CONNECTED;
  }

  /** Returns null once the connection is closed. */
  *receiveFrame(): SagaGenerator<LinkFrame | null> {
    const event: unknown = yield* takeMaybe(this.events);
    return this.isClosed ? null : (event as LinkFrame);
  }

  sendFrame(frame: LinkFrame): void {
    this.context.transport.send(frame, this.id);
  }

  /** Returns the exact text that was sent, which the key derivation covers. */
  sendPlain(message: PlainMessage): string {
    const text = JSON.stringify(message);
    this.sendFrame(text);
    return text;
  }

  markAuthenticated(): void {
    this.context.transport.markAuthenticated(this.id);
  }

  close(): void {
    this.context.transport.close(this.id);
  }
}

/** A connection whose keys have been agreed. */
export class SealedConnection {
  constructor(
    private readonly connection: Connection,
    private readonly channel: SealedChannel,
  ) {}

  send(message: SealedHandshakeMessage | ControllerMessage | DisplayMessage): void {
    this.connection.sendFrame(this.channel.sealText(JSON.stringify(message)));
  }

  /** Returns null unless `frame` opens and matches `schema`. */
  decodeFrame<Message>(frame: LinkFrame | null, schema: z.ZodType<Message>): Message | null {
    const text = frame === null || typeof frame === 'string' ? null : this.channel.openFrame(frame);
    return text === null ? null : parseJson(text, schema);
  }

  /** Returns null on a close, a timeout or an invalid frame. The caller must then close. */
  *receive<Message>(schema: z.ZodType<Message>): SagaGenerator<Message | null> {
    return this.decodeFrame(yield* this.connection.receiveFrame(), schema);
  }

  close(): void {
    this.connection.close();
  }
}
