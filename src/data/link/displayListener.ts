import { DEFAULT_PORT } from '@domain/link/protocol';
import type { Services } from '@domain/ports/services';
import type { ServerListener, TcpServer } from '@domain/ports/sockets';

import { logError } from '../logError';
import { createTaskQueue } from '../taskQueue';

/** A display's TCP server. */
export class DisplayListener {
  private server: TcpServer | null = null;
  private previousPort = DEFAULT_PORT;
  /** Keeps a stop from overtaking the start before it, which would leak the server. */
  private readonly runInOrder = createTaskQueue();

  constructor(
    private readonly services: Pick<Services, 'sockets' | 'logger'>,
    private readonly serverListener: ServerListener,
  ) {}

  start(): Promise<number> {
    return this.runInOrder(async () => {
      this.server = await this.openServer();
      this.previousPort = this.server.port;
      return this.server.port;
    });
  }

  stop(): void {
    this.runInOrder(async () => {
      this.server?.close();
      this.server = null;
    }).catch(error => logError(this.services.logger, 'closeServer', error));
  }

  /** Prefers the port that the controller dialled last, and takes any if that one is busy. */
  private async openServer(): Promise<TcpServer> {
    const { sockets, logger } = this.services;
    try {
      return await sockets.listen(this.previousPort, this.serverListener);
    } catch (error) {
      logError(logger, `listen port=${this.previousPort}`, error);
      return sockets.listen(0, this.serverListener);
    }
  }
}
