import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { test as baseTest, expect } from '@playwright/test';

import { PreviewDevice } from '../../dev/previewDevice';

export { expect };

export const test = baseTest.extend({
  /** Every test also fails on a page error, or on any request that leaves the preview server. */
  openDevice: async ({ browser }, provide) => {
    const networkName = randomUUID();
    const ownHost = new URL(process.env.PREVIEW_URL).host;
    const devices = [];
    const problems = [];

    function recordRequest(request) {
      const { host } = new URL(request.url());
      if (host !== '' && host !== ownHost) {
        problems.push(`Request to ${request.url()}`);
      }
    }

    await provide(async (name = 'Referee phone', options = {}) => {
      const device = await PreviewDevice.create(browser, options);
      devices.push(device);
      device.page.on('request', recordRequest).on('websocket', recordRequest);
      device.page.on('pageerror', error => problems.push(error.stack));
      device.page.on(
        'console',
        message => message.type() === 'error' && problems.push(message.text()),
      );
      await device.openApp(process.env.PREVIEW_URL, name, networkName);
      return device;
    });

    await Promise.all(devices.map(device => device.page.context().close()));
    expect(problems).toEqual([]);
  },

  phone: async ({ openDevice }, provide) => provide(await openDevice()),

  /** A device that shows its passcode. */
  display: async ({ openDevice }, provide) => {
    const display = await openDevice('Gym tablet');
    await display.tapButton('Be the display');
    await provide(display);
  },

  /** A device that is paired with `display` for a basketball match. */
  controller: async ({ phone, display }, provide) => {
    await phone.startMatch('Be the controller');
    await phone.enterPasscode();
    await expectScore(display, 0, 0);
    await provide(phone);
  },
});

export async function expectScore(device, home, away) {
  await expect(device.getById('score-home')).toHaveText(String(home));
  await expect(device.getById('score-away')).toHaveText(String(away));
}

export function expectLinkStatus(device, pattern, options = {}) {
  return expect(device.getById('link-status')).toHaveAccessibleName(pattern, options);
}

export function readOutputs(device) {
  return device.page.evaluate(() => window.preview.outputs);
}

export async function downloadExport(device, buttonName) {
  const [download] = await Promise.all([
    device.page.waitForEvent('download', { timeout: 60_000 }),
    device.tapButton(buttonName),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
