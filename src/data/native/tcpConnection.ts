import type TcpSockets from 'react-native-tcp-socket';

import { systemTime } from '@data/time/systemTime';
import type { SocketListener, TcpSocket } from '@domain/ports/sockets';
import type { Unsubscribe } from '@domain/ports/subscription';

/** A write to an unresponsive peer may never complete. */
const FLUSH_TIMEOUT_MS = 1000;

type SocketEvent = (listener: SocketListener) => void;

/**
 * Tracks the closed state itself. The library still accepts a write after the peer closes,
 * and on Android that write throws in Java and terminates the app.
 */
export function wrapSocket(socket: TcpSockets.Socket): TcpSocket {
  const queuedEvents: SocketEvent[] = [];
  let currentListener: SocketListener | null = null;
  let isClosedLocally = false;
  let isDisconnected = false;
  let pendingWriteCount = 0;
  let cancelFlushTimer: Unsubscribe | null = null;

  function dispatchEvent(event: SocketEvent): void {
    if (isClosedLocally) {
      return;
    }
    if (currentListener) {
      event(currentListener);
    } else {
      queuedEvents.push(event);
    }
  }

  function releaseSocket(): void {
    cancelFlushTimer?.();
    if (!isDisconnected) {
      socket.destroy();
    }
  }

  function handleDisconnect(): void {
    if (!isDisconnected) {
      isDisconnected = true;
      dispatchEvent(listener => listener.onClose());
    }
  }

  function handleWriteComplete(): void {
    pendingWriteCount -= 1;
    if (isClosedLocally && pendingWriteCount === 0) {
      releaseSocket();
    }
  }

  socket.on('data', chunk => {
    // Chunks are strings only after setEncoding.
    const bytes = new Uint8Array(chunk as Uint8Array);
    dispatchEvent(listener => listener.onData(bytes));
  });
  socket.on('end', () => {
    // The library does not release a socket whose `end` event precedes its `connect` event.
    releaseSocket();
    handleDisconnect();
  });
  socket.on('error', handleDisconnect);
  socket.on('close', handleDisconnect);

  return {
    get remoteHost(): string {
      return socket.remoteAddress ?? '';
    },
    setListener(listener) {
      currentListener = listener;
      queuedEvents.splice(0).forEach(dispatchEvent);
    },
    write(bytes) {
      if (!isClosedLocally && !isDisconnected) {
        pendingWriteCount += 1;
        socket.write(bytes, undefined, handleWriteComplete);
      }
    },
    // The library's own end() discards queued writes on Android.
    end() {
      if (isClosedLocally) {
        return;
      }
      isClosedLocally = true;
      if (pendingWriteCount === 0) {
        releaseSocket();
      } else {
        cancelFlushTimer = systemTime.startTimer(releaseSocket, FLUSH_TIMEOUT_MS);
      }
    },
    destroy() {
      isClosedLocally = true;
      releaseSocket();
    },
  };
}
