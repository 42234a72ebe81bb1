import { systemTime } from '@data/time/systemTime';
import type { Services } from '@domain/ports/services';

import { appLifecycle } from './appLifecycle';
import { deviceSystem } from './deviceSystem';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createKeyValueStores } from './keyValueStore';
import { logger } from './logger';
import { createNetworkMonitor } from './networkMonitor';
import { createPdfRenderer } from './pdfRenderer';
import { photoPicker } from './photoPicker';
import { quickCryptoProvider } from './quickCrypto';
import { shareSheet } from './shareSheet';
import { createSoundPlayer } from './soundPlayer';
import { createTcpClient } from './tcpClient';
import { startTcpServer } from './tcpServer';
import { createDiscovery } from './zeroconfDiscovery';

export function createNativeServices(): Services {
  return {
    ...createKeyValueStores(),
    files: fileSystem,
    sockets: { listen: startTcpServer, connect: createTcpClient().connect },
    discovery: createDiscovery(),
    network: createNetworkMonitor(),
    crypto: quickCryptoProvider,
    time: systemTime,
    lifecycle: appLifecycle,
    photoPicker,
    pdf: createPdfRenderer(),
    share: shareSheet,
    sound: createSoundPlayer(),
    haptics,
    keepAwake,
    system: deviceSystem,
    logger,
  };
}
