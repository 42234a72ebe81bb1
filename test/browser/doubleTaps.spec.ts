import path from 'node:path';

import { PHONE_LANDSCAPE, PHONE_PORTRAIT } from '../../dev/previewDevice';
import { startProductionServer } from '../../dev/server/previewServer';
import { recordScreenState } from './doubleTap/recorder';
import { expect, test as baseTest } from './fixtures';
import { SCREEN_STATES } from './screenStates';

const VIEWPORTS = [PHONE_PORTRAIT, { width: 320, height: 568 }, PHONE_LANDSCAPE];
const DOUBLE_TAP_GAP_MS = 300;

const test = baseTest.extend({
  replayPages: [
    async ({ browser }, provide) => {
      const server = await startProductionServer(path.join(__dirname, 'doubleTap'));
      const pages = await Promise.all(
        VIEWPORTS.map(viewport => browser.newPage({ viewport, reducedMotion: 'reduce' })),
      );
      await Promise.all(pages.map(page => page.goto(server.url)));
      await provide(pages);
      await Promise.all(pages.map(page => page.close()));
      await server.close();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  /** Double-taps every control of a screen state at each size, and resolves to the faults. */
  findFaults: ({ openDevice, replayPages }, provide) =>
    provide(async ({ prepare, show }, gapMs) => {
      const recordingJson = await recordScreenState(await prepare(openDevice), show);
      const results = await Promise.all(
        replayPages.map(page =>
          page.evaluate(args => window.checkDoubleTaps(...args), [recordingJson, gapMs]),
        ),
      );
      expect(new Set(results[0].controlNames), 'the replay shows the recorded state').toEqual(
        new Set(JSON.parse(recordingJson).controlNames),
      );
      return results.flatMap(({ faults }) => faults);
    }),
});

test.describe.configure({ timeout: 600_000 });

for (const state of SCREEN_STATES) {
  test(`a double tap does one thing in ${state.name}`, async ({ findFaults }) => {
    expect(await findFaults(state, DOUBLE_TAP_GAP_MS)).toEqual([]);
  });
}

test('the check reports a second tap that comes too late for the guard', async ({ findFaults }) => {
  const settings = SCREEN_STATES.find(({ name }) => name === 'settings');
  expect(await findFaults(settings, 500)).toContainEqual(
    expect.stringMatching(/Clear all data #1: the second tap acted/),
  );
});
