import { offerAnswered, pairIntentChanged } from '@state/link/controller/comparisonSlice';
import { handoverApproved } from '@state/link/display/displayBoardSlice';
import { localScoringRequested, newCodeRequested } from '@state/link/display/displaySlice';

const STORE_NAMES = ['keyValueStore', 'deviceOnlyStore'];

export function loadRecord({ storage, match }, matchId = match.id) {
  const snapshot = storage.matches.loadSnapshot(matchId);
  return { snapshot, events: storage.matches.loadEvents(snapshot) };
}

export function listStoredRecords(device) {
  return device.storage.matches.listEntries(null).map(({ id }) => loadRecord(device, id));
}

/** Returns the [home, away] score of each match in the device's History, sorted. */
export function listStoredScores(device) {
  return listStoredRecords(device)
    .map(({ snapshot }) => getScore(snapshot.match))
    .sort();
}

export function getScore(match) {
  return [match.homeScore, match.awayScore];
}

export function addPointsToBoth(device, count) {
  for (let index = 0; index < count; index++) {
    device.addPoints('home');
    device.addPoints('away');
  }
}

/** Returns a function that rolls the stopped device's stores back to their present contents. */
export function createCheckpoint({ services }) {
  const contents = STORE_NAMES.map(name => services[name]).map(store => [
    store,
    store.getAllKeys().map(key => [key, store.getString(key)]),
  ]);
  return () => {
    for (const [store, entries] of contents) {
      store.clearAll();
      entries.forEach(([key, value]) => store.set(key, value));
    }
  };
}

/** New code on the display, then Continue a match and the code on a spare phone. */
export async function pairSparePhone(
  { simulation, display },
  spare = simulation.addDevice('Spare phone'),
) {
  display.dispatch(newCodeRequested());
  spare.openScreen('Pair');
  spare.dispatch(pairIntentChanged('continueMatch'));
  await simulation.enterPasscode(spare, display);
  return spare;
}

export function closePair(device) {
  device.dispatch(pairIntentChanged(null));
  device.openScreen('Controller');
}

export async function handOverToSparePhone(devices, sparePhone = undefined) {
  const spare = await pairSparePhone(devices, sparePhone);
  spare.dispatch(offerAnswered({ isAccepted: true }));
  await devices.advance(100);
  devices.display.dispatch(handoverApproved());
  await devices.advance(200);
  closePair(spare);
  await devices.advance(200);
  return spare;
}

export function scoreOnDisplay({ display }) {
  display.dispatch(localScoringRequested());
  display.openScreen('Board');
  return display;
}
