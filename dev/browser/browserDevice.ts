import { openStorage } from '@data/storage/storage';
import { systemTime } from '@data/time/systemTime';
import type { HapticPattern, SoundName } from '@domain/ports/device';
import type { Services } from '@domain/ports/services';

import hornUrl from '../../assets/sounds/horn.wav';
import scoreUrl from '../../assets/sounds/score.wav';
import { version } from '../../package.json';
import { storeSampleMatches } from '../sampleMatches';
import { fixFirstPasscode } from '../standIns/fixedPasscode';
import { createKeyValueFileSystem } from '../standIns/keyValueFileSystem';
import { createMemoryKeyValueStore } from '../standIns/memoryKeyValueStore';
import { createSimulatedLifecycle } from '../standIns/simulatedLifecycle';
import { browserCrypto } from './browserCrypto';
import {
  createDownloadShareSheet,
  createFileInputPicker,
  createServerPdfRenderer,
} from './browserMedia';
import { createLocalFileStore, createLocalKeyValueStore } from './localKeyValueStore';
import { RelayClient } from './relayClient';
import { createRelayDiscovery, createRelayNetworkMonitor } from './relayDiscovery';
import { createRelaySockets } from './relaySockets';
import { suppressGestureClicks } from './gestureClicks';

const SAMPLE_MATCH_COUNT = 12;

interface DeviceOptions {
  deviceName: string;
  networkName: string;
  firstPasscode: string | null;
}

/** `window.preview`: changes the simulated device and shows what the app asked of it. */
export interface PreviewControls {
  setWifi(isOn: boolean): void;
  setPermissionsDenied(isDenied: boolean): void;
  setStorageFull(isFull: boolean): void;
  loadSampleMatches(count?: number): void;
  wipe(): void;
  restart(): void;
  outputs: { sounds: SoundName[]; haptics: HapticPattern[]; isKeptAwake: boolean };
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

export function createBrowserDevice(options: DeviceOptions): {
  services: Services;
  controls: PreviewControls;
} {
  const flags = { isDenied: false, isFull: false };
  const outputs: PreviewControls['outputs'] = { sounds: [], haptics: [], isKeptAwake: false };
  const relay = new RelayClient(options.networkName);
  const lifecycle = createSimulatedLifecycle();
  const prefix = `scorelark/${encodeURIComponent(options.deviceName)}`;
  const keyValueStore = createLocalKeyValueStore(`${prefix}/store/`, () => flags.isFull);
  const deviceOnlyStore = createLocalKeyValueStore(`${prefix}/deviceOnly/`, () => flags.isFull);
  const documents = createLocalFileStore(`${prefix}/files`, () => flags.isFull);
  const files = createKeyValueFileSystem(documents, createMemoryKeyValueStore());
  const players = { score: new Audio(scoreUrl), horn: new Audio(hornUrl) };
  suppressGestureClicks();

  const services: Services = {
    keyValueStore,
    deviceOnlyStore,
    files,
    sockets: createRelaySockets(relay),
    discovery: createRelayDiscovery(relay, () => flags.isDenied),
    network: createRelayNetworkMonitor(relay),
    crypto: fixFirstPasscode(browserCrypto, options.firstPasscode),
    time: systemTime,
    lifecycle,
    photoPicker: createFileInputPicker(() => flags.isDenied),
    pdf: createServerPdfRenderer(files),
    share: createDownloadShareSheet(files),
    sound: {
      playSound(name) {
        outputs.sounds.push(name);
        players[name].currentTime = 0;
        // Browsers refuse to play sound on a page that has not been touched.
        players[name].play().catch(() => {});
      },
    },
    haptics: { playPattern: pattern => outputs.haptics.push(pattern) },
    keepAwake: { setEnabled: isEnabled => (outputs.isKeptAwake = isEnabled) },
    system: {
      getAppVersion: () => version,
      getLanguageTags: () => [...navigator.languages],
      getDecimalSeparator: () => (1.5).toLocaleString(navigator.language).charAt(1),
      getDefaultDeviceName: () => options.deviceName,
      // Stands in for a user who grants the permission and comes back.
      openSettings: async () => controls.setPermissionsDenied(false),
    },
    logger: { writeEntry: entry => console.warn(entry) },
  };

  const controls: PreviewControls = {
    outputs,
    setWifi: isOn => relay.setWifi(isOn),
    setPermissionsDenied(isDenied) {
      flags.isDenied = isDenied;
      lifecycle.emit('background');
      lifecycle.emit('active');
    },
    setStorageFull: isFull => (flags.isFull = isFull),
    loadSampleMatches(count = SAMPLE_MATCH_COUNT) {
      storeSampleMatches(openStorage(services).matches, count, Date.now());
      controls.restart();
    },
    wipe() {
      keyValueStore.clearAll();
      deviceOnlyStore.clearAll();
      documents.clearAll();
      controls.restart();
    },
    restart: () => window.location.reload(),
  };

  return { services, controls };
}
