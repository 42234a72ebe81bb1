import assert from 'node:assert/strict';

import { pairIntentChanged } from '@state/link/controller/comparisonSlice';
import { newCodeRequested } from '@state/link/display/displaySlice';

import { pickItem } from '../../../dev/seededRandom';
import { scoreOnDisplay } from '../../support/handover';
import {
  assertCopiesSurvive,
  assertSameBoard,
  captureControllerCopy,
  captureDisplayCopy,
} from './copies';

function scoreOffline(schedule, device) {
  for (let count = schedule.randomInt(3); count > 0; count--) {
    device.applyAction(schedule.createAction(device));
  }
}

async function handOverToSparePhone(schedule) {
  const { simulation, display, randomInt } = schedule;
  await schedule.powerOff(schedule.controller);
  const displayCopy = captureDisplayCopy(schedule);
  const shownMatch = display.shownMatch;
  const spare = simulation.addDevice('Spare phone');
  await spare.restartAfter(0, () =>
    spare.shiftWallClock(pickItem(randomInt, [0, -3_600_000, 45_000])),
  );
  spare.dispatch(pairIntentChanged('continueMatch'));
  display.dispatch(newCodeRequested());
  schedule.controller = spare;
  assertCopiesSurvive(spare, [displayCopy], await schedule.restoreLink());
  assertSameBoard(spare.match, shownMatch);
}

/** Faults that destroy or fork a copy of the match. Each ends with a working link. */
export const DATA_FAULTS = [
  handOverToSparePhone,

  async function handOverToDisplay(schedule) {
    await schedule.powerOff(schedule.controller);
    const displayCopy = captureDisplayCopy(schedule);
    const shownMatch = schedule.display.shownMatch;
    const readingMs = schedule.display.readClockMs();
    const scorer = scoreOnDisplay(schedule);
    assertSameBoard(scorer.match, shownMatch);
    assert.equal(scorer.readClockMs(), readingMs);
    scorer.applyAction({ type: 'showOnDisplay' });
    schedule.controller = scorer;
    schedule.display = await schedule.simulation.addDisplay('Late tablet');
    assertCopiesSurvive(scorer, [displayCopy], await schedule.restoreLink());
  },

  async function replaceDisplay(schedule) {
    const controllerCopy = captureControllerCopy(schedule.controller);
    await schedule.powerOff(schedule.display);
    schedule.display = await schedule.simulation.addDisplay('Spare tablet');
    await schedule.restoreLink();
    assertCopiesSurvive(schedule.controller, [controllerCopy], false);
  },

  async function rollBackDisplay(schedule) {
    const controllerCopy = captureControllerCopy(schedule.controller);
    await schedule.display.restartAfter(100, schedule.checkpoints.display);
    await schedule.restoreLink();
    assertCopiesSurvive(schedule.controller, [controllerCopy], false);
  },

  async function rollBackController(schedule) {
    const { controller } = schedule;
    await schedule.powerOff(controller);
    const displayCopy = captureDisplayCopy(schedule);
    schedule.checkpoints.controller();
    controller.powerOn();
    scoreOffline(schedule, controller);
    const copies = [displayCopy, captureControllerCopy(controller)];
    assertCopiesSurvive(controller, copies, await schedule.restoreLink());
  },

  async function bringOldControllerBack(schedule) {
    const { display, controller: oldController } = schedule;
    await handOverToSparePhone(schedule);
    oldController.powerOn();
    scoreOffline(schedule, oldController);
    // Both controllers now run, and each step checks whose state the board shows.
    await schedule.playSteps(5);
    await schedule.restoreLink();
    const copies = [captureDisplayCopy(schedule), captureControllerCopy(oldController)];
    display.dispatch(newCodeRequested());
    schedule.controller = oldController;
    assertCopiesSurvive(oldController, copies, await schedule.restoreLink());
  },
];
