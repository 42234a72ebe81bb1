import { act, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { SAMPLE_START_MS } from '../../dev/matchPlayer';
import { resetDeviceModules } from '../nativeFakes/deviceModules';
import '../nativeFakes/fileManager';
import { mmkvState } from '../nativeFakes/mmkv';
import { setNetwork } from '../nativeFakes/netInfo';
import {
  captureDeviceLog,
  installAppState,
  setAndroidApiLevel,
  setAppState,
  setPlatform,
} from '../nativeFakes/reactNative';
import { resetSoundState } from '../nativeFakes/sound';
import { resetTcpState, tcpState } from '../nativeFakes/tcpSockets';
import { resetZeroconfState, zeroconfState } from '../nativeFakes/zeroconf';
import { HeadlessApp } from '../support/headlessApp';
import { Simulation } from '../support/simulation';

// The libraries read their native modules at import, so these must follow the fakes.
import { createNativeServices } from '@data/native/nativeServices';
import { App } from '@ui/app/App';

jest.mock('react-native-nitro-modules', () => require('../nativeFakes/nitroModules'));
jest.mock('react-native-quick-base64', () => ({}));

export const PLATFORMS = ['ios', 'android'];

const ANDROID_13_API_LEVEL = 33;
const TIME_STEP_MS = 25;

const pendingFileOperations = new Set();

// The file fake uses the real disk. Virtual time waits for it, so that no test depends on its speed.
Object.entries(NativeModules.RNFSManager)
  .filter(([, member]) => typeof member === 'function')
  .forEach(([name, method]) => {
    NativeModules.RNFSManager[name] = (...args) => {
      const operation = Promise.resolve(method(...args));
      pendingFileOperations.add(operation);
      return operation.finally(() => pendingFileOperations.delete(operation));
    };
  });

let logEntries;

beforeEach(() => {
  jest.useFakeTimers({
    now: SAMPLE_START_MS,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.clearAllMocks();
  // MMKV replaces itself with an in-memory mock when it sees this variable.
  delete process.env.JEST_WORKER_ID;
  logEntries = captureDeviceLog();
  installAppState();
  resetDeviceModules();
  resetSoundState();
  resetTcpState();
  resetZeroconfState();
});

afterEach(() => {
  expect(tcpState.crashes).toEqual([]);
  // The app logs and survives a programming error, which must still fail the test.
  expect(logEntries.filter(entry => /TypeError|ReferenceError/.test(entry))).toEqual([]);
});

/**
 * The app as index.js starts it, over the fake native modules. It runs on Jest's timers. Its
 * network and its peers belong to `simulation`, whose time goes on while this phone sleeps.
 */
export class Phone {
  simulation = new Simulation();
  host = this.simulation.network.addHost();
  logEntries = logEntries;

  constructor(platform = 'android') {
    if (platform === 'android') {
      setAndroidApiLevel(ANDROID_13_API_LEVEL);
    } else {
      setPlatform(platform);
    }
    tcpState.network = this.host;
    zeroconfState.host = this.host;
    zeroconfState.registry = this.simulation.network.registry;
    this.setWifi(true);
  }

  /** Stores the result of an earlier run of the app, which `driveApp` drives without screens. */
  seedStorage(driveApp) {
    const app = new HeadlessApp(createNativeServices());
    driveApp(app);
    app.stop();
  }

  async launch() {
    render(<App services={createNativeServices()} />);
    await this.advance(100);
  }

  /** Ends the process. Nothing that the app does while it unmounts reaches the disk or a peer. */
  kill() {
    const { isDiskFull } = mmkvState;
    mmkvState.isDiskFull = true;
    this.closeSocketsSilently();
    screen.unmount();
    jest.clearAllTimers();
    zeroconfState.publicationsByName.forEach(publication => publication.withdraw());
    mmkvState.isDiskFull = isDiskFull;
  }

  async advance(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
      await act(async () => {
        jest.advanceTimersByTime(TIME_STEP_MS);
        await this.simulation.advance(TIME_STEP_MS);
        while (pendingFileOperations.size > 0) {
          await Promise.allSettled(pendingFileOperations);
          await this.simulation.advance(0);
        }
      });
    }
  }

  enterBackground() {
    return act(async () => setAppState('background'));
  }

  async enterForeground() {
    await act(async () => setAppState('active'));
    await this.advance(TIME_STEP_MS);
  }

  /** Deep sleep: timers and the monotonic clock stop, and sockets close without an event. */
  async sleep(durationMs) {
    this.closeSocketsSilently();
    await act(() => this.simulation.advance(durationMs));
    jest.setSystemTime(Date.now() + durationMs);
  }

  async lockFor(durationMs) {
    await this.enterBackground();
    await this.sleep(durationMs);
    await this.enterForeground();
  }

  setWifi(isOn) {
    this.host.isOnline = isOn;
    tcpState.hasWifiInterface = isOn;
    setNetwork(
      isOn ? { defaultType: 'wifi', wifiAddress: this.host.address } : { defaultType: 'none' },
    );
  }

  private closeSocketsSilently() {
    this.host.openSockets.forEach(socket => socket.closeSilently());
    this.host.servers.clear();
  }
}
