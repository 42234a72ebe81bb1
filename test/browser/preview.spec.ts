import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { WebSocket } from 'ws';

import { RELAY_PATH } from '../../dev/relayProtocol';
import { expect, test } from './fixtures';

async function readServerUrl(serverProcess) {
  for await (const line of createInterface(serverProcess.stdout)) {
    const url = /http:\S+/.exec(stripVTControlCharacters(line))?.[0];
    if (url) {
      return url;
    }
  }
  throw new Error('The development server exited without printing its address');
}

test('the development server shows two phones that pair', async ({ page }) => {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, PORT: '0', NODE_ENV: 'development' },
  });
  try {
    await page.goto(await readServerUrl(serverProcess));
    const [display, controller] = [0, 1].map(index =>
      page.locator('iframe').nth(index).contentFrame(),
    );
    await display.getByRole('button', { name: 'Be the display' }).click({ timeout: 60_000 });
    await controller.getByRole('button', { name: 'Be the controller' }).click();
    await controller.getByRole('button', { name: 'Start', exact: true }).click();
    await controller.getByRole('radio', { name: /Gym display/ }).click();
    await controller
      .getByTestId('passcode-input')
      .fill(await display.getByTestId('passcode').textContent());
    await controller.getByTestId('add-2-home').click();
    await expect(display.getByTestId('score-home')).toHaveText('2');
  } finally {
    serverProcess.kill();
  }
});

test('the relay refuses a page from another origin', async () => {
  const relayUrl = new URL(RELAY_PATH, process.env.PREVIEW_URL);
  const [error] = await once(new WebSocket(relayUrl, { origin: 'http://127.0.0.1:1' }), 'error');
  expect(error.message).toContain('403');
});
