import { waitForLayout } from '../screenAudit';
import { listControls } from './controls';

/** Runs in the preview's page. Returns a function that ends the recording and returns it. */
function startRecording(listPageControls) {
  const root = document.getElementById('root');
  let fiber =
    root[Object.keys(root).find(key => key.startsWith('__reactContainer'))].stateNode.current;
  while (!fiber.memoizedProps?.runtime) {
    fiber = fiber.child;
  }
  const { store } = fiber.memoizedProps.runtime;
  const start = {
    storage: { ...localStorage },
    nowMs: Date.now(),
    languageTags: navigator.languages,
    deviceName: store.getState().settings.deviceName,
  };
  const steps = [];
  let touchStep = null;

  function addStep({ target }, details) {
    const control = listPageControls().findLast(({ element }) => element.contains(target));
    const step = control && { controlId: control.id, state: store.getState(), ...details };
    steps.push(step);
    return step;
  }

  const listeners = {
    input: event => addStep(event, { text: event.target.value }),
    touchstart: event => (touchStep = addStep(event)),
    // Only a hold changes the controls before the finger lifts.
    pointerup() {
      const controlId = touchStep?.controlId;
      if (controlId && !listPageControls().some(({ id }) => id === controlId)) {
        touchStep.isHold = true;
      }
    },
  };
  Object.entries(listeners).forEach(([type, listener]) =>
    root.addEventListener(type, listener, true),
  );

  return () => ({
    ...start,
    steps: steps.filter(Boolean),
    finalState: store.getState(),
    controlNames: [...new Set(listPageControls().map(({ name }) => name))],
  });
}

/** Records what `device` has stored and each input that `show` gives it, for the replay page. */
export async function recordScreenState(device, show) {
  const { page } = device;
  await page.getByRole('button').first().waitFor();
  const endRecording = await page.evaluateHandle(`(${startRecording})(${listControls})`);
  await show?.(device);
  await waitForLayout(page);
  // As JSON, which is much quicker to pass between pages than an object.
  return endRecording.evaluate(end => JSON.stringify(end()));
}
