import assert from 'node:assert/strict';

import { getReadingMs } from '@domain/match/clock';
import { SPORT_KEYS } from '@domain/match/rules';
import { SIDES } from '@domain/match/team';

import { createSampleSetup, MatchPlayer } from '../../dev/matchPlayer';
import { createSeededRandom, pickItem } from '../../dev/seededRandom';
import { BOTH_CONNECTED, createPairedDevices } from '../support/simulation';

const STEP_COUNT = 40;
const SETTLE_MS = 30_000;
const OTHER_ACTION_TYPES = [
  'undo',
  'startClock',
  'pauseClock',
  'resetClock',
  'endPeriod',
  'swapSides',
];

/** Each takes the schedule's state and a randomly chosen device. */
const FAULTS = [
  function toggleConnectivity(_schedule, device) {
    device.host.isOnline = !device.host.isOnline;
  },
  function changeLatency({ network, randomInt }) {
    network.latencyMs = pickItem(randomInt, [1, 20, 300, 1800]);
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
  async function suspendApp({ advance, randomInt }, device) {
    device.enterBackground();
    await advance(randomInt(40_000));
    device.enterForeground();
  },
  function changeWallClock({ advance, randomInt }, device) {
    device.shiftWallClock(pickItem(randomInt, [-3_600_000, -2000, 700, 90_000]));
    // The app checks once a second. A change that it is killed before noticing moves the clock.
    return advance(1000);
  },
];

function createRandomAction(randomInt, rules) {
  const side = pickItem(randomInt, SIDES);
  const point = { type: 'point', side, delta: pickItem(randomInt, rules.pointSteps) };
  return pickItem(randomInt, [
    ...Array(5).fill(point),
    { ...point, delta: -1 },
    { type: 'foul', side, delta: 1 },
    { type: pickItem(randomInt, OTHER_ACTION_TYPES) },
    { type: 'startClock' },
  ]);
}

/** Event timestamps follow the device's wall clock, which the faults change. */
function omitTimestamps(events) {
  return events.map(event => ({ ...event, at: null }));
}

function assertEqualJson(actual, expected, message) {
  assert.deepEqual(
    JSON.parse(JSON.stringify(actual)),
    JSON.parse(JSON.stringify(expected)),
    message,
  );
}

/** Scores at random under random faults, and compares with the same match played without any. */
export async function runFaultSchedule(seed) {
  const randomInt = createSeededRandom(seed);
  const sport = pickItem(randomInt, SPORT_KEYS);
  const devices = await createPairedDevices(sport);
  const { simulation, network, controller, display, advance, getStatuses } = devices;
  const oracle = new MatchPlayer(
    createSampleSetup(sport),
    controller.match.id,
    simulation.time.nowMs,
  );
  const advanceOracle = () => oracle.advanceTime(simulation.time.nowMs - oracle.nowMs);
  let shownRev = 0;

  for (let step = 0; step < STEP_COUNT; step++) {
    if (randomInt(3) === 0) {
      await pickItem(randomInt, FAULTS)(
        { ...devices, randomInt },
        pickItem(randomInt, [controller, display]),
      );
    }
    for (let burstCount = 1 + randomInt(3); burstCount > 0; burstCount--) {
      const action = createRandomAction(randomInt, oracle.match.rules);
      advanceOracle();
      oracle.applyAction(action);
      controller.applyAction(action);
    }
    await advance(pickItem(randomInt, [0, 5, 500, 4000]));
    assert.ok(display.shownMatch.rev >= shownRev, `seed ${seed}: the display's rev decreased`);
    shownRev = display.shownMatch.rev;
  }

  network.latencyMs = 1;
  controller.host.isOnline = true;
  display.host.isOnline = true;
  await advance(SETTLE_MS);
  advanceOracle();
  const expectedMatch = controller.match;
  const storedEvents = controller.storage.matches.loadEvents(controller.state.scoring.snapshot);
  const clockErrorMs = display.readClockMs() - getReadingMs(oracle.match, oracle.nowMs);
  // Lets a time-up in the last millisecond reach the display.
  await advance(network.latencyMs);

  assertEqualJson(getStatuses(), BOTH_CONNECTED, `seed ${seed}: the link is down`);
  assertEqualJson(display.shownMatch, expectedMatch, `seed ${seed}: the boards differ`);
  assertEqualJson(
    omitTimestamps(storedEvents),
    omitTimestamps(oracle.events),
    `seed ${seed}: the event logs differ`,
  );
  assert.ok(Math.abs(clockErrorMs) < 50, `seed ${seed}: clockErrorMs=${clockErrorMs}`);
}
