import { createNodeSockets } from '../../dev/node/nodeSockets';
import { startSocketIoPeer } from '../bench/socketIoPeer';
import { HeadlessApp } from '../support/headlessApp';
import { createTestServices } from '../support/testServices';
import { createBonjourDiscovery } from './bonjourDiscovery';

// One side of a NamespacePair: takes commands from its parent and reports its state.

const [role, storedEntriesJson] = process.argv.slice(2);
const services = createTestServices(
  { discovery: createBonjourDiscovery(), sockets: createNodeSockets('0.0.0.0') },
  role,
);
const STORE_NAMES = ['keyValueStore', 'deviceOnlyStore'];
JSON.parse(storedEntriesJson).forEach(([name, key, value]) => services[name].set(key, value));

const app = new HeadlessApp(services);
let socketIoPeer = null;

function reportState() {
  process.send({
    status: app.state[role].link.status,
    score: (app.shownMatch ?? app.match)?.homeScore,
    displayCount: app.state.network.displays.length,
  });
}

const commands = {
  pair: () => app.requestPairing(app.state.network.displays[0].addresses[0]),
  addPoint() {
    app.addPoints('home');
    socketIoPeer?.emit('state', app.match);
  },
  startSocketIo: () => (socketIoPeer = startSocketIoPeer(role, report => process.send(report))),
  reportStoredEntries: () =>
    process.send({
      storedEntries: STORE_NAMES.flatMap(name =>
        services[name].getAllKeys().map(key => [name, key, services[name].getString(key)]),
      ),
    }),
};

process.on('message', name => commands[name]());
process.on('disconnect', () => process.exit());
app.store.subscribe(reportState);

if (role === 'display') {
  app.openScreen('Display');
} else if (!app.match) {
  app.startMatch();
  app.openScreen('Pair');
  app.waitUntil(state => state.controller.link.pairing).then(() => app.openScreen('Controller'));
}
reportState();
