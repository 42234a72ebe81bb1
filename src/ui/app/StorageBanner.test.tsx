import { act, screen } from '@testing-library/react-native';

import {
  failReads,
  fillDisk,
  startAppOnDisk,
  startPopulatedApp,
} from '../../../test/storage/storageScenario';
import { advanceTime, pressButton, renderApp } from '../../../test/support/renderApp';

async function renderHomeWithDamagedMatch() {
  const disk = await startPopulatedApp();
  disk.entries.set(`match/${disk.finishedMatch.id}`, '{');
  const running = await startAppOnDisk(disk);
  await renderApp(running.app);
  await advanceTime(running.app, 0);
  return { ...running, entriesBefore: disk.entries };
}

it('reports damage that a screen finds', async () => {
  await renderHomeWithDamagedMatch();
  expect(screen.getByText(/was damaged/)).toBeOnTheScreen();
});

it('writes nothing when a screen finds damage', async () => {
  const { app, entries, entriesBefore } = await renderHomeWithDamagedMatch();
  await advanceTime(app, 5000);
  expect(entries).toEqual(entriesBefore);
});

it('hides the notice about damage on OK', async () => {
  const { app } = await renderHomeWithDamagedMatch();
  await pressButton('OK');
  await advanceTime(app, 0);
  expect(screen.queryByText(/was damaged/)).toBeNull();
});

it('reports a full disk', async () => {
  const running = await startPopulatedApp();
  await renderApp(running.app);
  fillDisk(running);
  act(() => running.app.addPoints('home'));
  await advanceTime(running.app, 0);
  expect(screen.getByText(/^Not saving/)).toBeOnTheScreen();
});

describe('while reads throw', () => {
  async function renderHomeWithFailingReads() {
    const running = await startPopulatedApp();
    const restoreReads = failReads(running);
    await renderApp(running.app);
    await advanceTime(running.app, 0);
    return { app: running.app, restoreReads };
  }

  it('renders Home under a notice', async () => {
    await renderHomeWithFailingReads();
    expect(screen.getByText(/can’t be read right now/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Single device/ })).toBeOnTheScreen();
  });

  it('lists the matches once reads succeed', async () => {
    const { app, restoreReads } = await renderHomeWithFailingReads();
    restoreReads();
    await advanceTime(app, 2001);
    expect(screen.getAllByTestId('recent-match')).toHaveLength(1);
  });
});
