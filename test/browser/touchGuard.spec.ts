import { expect, expectScore, test } from './fixtures';

// doubleTaps.spec.ts covers every control with synthesised events. These use real touches.

/** Stops the page's timers between the taps, so that a slow machine cannot stretch the gap. */
async function doubleTap(device, target, offsetY = 10) {
  const { clock, touchscreen } = device.page;
  const { x, y } = await device.findTouchPoint(target);
  await device.waitForTouchGuard();
  await clock.pauseAt(Date.now() + 30_000);
  await touchscreen.tap(x, y);
  await clock.runFor(200);
  await touchscreen.tap(x, y + offsetY);
  await clock.runFor(1000);
  await clock.resume();
}

test('a double tap on Start opens the match at 0–0', async ({ phone }) => {
  await phone.tapButton('Single device');
  await doubleTap(phone, phone.getButton('Start'));
  await expectScore(phone, 0, 0);
});

test("a double tap on +2 in Home's sheet gives Away no point", async ({ phone }) => {
  await phone.startMatch('Single device');
  await phone.longPress('half-home');
  await doubleTap(phone, phone.getById('add-2-home'));
  await expectScore(phone, 2, 0);
});

test('a quick second tap elsewhere counts', async ({ phone }) => {
  await phone.startMatch('Single device');
  await phone.longPress('half-home');
  await doubleTap(phone, phone.getById('add-2-home'), 60);
  await expectScore(phone, 2, 1);
});

test('a double tap on Clear all data leaves its question open on a small phone', async ({
  openDevice,
}) => {
  const phone = await openDevice('Small phone', { viewport: { width: 320, height: 568 } });
  await phone.tapButton('Settings');
  await doubleTap(phone, phone.getButton('Clear all data'));
  await expect(phone.getText('Clear all data?')).toBeVisible();
});
