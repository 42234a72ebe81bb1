import { DEFAULT_PORT, PROTOCOL_VERSION, REDIAL_INTERVAL_MS } from '@domain/link/protocol';
import type { Advertisement } from '@domain/ports/discovery';
import type { Services } from '@domain/ports/services';
import type { ServerListener, TcpServer } from '@domain/ports/sockets';
import type { Unsubscribe } from '@domain/ports/subscription';

import { createTaskQueue } from '../taskQueue';

/** A display's TCP server and its advertisement. */
export class DisplayListener {
  private server: TcpServer | null = null;
  private previousPort = DEFAULT_PORT;
  private stopAdvertising: Unsubscribe | null = null;
  /** Keeps a stop from overtaking the start before it, which would leak the server. */
  private readonly runInOrder = createTaskQueue();

  constructor(
    private readonly services: Pick<Services, 'sockets' | 'discovery' | 'time'>,
    private readonly serverListener: ServerListener,
  ) {}

  start(name: string, displayId: string): Promise<number> {
    return this.runInOrder(async () => {
      this.server = await this.openServer();
      const { port } = this.server;
      this.previousPort = port;
      const txt = { v: String(PROTOCOL_VERSION), id: displayId };
      this.stopAdvertising = this.startAdvertising({ name, port, txt });
      return port;
    });
  }

  stop(): void {
    this.runInOrder(async () => {
      this.stopAdvertising?.();
      this.server?.close();
      this.stopAdvertising = null;
      this.server = null;
    });
  }

  /** Prefers the port that the controller dialled last, and takes any if that one is busy. */
  private openServer(): Promise<TcpServer> {
    const { sockets } = this.services;
    return sockets
      .listen(this.previousPort, this.serverListener)
      .catch(() => sockets.listen(0, this.serverListener));
  }

  /** Retries in the background: a typed address works without an advertisement. */
  private startAdvertising(advertisement: Advertisement): Unsubscribe {
    const { discovery, time } = this.services;
    let isStopped = false;
    let release: Unsubscribe | null = null;

    async function publishAdvertisement(): Promise<void> {
      release = await discovery
        .advertise(advertisement)
        .catch(() => time.startTimer(publishAdvertisement, REDIAL_INTERVAL_MS));
      if (isStopped) {
        release();
      }
    }

    publishAdvertisement();
    return () => {
      isStopped = true;
      release?.();
    };
  }
}
