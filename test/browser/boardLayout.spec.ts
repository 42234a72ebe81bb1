import { PHONE_LANDSCAPE, PHONE_PORTRAIT } from '../../dev/previewDevice';
import { expect, expectScore, test } from './fixtures';
import { resizeViewport, VIEWPORTS } from './screenAudit';
import { LONG_NAMES, openLinkedDevices, openTapBoard, SIMILAR_NAMES } from './screenStates/devices';
import { setClock } from './steps/scoring';

const LANDSCAPE_VIEWPORTS = [
  ...VIEWPORTS.filter(({ width, height }) => width > height),
  { width: 1024, height: 768 },
  { width: 1280, height: 800 },
];

/** Runs in the page. The digits are much shorter than their line box, and may be scaled to fit. */
function measureDigits(element) {
  const context = document.createElement('canvas').getContext('2d');
  const { fontSize, fontFamily } = getComputedStyle(element);
  context.font = `1000px ${fontFamily}`;
  const metrics = context.measureText('1');
  const box = element.getBoundingClientRect();
  const scale = (parseFloat(fontSize) / 1000) * (box.height / element.offsetHeight);
  const height = metrics.actualBoundingBoxAscent * scale;
  const lineHeight = (metrics.fontBoundingBoxAscent + metrics.fontBoundingBoxDescent) * scale;
  const range = document.createRange();
  range.selectNodeContents(element);
  const { left, right } = range.getBoundingClientRect();
  const top = box.top + metrics.fontBoundingBoxAscent * scale - height;
  return { left, right, top, height, lineCount: Math.round(box.height / lineHeight) };
}

/** Returns the box of an element's digits, once the score's pulse has finished. */
async function measureInk(device, testId) {
  const locator = device.getById(testId);
  if (testId.startsWith('score-')) {
    await expect(locator.locator('..')).toHaveCSS('transform', /none|matrix\(1, 0, 0, 1, 0, 0\)/);
  }
  return locator.evaluate(measureDigits);
}

/** `minShares` maps each test id to its digits' least share of the screen's height. */
async function expectDigitHeights(display, minShares, viewports = LANDSCAPE_VIEWPORTS) {
  for (const viewport of viewports) {
    await resizeViewport(display, viewport);
    for (const [testId, minShare] of Object.entries(minShares)) {
      const { height } = await measureInk(display, testId);
      expect
        .soft(height / viewport.height, `${testId} at ${viewport.width} × ${viewport.height}`)
        .toBeGreaterThanOrEqual(minShare);
    }
  }
}

function readHalfBoxes(device) {
  return Promise.all(['half-home', 'half-away'].map(id => device.getById(id).boundingBox()));
}

function haveOverlap(first, second) {
  const getOverlap = (start, length) =>
    Math.min(first[start] + first[length], second[start] + second[length]) -
    Math.max(first[start], second[start]);
  return getOverlap('x', 'width') > 0 && getOverlap('y', 'height') > 0;
}

test('the digits of a timed sport reach their minimum heights', async ({ controller, display }) => {
  await controller.tapId('add-3-home', 4);
  await expectScore(display, 12, 0);
  await expectDigitHeights(display, {
    'score-home': 0.42,
    clock: 0.18,
    period: 0.09,
    'foul-count-home': 0.09,
  });
});

test('the digits of a rally sport reach their minimum heights', async ({ openDevice }) => {
  const { display } = await openLinkedDevices(openDevice, { sport: 'volleyball' });
  await expectDigitHeights(display, { 'score-home': 0.42, 'games-won': 0.14, period: 0.09 });
  await expectDigitHeights(display, { 'score-home': 0.55 }, [PHONE_LANDSCAPE]);
});

test('the digits reach their minimum heights during a countdown', async ({ openDevice }) => {
  const { controller, display } = await openLinkedDevices(openDevice, { sport: 'tableTennis' });
  await controller.tapId('timeout-home');
  await controller.tapId('lengthen-countdown', 20);
  await expect(display.getById('countdown')).toHaveText(/^\d\d:\d\d$/);
  await expectDigitHeights(display, {
    'score-home': 0.42,
    countdown: 0.18,
    'games-won': 0.14,
    period: 0.09,
  });
});

test('a clock of 105:00 reaches its minimum height', async ({ openDevice }) => {
  const { controller, display } = await openLinkedDevices(openDevice, { sport: 'football' });
  await setClock(controller, '105', '0');
  await expect(display.getById('clock')).toHaveText('105:00');
  await expectDigitHeights(display, { clock: 0.18 });
});

test('a dark bar separates the two scores in landscape', async ({ openDevice }) => {
  const { display } = await openLinkedDevices(openDevice);
  for (const viewport of LANDSCAPE_VIEWPORTS) {
    await resizeViewport(display, viewport);
    const [home, away] = await readHalfBoxes(display);
    expect((away.x - home.width) / viewport.height).toBeGreaterThanOrEqual(0.03);
  }
});

test('tap mode draws the score, the clock and the period in that order of size', async ({
  openDevice,
}) => {
  const phone = await openTapBoard(openDevice);
  for (const viewport of VIEWPORTS) {
    await resizeViewport(phone, viewport);
    const [score, clock, period] = await Promise.all(
      ['score-home', 'clock', 'period'].map(testId => measureInk(phone, testId)),
    );
    expect(score.height).toBeGreaterThan(clock.height);
    expect(clock.height).toBeGreaterThan(period.height);
  }
});

test('a score of 108 fits its half at every size', async ({ controller, display }) => {
  await controller.tapId('add-3-home', 36);
  await expectScore(display, 108, 0);
  for (const viewport of VIEWPORTS) {
    await resizeViewport(display, viewport);
    const score = await measureInk(display, 'score-home');
    const [half] = await readHalfBoxes(display);
    expect(score.lineCount).toBe(1);
    expect(score.left).toBeGreaterThanOrEqual(0);
    expect(score.right).toBeLessThanOrEqual(half.width);
  }
});

for (const names of [[LONG_NAMES[0], 'Otters'], SIMILAR_NAMES]) {
  test(`${names.join(' and ')} are whole and of one size`, async ({ openDevice }) => {
    const phone = await openTapBoard(openDevice, { names });
    for (const viewport of VIEWPORTS) {
      await resizeViewport(phone, viewport);
      const [home, away] = await phone.page.getByTestId(/^team-name-/).evaluateAll(elements =>
        elements.map(element => {
          const fontSize = parseFloat(getComputedStyle(element).fontSize);
          return { fontSize, isCut: element.scrollHeight > element.clientHeight + fontSize / 2 };
        }),
      );
      expect(home.isCut).toBe(false);
      expect(away).toEqual(home);
    }
  });
}

test('digits keep their size and position as the score changes', async ({ openDevice }) => {
  const phone = await openTapBoard(openDevice);
  const { top, height } = await measureInk(phone, 'score-home');
  await phone.tapId('half-home', 11);
  const { left, right } = await measureInk(phone, 'score-home');
  await phone.tapId('half-home', 9);
  await expectScore(phone, 20, 0);
  await expect
    .poll(() => measureInk(phone, 'score-home'))
    .toMatchObject({ top, height, left, right });
});

for (const viewport of [PHONE_PORTRAIT, PHONE_LANDSCAPE, { width: 568, height: 320 }]) {
  test(`offers and a break move no tap area at ${viewport.width} × ${viewport.height}`, async ({
    openDevice,
  }) => {
    const phone = await openTapBoard(openDevice, { sport: 'tableTennis' });
    await resizeViewport(phone, viewport);
    const halves = await readHalfBoxes(phone);
    await phone.playScores([11, 0]);
    const offers = await phone.getById('offers').boundingBox();
    expect(halves.filter(half => haveOverlap(half, offers))).toEqual([]);
    await phone.tapButton(/break/i);
    await expect(phone.getById('countdown')).toBeVisible();
    expect(await readHalfBoxes(phone)).toEqual(halves);
  });
}

test("a tap on a game's winning score counts in the next game", async ({ openDevice }) => {
  const phone = await openTapBoard(openDevice, { sport: 'tableTennis' });
  await phone.playScores([11, 0], [0, 1]);
  await expectScore(phone, 0, 1);
});

test('a tap on the gesture hints scores for the team below them', async ({ openDevice }) => {
  const phone = await openTapBoard(openDevice);
  const { x, y, width, height } = await phone.getById('gesture-hints').boundingBox();
  await phone.waitForTouchGuard();
  await phone.page.touchscreen.tap(x + width / 2, y + height / 2);
  await expectScore(phone, 0, 1);
});

for (const [viewport, insets] of [
  [PHONE_PORTRAIT, { top: 47, right: 0, bottom: 34, left: 0 }],
  [PHONE_LANDSCAPE, { top: 0, right: 47, bottom: 21, left: 47 }],
]) {
  test(`notches and system bars cover nothing at ${viewport.width} × ${viewport.height}`, async ({
    controller,
    display,
  }) => {
    for (const device of [controller, display]) {
      await device.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await device.page.reload();
      await expectScore(device, 0, 0);
      await resizeViewport(device, viewport);
      const parts = device.page
        .getByRole('button')
        .or(device.page.getByTestId(/^(fouls-|period)/))
        .or(device.page.getByText(/^(Falcons|Otters|F|O)$/));
      for (const box of await parts.evaluateAll(elements =>
        elements.map(element => element.getBoundingClientRect().toJSON()),
      )) {
        expect(box.top).toBeGreaterThanOrEqual(insets.top);
        expect(box.left).toBeGreaterThanOrEqual(insets.left);
        expect(box.right).toBeLessThanOrEqual(viewport.width - insets.right);
        expect(box.bottom).toBeLessThanOrEqual(viewport.height - insets.bottom);
      }
    }
    expect((await measureInk(display, 'clock')).top).toBeGreaterThanOrEqual(insets.top);
  });
}

for (const [reducedMotion, isExpectedToMove] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the shake at 0 follows reduced motion: ${reducedMotion}`, async ({ openDevice }) => {
    const phone = await openDevice('Referee phone', { reducedMotion });
    await phone.startMatch('Single device');
    const { left } = await phone
      .getById('score-home')
      .evaluate(element => element.getBoundingClientRect().toJSON());
    await phone.getById('score-home').evaluate(element => {
      window.positions = [];
      new MutationObserver(() =>
        window.positions.push(element.getBoundingClientRect().left),
      ).observe(element.parentElement, { attributes: true });
    });
    await phone.swipe(phone.getById('half-home'), 0, 100);
    await phone.page.waitForTimeout(400);
    const positions = await phone.page.evaluate(() => window.positions);
    expect(positions.some(position => position !== left)).toBe(isExpectedToMove);
  });
}
