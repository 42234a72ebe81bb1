import {
  captureDeviceLog,
  installAppState,
  setPlatform,
  settleAfter,
} from '../../../test/nativeFakes/reactNative';
import {
  getPublishedNames,
  renamePublication,
  resetZeroconfState,
  zeroconfState,
} from '../../../test/nativeFakes/zeroconf';
import { createDiscovery } from './zeroconfDiscovery';

const ADVERTISEMENT = { name: 'Gym', port: 4000, txt: { id: 'a1' } };

let discovery: ReturnType<typeof createDiscovery>;
let logEntries: string[];

jest.useFakeTimers();
beforeEach(() => {
  logEntries = captureDeviceLog();
  installAppState();
  resetZeroconfState();
  setPlatform('ios');
  discovery = createDiscovery();
});

function startAdvertising() {
  return settleAfter(discovery.advertise(ADVERTISEMENT), 10_000);
}

it('publishes the port and TXT record under _scorelark._tcp', async () => {
  await startAdvertising();
  expect(zeroconfState.publicationsByName.get('Gym')).toMatchObject({
    type: '_scorelark._tcp',
    port: 4000,
    txt: { id: 'a1' },
  });
});

it('withdraws a service that was renamed while publishing', async () => {
  zeroconfState.registry.addService(ADVERTISEMENT, '192.0.2.7');
  const unsubscribe = await startAdvertising();
  expect(getPublishedNames()).toEqual(['Gym (2)']);
  unsubscribe();
  await jest.runAllTimersAsync();
  expect(getPublishedNames()).toEqual([]);
});

it('withdraws a service that was renamed after publishing', async () => {
  const unsubscribe = await startAdvertising();
  renamePublication('Gym', 'Gym (2)');
  unsubscribe();
  await jest.runAllTimersAsync();
  expect(getPublishedNames()).toEqual([]);
});

it('logs nothing for a name that the responder has already dropped', async () => {
  const unsubscribe = await startAdvertising();
  zeroconfState.publicationsByName.clear();
  unsubscribe();
  await jest.runAllTimersAsync();
  expect(logEntries).toEqual([]);
});

it('replaces the TXT record under the same name', async () => {
  await startAdvertising();
  await settleAfter(discovery.advertise({ ...ADVERTISEMENT, txt: { id: 'b2' } }), 1000);
  expect([...zeroconfState.publicationsByName]).toMatchObject([['Gym', { txt: { id: 'b2' } }]]);
});

it('keeps the name when advertising immediately after a withdrawal', async () => {
  const unsubscribe = await startAdvertising();
  unsubscribe();
  await startAdvertising();
  expect(getPublishedNames()).toEqual(['Gym']);
});

it('keeps the replacement when a superseded advertisement is withdrawn', async () => {
  discovery.advertise(ADVERTISEMENT).then(unsubscribe => unsubscribe());
  await startAdvertising();
  expect(getPublishedNames()).toEqual(['Gym']);
});

it('publishes again after a rejected attempt', async () => {
  zeroconfState.publishError = { message: 'access denied', domain: 'DNSSD', code: -65570 };
  await expect(startAdvertising()).rejects.toThrow('access denied');
  zeroconfState.publishError = null;
  await startAdvertising();
  expect(getPublishedNames()).toEqual(['Gym']);
});

it("logs a rejected attempt's error code", async () => {
  zeroconfState.publishError = { message: 'access denied', domain: 'DNSSD', code: -65570 };
  await expect(startAdvertising()).rejects.toThrow();
  expect(logEntries).toEqual([expect.stringContaining('publishService (code=-65570) failed')]);
});

it('withdraws a publication that completes after its timeout', async () => {
  zeroconfState.publishDelayMs = 15_000;
  await expect(startAdvertising()).rejects.toThrow('timed out');
  await jest.runAllTimersAsync();
  expect(getPublishedNames()).toEqual([]);
});

it('scans for as long as it advertises on Android', async () => {
  setPlatform('android');
  const unsubscribe = await startAdvertising();
  expect(zeroconfState.serviceTypesByScanId.size).toBe(1);
  unsubscribe();
  await jest.runAllTimersAsync();
  expect(zeroconfState.serviceTypesByScanId.size).toBe(0);
});
