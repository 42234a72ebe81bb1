import type { CryptoProvider } from '@domain/ports/crypto';
import type { SocketAddress, TcpSocket } from '@domain/ports/sockets';
import { encodeUtf8 } from '@domain/text/bytes';

import { ByteQueue } from './byteQueue';
import { CLOSE_CODES } from './closeCodes';
import { encodeClosePayload, parseCloseCode } from './closePayload';
import { type Frame, OPCODES } from './frame';
import { readFrame } from './frameParser';
import { HttpHeadReader } from './httpHead';
import { MessageAssembler } from './messageAssembler';
import { ProtocolError } from './protocolError';
import { createClientRole, createServerRole, type Role } from './roles';
import { UpgradeError } from './upgradeError';

/** A text or a binary message. */
export type WebSocketMessage = string | Uint8Array;

export interface WebSocketListener {
  /** The upgrade completed. */
  onOpen(): void;
  onMessage(message: WebSocketMessage): void;
  /**
   * Called at most once, for a peer close, a TCP close, a failed upgrade or a protocol error.
   * Never called after a local `close` or `destroy`. No callback follows it.
   */
  onClose(): void;
}

export interface WebSocketOptions {
  socket: TcpSocket;
  crypto: CryptoProvider;
  /** The limit for a received message, summed over its fragments. */
  maxMessageBytes: number;
  /** The limit for all received frames, also pings and empty fragments. The default is none. */
  maxFrameCount?: number;
}

/** An RFC 6455 connection without extensions. It sets no timers: the caller owns timeouts. */
export interface WebSocketConnection {
  /** Attaches to the socket and, for a client, sends the upgrade request. */
  start(listener: WebSocketListener): void;
  /** Makes one socket write. No-op unless the connection is open. */
  send(message: WebSocketMessage): void;
  /** Applies from the next frame, even one in the TCP chunk that is being delivered. */
  setMaxMessageBytes(maxMessageBytes: number): void;
  setMaxFrameCount(maxFrameCount: number): void;
  /** Sends a close frame if open, then ends the socket. Buffered frames are not delivered. */
  close(code?: number): void;
  /** Destroys the socket without a close frame. */
  destroy(): void;
}

function createConnection(options: WebSocketOptions, role: Role): WebSocketConnection {
  const { socket } = options;
  const input = new ByteQueue();
  const headReader = new HttpHeadReader();
  const assembler = new MessageAssembler();
  let { maxMessageBytes, maxFrameCount = Infinity } = options;
  let frameCount = 0;
  let state: 'connecting' | 'open' | 'closed' = 'connecting';

  function endConnection(closeCode: number | null): void {
    if (state === 'closed') {
      return;
    }
    const wasOpen = state === 'open';
    state = 'closed';
    if (wasOpen) {
      role.writeFrame(OPCODES.close, encodeClosePayload(closeCode));
    }
    socket.end();
  }

  function processUpgrade(listener: WebSocketListener): void {
    const head = headReader.readHead(input);
    if (head === null) {
      return;
    }
    role.completeUpgrade(head);
    // The socket may report its close while the response is being written.
    if (state === 'connecting') {
      state = 'open';
      listener.onOpen();
    }
  }

  function handleFrame(frame: Frame, listener: WebSocketListener): void {
    switch (frame.opcode) {
      case OPCODES.ping:
        role.writeFrame(OPCODES.pong, frame.payload);
        break;
      case OPCODES.pong:
        break;
      case OPCODES.close:
        endConnection(parseCloseCode(frame.payload));
        listener.onClose();
        break;
      default: {
        const message = assembler.addFrame(frame);
        if (message !== null) {
          listener.onMessage(message);
        }
      }
    }
  }

  function processFrames(listener: WebSocketListener): void {
    while (state === 'open') {
      const frame = readFrame(input, {
        isMaskExpected: role.isMaskExpected,
        maxDataBytes: maxMessageBytes - assembler.bufferedByteCount,
      });
      if (frame === null) {
        return;
      }
      frameCount += 1;
      if (frameCount > maxFrameCount) {
        throw new ProtocolError(
          `Too many frames: maxFrameCount=${maxFrameCount}`,
          CLOSE_CODES.policyViolation,
        );
      }
      handleFrame(frame, listener);
    }
  }

  function handleSocketData(bytes: Uint8Array, listener: WebSocketListener): void {
    if (state === 'closed') {
      return;
    }
    input.append(bytes);
    try {
      if (state === 'connecting') {
        processUpgrade(listener);
      }
      processFrames(listener);
    } catch (error) {
      if (error instanceof UpgradeError) {
        state = 'closed';
        role.rejectUpgrade(error);
        socket.end();
      } else if (error instanceof ProtocolError) {
        endConnection(error.closeCode);
      } else {
        throw error;
      }
      listener.onClose();
    }
  }

  function handleSocketClose(listener: WebSocketListener): void {
    if (state !== 'closed') {
      state = 'closed';
      listener.onClose();
    }
  }

  return {
    start(listener) {
      role.startUpgrade();
      socket.setListener({
        onData: bytes => handleSocketData(bytes, listener),
        onClose: () => handleSocketClose(listener),
      });
    },
    send(message) {
      if (state !== 'open') {
        return;
      }
      if (typeof message === 'string') {
        role.writeFrame(OPCODES.text, encodeUtf8(message));
      } else {
        role.writeFrame(OPCODES.binary, message);
      }
    },
    setMaxMessageBytes(byteCount) {
      maxMessageBytes = byteCount;
    },
    setMaxFrameCount(count) {
      maxFrameCount = count;
    },
    close(code = CLOSE_CODES.normal) {
      endConnection(code);
    },
    destroy() {
      state = 'closed';
      socket.destroy();
    },
  };
}

export function createServerConnection(options: WebSocketOptions): WebSocketConnection {
  return createConnection(options, createServerRole(options.socket, options.crypto));
}

/** Requests the path "/" of `address`. */
export function createClientConnection(
  options: WebSocketOptions,
  address: SocketAddress,
): WebSocketConnection {
  return createConnection(options, createClientRole(options.socket, options.crypto, address));
}
