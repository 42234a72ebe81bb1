// A page that restarts the app and replays a screen state in a fraction of a second, so that every
// control can be double-tapped from that same state. Time passes only when this page says so.

import '../../../dev/page.css';

import { enableSheetKeyboard } from '../../../dev/browser/sheetKeyboard';
import { listControls } from './controls';
import { describeScreen, findTouchPoint, holdPoint, settle, tapPoint, typeText } from './input';
import { startApp } from './replayApp';

/** Taps this far apart are two separate taps. */
const PAUSE_MS = 500;
/** Points, −1, fouls, Undo, and steps of the clock or a countdown. */
const REPEATABLE_NAME = /^(half-|add-\d|subtract-|foul-|undo$|\w+en-countdown$|[+−]1\ss$)/;

enableSheetKeyboard();

function findControl(controlId) {
  const control = listControls().find(({ id }) => id === controlId);
  if (!control) {
    const ids = listControls().map(({ id }) => id);
    throw new Error(`Control is missing after a restart: id=${controlId} available=${ids}`);
  }
  return control;
}

async function replayStep({ controlId, text, isHold }) {
  if (!listControls().some(({ id, element }) => id === controlId && findTouchPoint(element))) {
    await settle();
  }
  const { element } = findControl(controlId);
  if (text !== undefined) {
    await typeText(element, text);
  } else {
    await (isHold ? holdPoint : tapPoint)(findTouchPoint(element));
  }
}

/** Calls `inspect` with an app that is in the recorded state. */
async function runInState(recording, inspect) {
  const app = startApp(recording);
  try {
    for (const step of recording.steps) {
      app.setExternalState(step.state);
      await replayStep(step);
      app.time.advance(PAUSE_MS);
    }
    app.setExternalState(recording.finalState);
    // Ends the lockout of any control that has just appeared by itself.
    app.time.advance(2 * PAUSE_MS);
    await settle();
    return await inspect(app);
  } finally {
    app.stop();
  }
}

/** Describes the screen, sheet, period, game and finished state, as far as a control can tell. */
function describeContext(app, controlId) {
  const match = app.getMatch();
  return JSON.stringify([
    listControls().some(({ id }) => id === controlId),
    document.querySelector('[aria-modal]')?.ariaLabel,
    match && [match.id, match.period, match.games.length, match.state === 'finished'],
  ]);
}

/** Taps `point`. Returns null if nothing changes, and otherwise the id of what took the tap. */
async function findTapEffect(app, point) {
  const describeApp = () => [describeScreen(), document.activeElement, ...app.listEffects()];
  const before = describeApp();
  const control = await tapPoint(point);
  await settle();
  const after = describeApp();
  const isSame =
    after.length === before.length && after.every((part, index) => part === before[index]);
  return isSame ? null : (control?.id ?? 'no control');
}

/** Returns what is wrong with a double tap on a control, or null. */
async function findFault(app, controlId, gapMs) {
  const { element, name } = findControl(controlId);
  const point = findTouchPoint(element);
  if (!point) {
    return 'no touch reaches it';
  }
  const contextBefore = describeContext(app, controlId);
  await tapPoint(point);
  await settle();
  const mustRepeat =
    REPEATABLE_NAME.test(name) && describeContext(app, controlId) === contextBefore;
  app.time.advance(gapMs);
  await settle();
  const secondTarget = await findTapEffect(app, point);
  if (secondTarget !== null) {
    return mustRepeat && secondTarget === controlId
      ? null
      : `the second tap acted on ${secondTarget}`;
  }
  // A tap can rightly do nothing, as −1 does at 0. It then does nothing after a pause either.
  app.time.advance(PAUSE_MS);
  const isTapLost =
    mustRepeat &&
    (await findTapEffect(app, findTouchPoint(findControl(controlId).element))) !== null;
  return isTapLost ? 'the second tap was lost' : null;
}

/** Of the rows of a list, which share a name, only those in view are tapped. */
function listTargets() {
  return listControls().filter(
    ({ element, ordinal }) => ordinal === 1 || element.getBoundingClientRect().top < innerHeight,
  );
}

window.checkDoubleTaps = async (recordingJson, gapMs) => {
  await Promise.all([...document.fonts].map(font => font.load()));
  const recording = JSON.parse(recordingJson);
  const targets = await runInState(recording, listTargets);
  const faults = [];
  for (const { id } of targets) {
    const fault = await runInState(recording, app => findFault(app, id, gapMs));
    if (fault !== null) {
      faults.push(`${innerWidth}×${innerHeight}, ${id}: ${fault}`);
    }
  }
  return { controlNames: targets.map(({ name }) => name), faults };
};
