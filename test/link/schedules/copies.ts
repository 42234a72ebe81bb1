import assert from 'node:assert/strict';

import { listStoredRecords, loadRecord } from '../../support/handover';

const BOARD_FIELDS = [
  'homeScore',
  'awayScore',
  'homeFouls',
  'awayFouls',
  'period',
  'games',
  'penalties',
  'winner',
];

export function assertEqualJson(actual, expected, message) {
  assert.deepEqual(
    JSON.parse(JSON.stringify({ [message]: actual })),
    JSON.parse(JSON.stringify({ [message]: expected })),
  );
}

/** Leaves out ids, which change when a copy is kept under a new one. */
function describeEvents(events) {
  return events.map(({ type, team, delta, at }) => `${type} ${team} ${delta} ${at};`).join('');
}

function describeBoard(match) {
  return JSON.stringify(BOARD_FIELDS.map(field => match[field]));
}

/** Returns a predicate for records that hold every event that `controller` has now. */
export function captureControllerCopy(controller) {
  const log = describeEvents(loadRecord(controller).events);
  return ({ events }) => describeEvents(events).startsWith(log);
}

/** Returns a predicate for records that hold the display's board: by its events, or by one correction. */
export function captureDisplayCopy({ display, controller }) {
  const { match, logHead } = display.state.displayBoard.board;
  const trueEvents = loadRecord(controller).events;
  const replicaEvents = display.storage.replica.load()?.events ?? [];
  assertEqualJson(replicaEvents, trueEvents.slice(0, replicaEvents.length), 'replica');
  return ({ events }) => {
    const correction = events[replicaEvents.length];
    const isCorrected =
      replicaEvents.length < logHead.eventCount &&
      correction?.type === 'boardCorrection' &&
      correction.homeScore === match.homeScore &&
      correction.awayScore === match.awayScore;
    const expectedEvents = isCorrected ? replicaEvents : trueEvents.slice(0, logHead.eventCount);
    return describeEvents(events).startsWith(describeEvents(expectedEvents));
  };
}

export function assertSameBoard(actualMatch, expectedMatch) {
  assert.equal(describeBoard(actualMatch), describeBoard(expectedMatch));
}

/** Without a user's choice, the active match holds every copy. After one, History does. */
export function assertCopiesSurvive(controller, copies, hasUserChosen) {
  const records = hasUserChosen ? listStoredRecords(controller) : [loadRecord(controller)];
  copies.forEach((holdsCopy, index) => assert.ok(records.some(holdsCopy), `Copy ${index} is lost`));
}
