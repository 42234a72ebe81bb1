import { SAMPLE_PASSCODE } from '../../dev/previewDevice';
import { expect, expectLinkStatus, expectScore, test } from './fixtures';
import { endMatch } from './steps/scoring';
import { pickPhoto } from './steps/setup';

test('restarting both devices loses nothing and needs no code', async ({ controller, display }) => {
  await controller.tapId('add-3-home');
  await expectScore(display, 3, 0);
  await Promise.all([controller.page.reload(), display.page.reload()]);
  await controller.tapId('add-2-away');
  await expectScore(display, 3, 2);
});

test('a linked display takes no scoring input', async ({ controller, display }) => {
  await display.tapId('half-home');
  await controller.tapId('add-1-away');
  await expectScore(display, 0, 1);
});

test('a typed address pairs, with commas and stray spaces', async ({ phone, display }) => {
  const address = await display.getById('address').textContent();
  await phone.startMatch('Be the controller');
  await phone.tapButton('Enter an address');
  await phone.getField('Display address').fill(` ${address.replaceAll('.', ', ')} `);
  await phone.getById('passcode-input').pressSequentially(SAMPLE_PASSCODE);
  await expectLinkStatus(phone, /Connected, Gym tablet/);
});

test('an invalid address gets a message at its field', async ({ phone }) => {
  await phone.startMatch('Be the controller');
  await phone.tapButton('Enter an address');
  await phone.getField('Display address').fill('127.0.1');
  await phone.tapId('passcode-input');
  await expect(phone.getText('Enter the address as the display shows it')).toBeVisible();
});

test('a search that finds nothing ends in Display not found', async ({ phone }) => {
  await phone.startMatch('Be the controller');
  await expect(phone.getText('Searching for displays')).toBeVisible();
  await expect(phone.getText('Display not found')).toBeVisible();
});

test('a silent display is not found, and Try again reuses the code', async ({ phone, display }) => {
  await phone.startMatch('Be the controller');
  await expect(phone.getText('Gym tablet')).toBeVisible();
  await display.setWifi(false);
  await phone.enterPasscode();
  await expect(phone.getText('Verifying')).toBeVisible();
  await expect(phone.getText('hotspot')).toBeVisible();
  await expect(display.getText('No Wi-Fi')).toBeVisible();
  await display.setWifi(true);
  await phone.tapButton('Try again');
  await expectLinkStatus(phone, /Connected/);
});

test('denied local network access links to the settings', async ({ phone, display }) => {
  await phone.page.evaluate(() => window.preview.setPermissionsDenied(true));
  await phone.startMatch('Be the controller');
  await expect(phone.getText('Local network access is off')).toBeVisible();
  await phone.tapButton('Open settings');
  await phone.enterPasscode();
  await expectLinkStatus(display, /Connected/);
});

for (const viewport of [
  { width: 375, height: 667 },
  { width: 568, height: 320 },
]) {
  test(`Wrong code is in view at ${viewport.width}×${viewport.height}`, async ({ openDevice }) => {
    for (const name of ['Court 1', 'Court 2', 'Court 3', 'Court 4']) {
      await (await openDevice(name)).tapButton('Be the display');
    }
    const phone = await openDevice('Referee phone', { viewport });
    await phone.tapButton('Be the controller', 'Start');
    await phone.enterPasscode('000000');
    await expect(phone.getText('Wrong code')).toBeInViewport({ ratio: 0.95 });
  });
}

test('a match that starts unpaired can be paired later', async ({ phone, display }) => {
  await phone.startMatch('Be the controller');
  await phone.tapButton('Start now, pair later');
  await phone.tapId('add-2-home');
  await phone.tapId('link-status');
  await phone.enterPasscode();
  await expectScore(display, 2, 0);
});

test('a second controller is told that the display is in use', async ({
  controller,
  openDevice,
}) => {
  const otherPhone = await openDevice('Other phone');
  await otherPhone.startMatch('Be the controller');
  await expect(otherPhone.getText('In use')).toBeVisible();
  await expectLinkStatus(controller, /Connected/);
});

test('a long outage shows unacknowledged, then Lost, then heals', async ({
  controller,
  display,
}) => {
  await controller.setWifi(false);
  await controller.tapId('add-1-home');
  await expectLinkStatus(controller, /Not on the display yet/);
  await expectLinkStatus(controller, /Lost/, { timeout: 45_000 });
  await expectLinkStatus(display, /Lost/);
  await controller.setWifi(true);
  await expectLinkStatus(controller, /Connected, Gym tablet/);
  await expectScore(display, 1, 0);
});

test('while paired, Start goes straight to the controller', async ({ controller, display }) => {
  await controller.tapButton('Menu', 'Back to Home');
  await controller.startMatch('Be the controller', { sport: 'volleyball' });
  await expectLinkStatus(controller, /Connected/);
  await expect(display.getById('period')).toHaveText('Set 1');
});

test('the display waits when the controller has no match', async ({ controller, display }) => {
  await endMatch(controller);
  await controller.tapButton('Summary', 'Delete');
  await controller.tapId('confirm');
  await expect(controller.getText('No matches yet')).toBeVisible();
  await expect(display.getText('Waiting for the match')).toBeVisible();
});

test('a tap on the connection dot explains how to leave', async ({ controller, display }) => {
  await display.tapId('link-status');
  await expect(display.getText('Hold the dot for 2 seconds')).toBeVisible();
  await expectLinkStatus(controller, /Connected/);
});

test('New code on the display leads the controller to Pair again', async ({
  controller,
  display,
}) => {
  await controller.tapId('add-2-home');
  await display.longPress('link-status', 2400);
  await display.tapId('confirm');
  await expectLinkStatus(controller, /Pair again/);
  await controller.tapId('link-status');
  await controller.enterPasscode(await display.getById('passcode').textContent());
  await expectScore(display, 2, 0);
});

test('Leave on the display unpairs the controller', async ({ controller, display }) => {
  await display.longPress('link-status', 2400);
  await display.tapButton('Leave');
  await expect(display.getButton('Be the display')).toBeVisible();
  await expectLinkStatus(controller, /Not paired/);
});

test('Unpair on the controller gives the display a new code', async ({ controller, display }) => {
  await controller.tapId('link-status');
  await controller.tapButton('Unpair');
  await controller.tapId('confirm');
  await expect(display.getById('passcode')).toBeVisible();
});

test('a photo from Edit teams reaches the display', async ({ controller, display }) => {
  await controller.tapButton('Menu', 'Edit teams');
  await pickPhoto(controller, 'away');
  await controller.tapId('confirm');
  await expect(display.getById('half-away').locator('img')).toHaveJSProperty('naturalWidth', 512);
});
