import assert from 'node:assert/strict';

import { EMPTY_LOG_HEAD, extendLogHead } from '@domain/link/logHead';
import { getReadingMs } from '@domain/match/clock';
import { SPORT_KEYS } from '@domain/match/rules';
import { copyChosen, offerAnswered } from '@state/link/controller/comparisonSlice';
import { handoverApproved } from '@state/link/display/displayBoardSlice';

import { createSampleSetup, MatchPlayer } from '../../../dev/matchPlayer';
import { createSeededRandom, pickItem } from '../../../dev/seededRandom';
import { closePair, createCheckpoint, loadRecord } from '../../support/handover';
import { createRandomAction } from '../../support/randomActions';
import { BOTH_CONNECTED, createPairedDevices } from '../../support/simulation';
import { testCrypto } from '../../support/testServices';
import { assertEqualJson } from './copies';
import { DATA_FAULTS } from './dataFaults';
import { enterDeepSleep, TRANSIENT_FAULTS } from './transientFaults';

const STEP_COUNT = 18;
const MAX_RECOVERY_SECONDS = 40;
const USER_STEPS = ['offered', 'awaitingApproval', 'diverged'];
const CLOCK_TOLERANCE_MS = 50;

/** Event timestamps follow the device's wall clock, which the faults change. */
function omitTimestamps(events) {
  return events.map(event => ({ ...event, at: null }));
}

/** The devices of one schedule, and the user who operates them. */
class Schedule {
  portRepairs = [];
  /** How each comparison of copies ended. */
  outcomes = new Set();

  constructor(devices, randomInt) {
    Object.assign(this, devices, { randomInt });
  }

  createAction(device) {
    return createRandomAction(this.randomInt, device.state.scoring);
  }

  /** Scores under transient faults, and compares with the same actions played without any. */
  async playSteps(stepCount) {
    const { controller, display, randomInt, simulation } = this;
    const oracle = new MatchPlayer(createSampleSetup(controller.match.sport));
    Object.assign(oracle, loadRecord(controller), { nowMs: controller.context.clock.getNowMs() });
    const oracleOffsetMs = oracle.nowMs - simulation.time.nowMs;
    const advanceOracle = () =>
      oracle.advanceTime(simulation.time.nowMs + oracleOffsetMs - oracle.nowMs);
    const checkpointStep = randomInt(stepCount);
    let verifiedHead = EMPTY_LOG_HEAD;

    for (let step = 0; step < stepCount; step++) {
      const shownRev = display.shownMatch.rev;
      if (step === checkpointStep) {
        this.checkpoints = {
          controller: createCheckpoint(controller),
          display: createCheckpoint(display),
        };
      }
      if (randomInt(3) === 0) {
        await pickItem(randomInt, TRANSIENT_FAULTS)(
          this,
          pickItem(randomInt, [controller, display]),
        );
      }
      for (let burstCount = 1 + randomInt(3); burstCount > 0; burstCount--) {
        const action = this.createAction(controller);
        advanceOracle();
        oracle.applyAction(action);
        controller.applyAction(action);
      }
      await this.advance(pickItem(randomInt, [0, 5, 500, 4000]));
      // A display whose start-up threw has no board until its task is restarted.
      await this.advance(display.shownMatch ? 0 : 2000);
      assert.ok(display.shownMatch.rev >= shownRev, "The display's rev decreased");
      verifiedHead = this.verifyBoardLog(verifiedHead);
    }

    advanceOracle();
    assertEqualJson(
      omitTimestamps(loadRecord(controller).events),
      omitTimestamps(oracle.events),
      'events',
    );
    assert.equal(controller.readClockMs(), getReadingMs(oracle.match, oracle.nowMs));
  }

  /** Asserts that the board's log continues `verifiedHead` with the controller's events. */
  verifyBoardLog(verifiedHead) {
    const { logHead } = this.display.state.displayBoard.board;
    const { storage, state } = this.controller;
    const events = storage.matches
      .loadIntactEvents(state.scoring.snapshot, verifiedHead.eventCount)
      .slice(0, logHead.eventCount - verifiedHead.eventCount);
    assertEqualJson(logHead, extendLogHead(testCrypto, verifiedHead, events), 'logHead');
    return logHead;
  }

  /** Also lets the other end receive whatever it still can. */
  async powerOff(device) {
    this.portRepairs.splice(0).forEach(repairPort => repairPort());
    device.powerOff();
    await this.advance(5000);
  }

  /** Mends the network, and does what the screens ask. Returns true if that took a choice of copy. */
  async restoreLink() {
    const { controller, display, network } = this;
    let hasUserChosen = false;
    this.portRepairs.splice(0).forEach(repairPort => repairPort());
    Object.assign(network, { latencyMs: 1, bytesPerSecond: Infinity, losesPacket: () => false });
    controller.host.isOnline = true;
    display.host.isOnline = true;
    controller.openScreen(controller.match ? 'Controller' : 'Pair');
    await this.advance(4000);
    if (display.passcode !== null) {
      controller.requestPairing(display.address, display.passcode);
    }
    for (let seconds = 0; seconds < MAX_RECOVERY_SECONDS && !this.isInSync(); seconds++) {
      await this.advance(1000);
      const { status, outcome } = controller.comparison;
      if (status === 'offered') {
        controller.dispatch(offerAnswered({ isAccepted: true }));
      } else if (status === 'awaitingApproval') {
        display.dispatch(handoverApproved());
      } else if (status === 'diverged') {
        const choice = pickItem(this.randomInt, ['own', 'display']);
        controller.dispatch(copyChosen(choice));
        this.outcomes.add(`${choice}CopyChosen`);
        hasUserChosen = true;
      } else if (status === 'settled') {
        closePair(controller);
        this.outcomes.add(outcome);
      }
      if (USER_STEPS.includes(status) && this.randomInt(4) === 0) {
        await enterDeepSleep(this, pickItem(this.randomInt, [controller, display]));
      }
    }
    assert.ok(this.isInSync(), 'The link did not recover');
    assertEqualJson(display.shownMatch, controller.match, 'board');
    assertEqualJson(display.storage.replica.load(), loadRecord(controller), 'replica');
    return hasUserChosen;
  }

  isInSync() {
    const { controller, display } = this;
    return (
      String([controller.controllerLink.status, display.displayLink.status]) ===
        String(BOTH_CONNECTED) &&
      controller.comparison.status === 'settled' &&
      display.storage.replica.load()?.snapshot.match.rev === controller.match?.rev &&
      display.shownMatch?.rev === controller.match?.rev &&
      Math.abs(display.readClockMs() - controller.readClockMs()) < CLOCK_TOLERANCE_MS
    );
  }
}

/** Plays, loses or forks a copy of the match, recovers, and plays on. Returns what happened. */
export async function runFaultSchedule(seed) {
  const randomInt = createSeededRandom(seed);
  const schedule = new Schedule(
    await createPairedDevices(pickItem(randomInt, SPORT_KEYS)),
    randomInt,
  );
  await schedule.playSteps(STEP_COUNT);
  const dataFault = pickItem(randomInt, DATA_FAULTS);
  await dataFault(schedule);
  await schedule.playSteps(STEP_COUNT);
  assert.equal(await schedule.restoreLink(), false, 'Transient faults alone forked the match');
  const hasCorrection = loadRecord(schedule.controller).events.some(
    ({ type }) => type === 'boardCorrection',
  );
  return [dataFault.name, ...schedule.outcomes, ...(hasCorrection ? ['corrected'] : [])];
}
