import { pickItem } from '../../../dev/seededRandom';

const THROWING_METHODS = [
  ['crypto', 'encrypt'],
  ['crypto', 'decrypt'],
  ['crypto', 'computeHash'],
  ['crypto', 'generateRandomBytes'],
  ['sockets', 'connect'],
  ['discovery', 'browse'],
  ['haptics', 'playPattern'],
  ['sound', 'playSound'],
];

export async function enterDeepSleep({ advance, randomInt }, device) {
  device.enterBackground();
  await advance(randomInt(40_000));
  device.enterForeground();
}

/** Faults that cost no data. Each takes the schedule and a randomly chosen device. */
export const TRANSIENT_FAULTS = [
  function toggleConnectivity(_schedule, device) {
    device.host.isOnline = !device.host.isOnline;
  },
  function changeLatency({ network, randomInt }) {
    network.latencyMs = pickItem(randomInt, [1, 20, 300, 1800]);
  },
  function changeBandwidth({ network, randomInt }) {
    network.bytesPerSecond = pickItem(randomInt, [2000, 7000, Infinity]);
  },
  function changePacketLoss({ network, randomInt }) {
    const lossPercent = pickItem(randomInt, [0, 5, 30]);
    network.losesPacket = () => randomInt(100) < lossPercent;
  },
  function throwOnceFromPort({ randomInt, portRepairs }, { services }) {
    const [portName, methodName] = pickItem(randomInt, THROWING_METHODS);
    const port = services[portName];
    const method = port[methodName];
    port[methodName] = () => {
      port[methodName] = method;
      throw new Error(`Injected failure: method=${methodName}`);
    };
    portRepairs.unshift(() => (port[methodName] = method));
  },
  function restartApp({ randomInt }, device) {
    return device.restartAfter(randomInt(8000));
  },
  function restartOnNewAddress({ network, randomInt }, device) {
    return device.restartAfter(
      randomInt(8000),
      () => (device.host.address = network.allocateAddress()),
    );
  },
  enterDeepSleep,
  function changeWallClock({ advance, randomInt }, device) {
    device.shiftWallClock(pickItem(randomInt, [-3_600_000, -2000, 700, 90_000]));
    // The app checks once a second. A change that it is killed before noticing moves the clock.
    return advance(1000);
  },
];
