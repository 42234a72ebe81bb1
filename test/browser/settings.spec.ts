import { expect, readOutputs, test } from './fixtures';
import { pickPhoto } from './steps/setup';

test.beforeEach(({ phone }) => phone.tapButton('Settings'));

test('the device name is what a display shows', async ({ phone }) => {
  await phone.tapButton(/^Device name/);
  await phone.getField('Device name').fill('  Court  2 ');
  await phone.tapId('confirm');
  await phone.page.reload();
  await phone.tapButton('Be the display');
  await expect(phone.getText('Court 2')).toBeVisible();
});

test('the default sport and clock direction prefill Match Setup', async ({ phone }) => {
  await phone.tapButton(/^Default sport/);
  await phone.selectOption('Custom');
  await phone.tapButton(/^Clock direction/);
  await phone.selectOption('Count up');
  await phone.page.reload();
  await phone.tapButton('Single device');
  await expect(phone.getById('rules-sentence')).toHaveText('2 periods of 10:00, counting up');
});

test('the switches turn off keep-awake and score feedback', async ({ phone }) => {
  await phone.page.getByRole('switch', { name: 'Keep screen awake' }).tap();
  await phone.page.getByRole('switch', { name: 'Sound or haptic on score' }).tap();
  await phone.page.reload();
  await phone.startMatch('Single device');
  await phone.playScores([1, 0]);
  expect(await readOutputs(phone)).toEqual({ sounds: [], haptics: [], isKeptAwake: false });
});

test('Clear all data leaves a fresh install', async ({ phone }) => {
  await phone.tapButton('Back', 'Single device');
  await pickPhoto(phone, 'home');
  await phone.tapButton('Start', 'Menu', 'Back to Home', 'Settings', 'Clear all data');
  await phone.tapId('confirm');
  await expect(phone.getText('No matches yet')).toBeVisible();
  await expect
    .poll(() => phone.page.evaluate(() => Object.keys(localStorage).join()))
    .not.toMatch(/match\/|event\/|\.jpg/);
});
