// Input that is synthesised in the page. The browser's own hit test chooses its target.

import { listControls } from './controls';

const MAX_HOLD_MS = 10_000;
const MAX_SETTLE_FRAMES = 60;

const waitForTask = () => new Promise(resolve => setTimeout(resolve));

/** Describes the text, the controls and their states. */
export function describeScreen() {
  const states = listControls().map(({ id, element }) => [id, element.ariaChecked, element.value]);
  return JSON.stringify([document.getElementById('root').textContent, states]);
}

/** Waits for a frame in which the app changes nothing. A measured layout takes several. */
export async function settle() {
  let hasChanged = true;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document.getElementById('root'), {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  for (let frame = 0; hasChanged && frame < MAX_SETTLE_FRAMES; frame++) {
    hasChanged = false;
    await new Promise(requestAnimationFrame);
    // After a frame, one task measures, the next renders, and a third runs effects.
    for (let task = 0; task < 3; task++) {
      await waitForTask();
    }
  }
  observer.disconnect();
}

/** Returns a point at which a touch reaches `element`, or undefined if it is covered. */
export function findTouchPoint(element) {
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const { x, y, width, height } = element.getBoundingClientRect();
  return [y + height / 2, y + 4]
    .map(clientY => ({ clientX: x + width / 2, clientY }))
    .find(({ clientX, clientY }) => element.contains(document.elementFromPoint(clientX, clientY)));
}

function dispatchPointerEvents(target, types, details) {
  // Pointer 1 is the mouse, the only one that a page can capture without a real touch.
  const init = { bubbles: true, cancelable: true, pointerId: 1, pointerType: 'mouse', ...details };
  types.forEach(type => target.dispatchEvent(new PointerEvent(type, init)));
}

/** Taps whatever lies at `point`, and returns the control that this is part of, if any. */
export async function tapPoint(point) {
  const target = document.elementFromPoint(point.clientX, point.clientY);
  const control = listControls().findLast(({ element }) => element.contains(target));
  dispatchPointerEvents(target, ['pointerdown', 'mousedown'], { ...point, buttons: 1 });
  dispatchPointerEvents(target, ['pointerup', 'mouseup', 'click'], point);
  // As on a phone, a field takes the focus and a button does not.
  target.closest('input')?.focus();
  await waitForTask();
  return control;
}

/** Holds a touch at `point` until the screen changes. */
export async function holdPoint(point) {
  const target = document.elementFromPoint(point.clientX, point.clientY);
  const screenBefore = describeScreen();
  const deadlineMs = performance.now() + MAX_HOLD_MS;
  dispatchPointerEvents(target, ['pointerdown', 'mousedown'], { ...point, buttons: 1 });
  while (describeScreen() === screenBefore && performance.now() < deadlineMs) {
    await new Promise(requestAnimationFrame);
  }
  dispatchPointerEvents(target, ['pointerup', 'mouseup'], point);
  await waitForTask();
}

export async function typeText(input, text) {
  input.focus();
  input.select();
  document.execCommand(text === '' ? 'delete' : 'insertText', false, text);
  await waitForTask();
}
