import { splitIntoParts } from '@data/link/parts';
import { SealedChannel } from '@data/link/sealedChannel';
import { EMPTY_LOG_HEAD } from '@domain/link/logHead';
import { MAX_PART_BYTES, MAX_RECORD_BYTES, MAX_REV } from '@domain/link/protocol';
import { newCodeRequested } from '@state/link/display/displaySlice';

import {
  addPointsToBoth,
  createCheckpoint,
  getScore,
  listStoredRecords,
  listStoredScores,
  loadRecord,
} from '../support/handover';
import { connectScriptedClient } from '../support/scriptedPeer';
import { createPairedDevices, createUnpairedDevices } from '../support/simulation';
import { createPhotoBase64 } from '../support/testServices';

afterEach(() => jest.restoreAllMocks());

async function authenticateClient({ simulation, display }) {
  const client = await connectScriptedClient(simulation, display.address);
  await client.sendHello(display.passcode, 2);
  await client.sendAuth();
  return client;
}

function createState(match, fields = {}) {
  return { type: 'state', match, rev: match?.rev ?? 0, now: 0, ...fields };
}

async function sendReplica(client, bytes) {
  for (const part of splitIntoParts(bytes, MAX_PART_BYTES)) {
    await client.sendMessage({ type: 'replica', ...part });
  }
}

const encodeJson = value => Buffer.from(JSON.stringify(value));

describe('a bystander who typed the code', () => {
  async function pairBystander() {
    const devices = await createPairedDevices();
    addPointsToBoth(devices.controller, 10);
    await devices.advance(500);
    devices.controller.powerOff();
    devices.display.dispatch(newCodeRequested());
    return { ...devices, client: await authenticateClient(devices) };
  }

  it('cannot read the record', async () => {
    const { client } = await pairBystander();
    await client.sendMessage({ type: 'recordRequest', now: 0 });
    await client.sendMessage({ type: 'recordRequest', now: 0 });
    expect(client.openMessages().map(({ type }) => type)).toEqual(['authOk']);
  });

  it('cannot read the photos by proving an empty log', async () => {
    const devices = await createPairedDevices();
    const recordWithoutPhoto = loadRecord(devices.controller);
    await devices.controller.setTeamPhoto('home', createPhotoBase64());
    await devices.advance(500);
    devices.display.dispatch(newCodeRequested());
    const client = await authenticateClient(devices);
    await client.sendMessage(
      createState(recordWithoutPhoto.snapshot.match, { proof: EMPTY_LOG_HEAD.hash }),
    );
    await sendReplica(client, encodeJson(recordWithoutPhoto));
    await client.sendMessage({ type: 'recordRequest', now: 0 });
    expect(client.openMessages().map(({ type }) => type)).toEqual(['authOk', 'ack', 'ack']);
  });

  it.each([
    ['a release', match => createState(null, { release: match.id })],
    ['a later state', match => createState({ ...match, homeScore: 0, rev: 99 })],
    [
      'the digest as its proof',
      (match, { board }) => createState(null, { release: match.id, proof: board.digest }),
    ],
  ])('cannot delete it with %s', async (_name, createMessage) => {
    const { client, controller, display } = await pairBystander();
    await client.sendMessage(createMessage(controller.match, client.openMessages()[0].copy));
    expect(listStoredRecords(display)[0].events).toEqual(loadRecord(controller).events);
  });

  it('cannot delete it with bye', async () => {
    const { client, controller, display } = await pairBystander();
    await client.sendMessage({ type: 'bye', release: controller.match.id });
    expect(display.storage.replica.load()).toEqual(loadRecord(controller));
  });

  it('cannot overwrite the replica', async () => {
    const { client, controller, display } = await pairBystander();
    const record = loadRecord(controller);
    await sendReplica(
      client,
      encodeJson({ snapshot: { ...record.snapshot, eventCount: 0, undoSteps: [] }, events: [] }),
    );
    expect(display.storage.replica.load()).toEqual(record);
  });
});

describe('a display', () => {
  async function showMatch() {
    const devices = await createUnpairedDevices();
    addPointsToBoth(devices.controller, 2);
    const client = await authenticateClient(devices);
    await client.sendMessage(createState(devices.controller.match));
    return { ...devices, client, record: loadRecord(devices.controller) };
  }

  it('keeps in History a match that a state without a release takes off the board', async () => {
    const { client, display, record } = await showMatch();
    await sendReplica(client, encodeJson(record));
    await client.sendMessage(createState(null));
    expect(listStoredRecords(display)[0].events).toEqual(record.events);
  });

  it.each([
    ['is not JSON', () => Buffer.from('{')],
    [
      'belongs to another match',
      record => Buffer.from(JSON.stringify(record).replaceAll(record.snapshot.match.id, 'other')),
    ],
    [
      'has an event of another match',
      record =>
        encodeJson({
          ...record,
          events: record.events.map(event => ({ ...event, matchId: 'other' })),
        }),
    ],
    [
      'leaves a gap in the log',
      record => encodeJson({ ...record, events: record.events.slice(1) }),
    ],
    [
      'exceeds the size limit',
      record => Buffer.from(JSON.stringify(record).padEnd(MAX_RECORD_BYTES + 1)),
    ],
  ])('refuses a replica that %s', async (_name, createBytes) => {
    const { client, display, record } = await showMatch();
    await sendReplica(client, createBytes(record));
    expect([client.isClosed, display.storage.replica.load()]).toEqual([true, null]);
  });
});

describe('a controller', () => {
  /** Makes the display send something else in place of each message of `type`. */
  function alterMessages(type, alterMessage) {
    const { sealText } = SealedChannel.prototype;
    jest.spyOn(SealedChannel.prototype, 'sealText').mockImplementation(function (text) {
      const message = JSON.parse(text);
      return sealText.call(
        this,
        message.type === type ? JSON.stringify(alterMessage(message)) : text,
      );
    });
  }

  it('refuses an acknowledged rev of 2^48', async () => {
    const { controller, advance } = await createPairedDevices();
    alterMessages('ack', ack => ({ ...ack, rev: MAX_REV }));
    controller.addPoints('home');
    await advance(500);
    expect([controller.match.rev, controller.state.controller.delivery]).toEqual([2, 'overdue']);
  });

  it.each([
    [
      'of another of its matches',
      (text, { shownId, otherId }) => text.replaceAll(shownId, otherId),
    ],
    ['with a rev of 2^48', text => text.replace(/"rev":\d+/, `"rev":${MAX_REV}`)],
    ['with an impossible score', text => text.replace(/"homeScore":\d+/, '"homeScore":-1')],
  ])('refuses a record %s', async (_name, alterText) => {
    const { controller, display, advance } = await createPairedDevices();
    const otherId = controller.match.id;
    controller.startMatch();
    const ids = { otherId, shownId: controller.match.id };
    const rollBack = createCheckpoint(controller);
    controller.addPoints('home');
    await advance(500);
    alterMessages('record', part => ({ ...part, data: btoa(alterText(atob(part.data), ids)) }));
    await controller.restartAfter(100, rollBack);
    await advance(1000);
    expect(listStoredScores(controller)).toEqual([
      [0, 0],
      [0, 0],
    ]);
    expect(getScore(display.shownMatch)).toEqual([1, 0]);
  });
});
