import { SAMPLE_START_MS } from '../../dev/matchPlayer';
import { HeadlessApp } from './headlessApp';
import { createTestServices } from './testServices';
import { VirtualNetwork } from './virtualNetwork';
import { VirtualTime } from './virtualTime';

/** A device's clocks. While it is suspended no timer fires, and its monotonic clock stands still. */
class DeviceTime {
  wallOffsetMs = SAMPLE_START_MS;
  pendingTimers = new Set();
  private suspendedAt = null;
  private sleptMs = 0;
  private overdueTimers = [];

  constructor(time) {
    this.time = time;
  }

  getWallTimeMs = () => this.time.nowMs + this.wallOffsetMs;
  getMonotonicTimeMs = () => (this.suspendedAt ?? this.time.nowMs) - this.sleptMs;

  startTimer = (callback, delayMs) => {
    const fireTimer = () => this.pendingTimers.delete(fireTimer) && callback();
    const cancelTimer = this.time.startTimer(
      () => (this.suspendedAt !== null ? this.overdueTimers.push(fireTimer) : fireTimer()),
      delayMs,
    );
    this.pendingTimers.add(fireTimer);
    return () => {
      this.pendingTimers.delete(fireTimer);
      cancelTimer();
    };
  };

  setSuspended(isSuspended) {
    this.sleptMs = this.time.nowMs - this.getMonotonicTimeMs();
    this.suspendedAt = isSuspended ? this.time.nowMs : null;
    this.overdueTimers.splice(0).forEach(fireTimer => fireTimer());
  }
}

function createVirtualDiscovery(network, host) {
  const discovery = {
    isDenied: false,
    browseCount: 0,
    checkAccess: async () => (discovery.isDenied ? 'denied' : 'granted'),
    async advertise(advertisement) {
      if (discovery.isDenied) {
        throw new Error('Local network access is denied');
      }
      return network.registry.addService(advertisement, host.address);
    },
    browse(listener) {
      discovery.browseCount += 1;
      const unsubscribe = network.registry.subscribe(services => {
        if (discovery.isDenied) {
          listener.onError('denied');
        } else if (host.isOnline && !network.blocksMulticast) {
          listener.onServices(services);
        }
      });
      return () => {
        discovery.browseCount -= 1;
        unsubscribe();
      };
    },
  };
  return discovery;
}

class SimulatedDevice extends HeadlessApp {
  constructor(network, name, serviceOverrides) {
    const host = network.addHost();
    const discovery = createVirtualDiscovery(network, host);
    super(
      createTestServices(
        { sockets: host, discovery, time: new DeviceTime(network.time), ...serviceOverrides },
        name,
      ),
    );
    this.host = host;
    this.network = network;
  }

  get address() {
    return { host: this.host.address, port: this.state.display.port };
  }

  shiftWallClock(deltaMs) {
    this.services.time.wallOffsetMs += deltaMs;
  }

  /** Stops the app, runs `whileStopped`, and starts it again after `downtimeMs`. */
  async restartAfter(downtimeMs, whileStopped = () => {}) {
    this.stop();
    await this.network.time.advance(downtimeMs);
    await whileStopped();
    this.start();
  }

  /** A flat battery: no socket is closed. */
  powerOff() {
    this.host.openSockets.forEach(socket => socket.closeSilently());
    this.host.isOnline = false;
    this.stop();
  }

  powerOn() {
    this.host.isOnline = true;
    this.start();
  }

  /** Suspends the app. Its sockets and its listener die without an event. */
  enterBackground() {
    this.services.lifecycle.emit('inactive');
    this.services.lifecycle.emit('background');
    this.services.time.setSuspended(true);
    this.host.openSockets.forEach(socket => socket.closeSilently());
    this.host.servers.clear();
  }

  enterForeground() {
    this.services.lifecycle.emit('active');
    this.services.time.setSuspended(false);
  }
}

/** Devices that run the shipped state and link code on a virtual network and virtual time. */
export class Simulation {
  time = new VirtualTime();
  network = new VirtualNetwork(this.time);

  advance = durationMs => this.time.advance(durationMs);

  addDevice(name = 'Test phone', serviceOverrides = {}) {
    return new SimulatedDevice(this.network, name, serviceOverrides);
  }

  async addDisplay(name = 'Gym tablet') {
    const display = this.addDevice(name);
    display.openScreen('Display');
    await this.advance(0);
    return display;
  }

  addController(sport = 'basketball', name = 'Referee phone') {
    const controller = this.addDevice(name);
    controller.startMatch(sport);
    controller.openScreen('Controller');
    return controller;
  }

  /** Enters a passcode, by default the right one, and returns the attempt's result. */
  async enterPasscode(controller, display, passcode = display.passcode) {
    controller.requestPairing(display.address, passcode);
    await this.advance(500);
    return controller.state.controller.attempt;
  }
}

export async function createUnpairedDevices(sport = 'basketball') {
  const simulation = new Simulation();
  const display = await simulation.addDisplay();
  const controller = simulation.addController(sport);
  const getStatuses = () => [controller.controllerLink.status, display.displayLink.status];
  const { advance, network } = simulation;
  return { simulation, network, advance, display, controller, getStatuses };
}

export async function createPairedDevices(sport = 'basketball') {
  const devices = await createUnpairedDevices(sport);
  await devices.simulation.enterPasscode(devices.controller, devices.display);
  return devices;
}

export const BOTH_CONNECTED = ['connected', 'connected'];
