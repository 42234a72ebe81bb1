import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

// Documentation addresses, which exist only on the veth pair between the two namespaces.
export const HOSTS = { display: '192.0.2.1', controller: '192.0.2.2' };
const ROLES = Object.keys(HOSTS);

const DROP_RULES =
  'table inet outage { chain input { type filter hook input priority 0; policy drop; }; }';

function runIp(command) {
  execFileSync('ip', command.split(' '));
}

/** A peer process. `report` is the last state that it sent. */
class Peer {
  report = {};

  constructor(namespace, role, storedEntries = []) {
    const command = [process.execPath, '--import', 'tsx', require.resolve('./peerProcess.ts')];
    this.process = spawn(
      'ip',
      ['netns', 'exec', namespace, ...command, role, JSON.stringify(storedEntries)],
      { stdio: ['ignore', 'inherit', 'inherit', 'ipc'] },
    );
    this.process.on('message', report => Object.assign(this.report, report));
  }

  sendCommand(name) {
    this.process.send(name);
  }

  /** Resolves to the time at which a report satisfied `predicate`. */
  async waitUntil(predicate, timeoutMs = 60_000) {
    const signal = AbortSignal.timeout(timeoutMs);
    while (!predicate(this.report)) {
      await once(this.process, 'message', { signal });
    }
    return performance.now();
  }

  async kill() {
    if (this.process.kill('SIGKILL')) {
      await once(this.process, 'exit');
    }
  }
}

/** A display and a controller, each a Node process in a network namespace of its own. Needs root. */
export class NamespacePair {
  private readonly prefix = `scorelark-${randomBytes(4).toString('hex')}`;
  private readonly createdNamespaces = [];

  getNamespace(role) {
    return `${this.prefix}-${role}`;
  }

  /** Resolves once the controller has found the display by mDNS and paired with it. */
  async start() {
    const [first, second] = ROLES.map(role => this.getNamespace(role));
    for (const namespace of [first, second]) {
      runIp(`netns add ${namespace}`);
      this.createdNamespaces.push(namespace);
    }
    runIp(`link add eth0 netns ${first} type veth peer name eth0 netns ${second}`);
    ROLES.forEach(role => runIp(`-n ${this.getNamespace(role)} link set eth0 up`));
    for (const role of ROLES) {
      this.setAddress(role, HOSTS[role]);
      this[role] = new Peer(this.getNamespace(role), role);
    }
    await this.controller.waitUntil(report => report.displayCount === 1);
    this.controller.sendCommand('pair');
    await this.display.waitUntil(report => report.score === 0);
  }

  setAddress(role, host) {
    const namespace = this.getNamespace(role);
    runIp(`-n ${namespace} address flush dev eth0`);
    runIp(`-n ${namespace} address add ${host}/24 dev eth0`);
    runIp(`-n ${namespace} route replace 224.0.0.0/4 dev eth0`);
  }

  /** Drops packets on arrival, so that the sender gets no error. */
  setOutage(isActive) {
    for (const role of ROLES) {
      runIp(
        `netns exec ${this.getNamespace(role)} nft ${isActive ? DROP_RULES : 'delete table inet outage'}`,
      );
    }
  }

  /** Kills a peer, and starts it again on `host` with the data that it had stored. */
  async restartPeer(role, host = HOSTS[role]) {
    const peer = this[role];
    peer.sendCommand('reportStoredEntries');
    await peer.waitUntil(report => report.storedEntries);
    await peer.kill();
    this.setAddress(role, host);
    this[role] = new Peer(this.getNamespace(role), role, peer.report.storedEntries);
  }

  async stop() {
    await Promise.all(ROLES.map(role => this[role]?.kill()));
    this.createdNamespaces.forEach(namespace => runIp(`netns delete ${namespace}`));
  }
}
