import { createEmitter } from '@data/emitter';

import { ServiceRegistry } from '../../dev/server/serviceRegistry';

const SYN_RETRANSMIT_MS = 1000;
const INITIAL_RETRANSMIT_MS = 200;
const MAX_RETRANSMIT_MS = 60_000;
const SEGMENT_BYTES = 1400;
const FIN = 'FIN';

/** One end of a TCP connection: ordered, delayed, and retransmitted with backoff while unreachable. */
class VirtualSocket {
  peer = null;
  private listener = null;
  private receivedSegments = [];
  private sendQueue = [];
  private busyUntil = 0;
  private isOpen = true;

  constructor(network, host, remoteHost) {
    Object.assign(this, { network, host, remoteHost, localHost: host.address });
    host.openSockets.add(this);
  }

  setListener(listener) {
    this.listener = listener;
    this.receivedSegments.splice(0).forEach(segment => this.receiveSegment(segment));
  }

  write(bytes) {
    if (this.isOpen) {
      this.network.traffic.emit(bytes, this);
      const segmentBytes = this.network.bytesPerSecond === Infinity ? bytes.length : SEGMENT_BYTES;
      for (let offset = 0; offset < bytes.length; offset += segmentBytes) {
        this.enqueueSegment(bytes.slice(offset, offset + segmentBytes));
      }
    }
  }

  end() {
    if (this.isOpen) {
      this.enqueueSegment(FIN);
      this.closeSilently();
    }
  }

  destroy() {
    this.end();
  }

  /** Neither end is told, as when iOS suspends an app. */
  closeSilently() {
    this.isOpen = false;
    this.host.openSockets.delete(this);
  }

  private enqueueSegment(segment) {
    const { time, latencyMs, bytesPerSecond } = this.network;
    this.busyUntil =
      Math.max(this.busyUntil, time.nowMs) + Math.ceil((1000 * segment.length) / bytesPerSecond);
    const arrivesAt = this.busyUntil + latencyMs;
    this.sendQueue.push({ segment, arrivesAt });
    if (this.sendQueue.length === 1) {
      time.startTimer(() => this.transmitQueue(), arrivesAt - time.nowMs);
    }
  }

  private transmitQueue(retransmitMs = INITIAL_RETRANSMIT_MS) {
    const { time } = this.network;
    if (!this.network.deliversPacket(this.localHost, this.remoteHost)) {
      if (retransmitMs < MAX_RETRANSMIT_MS) {
        time.startTimer(() => this.transmitQueue(retransmitMs * 2), retransmitMs);
      }
      return;
    }
    this.peer.receiveSegment(this.sendQueue[0].segment);
    this.sendQueue.shift();
    if (this.sendQueue.length > 0) {
      time.startTimer(() => this.transmitQueue(), this.sendQueue[0].arrivesAt - time.nowMs);
    }
  }

  private receiveSegment(segment) {
    if (!this.isOpen) {
      return;
    }
    if (!this.listener) {
      this.receivedSegments.push(segment);
    } else if (segment === FIN) {
      this.closeSilently();
      this.listener.onClose();
    } else {
      this.listener.onData(segment);
    }
  }
}

/** A machine on the network. It implements the Sockets port. */
class VirtualHost {
  isOnline = true;
  servers = new Map();
  openSockets = new Set();
  connectTimes = [];
  private isConnecting = false;

  constructor(network, address) {
    Object.assign(this, { network, address });
  }

  async listen(requestedPort, listener) {
    const port = requestedPort || this.network.nextEphemeralPort++;
    if (this.servers.has(port)) {
      throw new Error(`EADDRINUSE: port=${port}`);
    }
    this.servers.set(port, listener);
    return { port, close: () => this.servers.get(port) === listener && this.servers.delete(port) };
  }

  async connect(address, timeoutMs) {
    this.network.overlappingConnectCount += this.isConnecting ? 1 : 0;
    this.isConnecting = true;
    this.connectTimes.push(this.network.time.nowMs);
    try {
      return await this.sendSyn(address, timeoutMs);
    } finally {
      this.isConnecting = false;
    }
  }

  private async sendSyn({ host, port }, timeoutMs) {
    const { network } = this;
    const waitForDelay = delayMs =>
      new Promise(resolve => network.time.startTimer(resolve, delayMs));
    const deadline = network.time.nowMs + timeoutMs;
    async function waitWithinTimeout(delayMs) {
      await waitForDelay(Math.min(delayMs, deadline - network.time.nowMs));
      if (network.time.nowMs >= deadline) {
        throw new Error(`ETIMEDOUT: host=${host}`);
      }
    }
    while (!network.deliversPacket(this.address, host)) {
      await waitWithinTimeout(SYN_RETRANSMIT_MS);
    }
    await waitWithinTimeout(2 * network.latencyMs);
    const remote = network.findHost(host);
    const server = remote?.servers.get(port);
    if (!server) {
      throw new Error(`ECONNREFUSED: host=${host} port=${port}`);
    }
    const clientSocket = new VirtualSocket(network, this, host);
    const serverSocket = new VirtualSocket(network, remote, this.address);
    clientSocket.peer = serverSocket;
    serverSocket.peer = clientSocket;
    server.onSocket(serverSocket);
    return clientSocket;
  }
}

/** A local network on virtual time. No packet leaves the process. */
export class VirtualNetwork {
  latencyMs = 2;
  /** For each socket, in each direction. */
  bytesPerSecond = Infinity;
  losesPacket = () => false;
  blocksMulticast = false;
  nextEphemeralPort = 50_000;
  overlappingConnectCount = 0;
  registry = new ServiceRegistry();
  /** Emits every write, with its socket. */
  traffic = createEmitter();
  private hosts = [];
  private addressCount = 0;

  constructor(time) {
    this.time = time;
  }

  allocateAddress() {
    this.addressCount += 1;
    return `192.0.2.${this.addressCount}`;
  }

  addHost() {
    const host = new VirtualHost(this, this.allocateAddress());
    this.hosts.push(host);
    return host;
  }

  findHost(address) {
    return this.hosts.find(host => host.address === address);
  }

  deliversPacket(fromAddress, toAddress) {
    const isReachable = this.findHost(fromAddress)?.isOnline && this.findHost(toAddress)?.isOnline;
    return Boolean(isReachable) && !this.losesPacket();
  }
}
