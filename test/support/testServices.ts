import nodeCrypto from 'node:crypto';

import { createCryptoProvider } from '@data/crypto/cryptoProvider';
import { createEmitter } from '@data/emitter';
import { systemTime } from '@data/time/systemTime';

import { createNodeSockets } from '../../dev/node/nodeSockets';
import { fixFirstPasscode } from '../../dev/standIns/fixedPasscode';
import { createKeyValueFileSystem } from '../../dev/standIns/keyValueFileSystem';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { createSimulatedLifecycle } from '../../dev/standIns/simulatedLifecycle';

export const PASSCODE = '482913';
export const WRONG_PASSCODE = '482914';

export const testCrypto = createCryptoProvider(nodeCrypto);

/** Services in memory, on real time and loopback, with no discovery. `outputs` records effects. */
export function createTestServices(overrides = {}, deviceName = 'Test phone') {
  const outputs = { sounds: [], haptics: [], sharedPaths: [], logEntries: [], isKeptAwake: false };
  const files = createKeyValueFileSystem(createMemoryKeyValueStore(), createMemoryKeyValueStore());
  return {
    outputs,
    keyValueStore: createMemoryKeyValueStore(),
    deviceOnlyStore: createMemoryKeyValueStore(),
    files,
    sockets: createNodeSockets(),
    discovery: {
      advertise: async () => () => {},
      browse: () => () => {},
      checkAccess: async () => 'granted',
    },
    network: createEmitter(),
    crypto: fixFirstPasscode(testCrypto, PASSCODE),
    time: systemTime,
    lifecycle: createSimulatedLifecycle(),
    photoPicker: { pickPhoto: async () => ({ status: 'cancelled' }) },
    pdf: {
      async renderPdf(html) {
        await files.writeFile('/cache/rendered.pdf', html, 'utf8');
        return '/cache/rendered.pdf';
      },
    },
    share: { shareFile: async path => outputs.sharedPaths.push(path) },
    sound: { playSound: name => outputs.sounds.push(name) },
    haptics: { playPattern: pattern => outputs.haptics.push(pattern) },
    keepAwake: { setEnabled: isEnabled => (outputs.isKeptAwake = isEnabled) },
    system: {
      getAppVersion: () => '1.2.3',
      getLanguageTags: () => ['en-GB'],
      getDecimalSeparator: () => '.',
      getDefaultDeviceName: () => deviceName,
      openSettings: async () => {},
    },
    logger: { writeEntry: entry => outputs.logEntries.push(entry) },
    ...overrides,
  };
}

/** Returns base64 of random bytes behind a JPEG signature. */
export function createPhotoBase64(byteCount = 2000) {
  const signature = Buffer.from([0xff, 0xd8, 0xff]);
  return Buffer.concat([signature, nodeCrypto.randomBytes(byteCount - signature.length)]).toString(
    'base64',
  );
}
