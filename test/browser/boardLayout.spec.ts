import { PHONE_LANDSCAPE, PHONE_PORTRAIT } from '../../dev/previewDevice';
import { expect, expectScore, test } from './fixtures';
import { resizeViewport, VIEWPORTS } from './screenAudit';

/** Returns the box of the drawn glyphs, which is much shorter than the line box. */
async function measureInk(locator) {
  // Lets the score's pulse finish.
  await locator.page().waitForTimeout(400);
  return locator.evaluate(element => {
    const context = document.createElement('canvas').getContext('2d');
    const { fontSize, fontFamily } = getComputedStyle(element);
    context.font = `${fontSize} ${fontFamily}`;
    const metrics = context.measureText(element.textContent);
    const { top, left, right, height } = element.getBoundingClientRect();
    const baseline = top + metrics.fontBoundingBoxAscent;
    return {
      left,
      right,
      top: baseline - metrics.actualBoundingBoxAscent,
      bottom: baseline + metrics.actualBoundingBoxDescent,
      lineCount: Math.round(
        height / (metrics.fontBoundingBoxAscent + metrics.fontBoundingBoxDescent),
      ),
    };
  });
}

test("two digits fill at least 55% of a landscape screen's height", async ({
  controller,
  display,
}) => {
  await controller.tapId('add-3-home', 14);
  for (const viewport of [PHONE_LANDSCAPE, { width: 1920, height: 1080 }]) {
    await resizeViewport(display, viewport);
    const { top, bottom } = await measureInk(display.getById('score-home'));
    expect((bottom - top) / viewport.height).toBeGreaterThanOrEqual(0.55);
  }
});

test("a name of 24 W's and a score of 108 fit at every size", async ({ phone }) => {
  const name = 'W'.repeat(24);
  await phone.startMatch('Single device', { names: [name, 'Otters'] });
  await phone.tapId('half-home', 108);
  for (const viewport of VIEWPORTS) {
    await resizeViewport(phone, viewport);
    const score = await measureInk(phone.getById('score-home'));
    const half = await phone.getById('half-home').boundingBox();
    const nameBox = await phone.getById('half-home').getByText(name).boundingBox();
    expect(score.lineCount).toBe(1);
    expect(Math.min(score.left, nameBox.x, nameBox.y)).toBeGreaterThanOrEqual(0);
    expect(Math.max(score.right, nameBox.x + nameBox.width)).toBeLessThanOrEqual(half.width);
    expect(nameBox.y + nameBox.height).toBeLessThanOrEqual(score.top);
  }
});

test('digits keep their position as the score changes', async ({ phone }) => {
  await phone.startMatch('Single device');
  await phone.tapId('half-home', 11);
  const { left, right } = await measureInk(phone.getById('score-home'));
  await phone.tapId('half-home', 29);
  expect(await measureInk(phone.getById('score-home'))).toMatchObject({ left, right });
});

test("the controller's buttons are all on screen, and those that score are the largest", async ({
  controller,
}) => {
  for (const viewport of VIEWPORTS) {
    await resizeViewport(controller, viewport);
    const buttons = await controller.page.getByRole('button').evaluateAll(elements =>
      elements.map(element => ({
        isScoring: /^add-/.test(element.dataset.testid),
        ...element.getBoundingClientRect().toJSON(),
      })),
    );
    const listAreas = isScoring =>
      buttons
        .filter(button => button.isScoring === isScoring)
        .map(({ width, height }) => width * height);
    expect(Math.max(...buttons.map(button => button.bottom))).toBeLessThanOrEqual(viewport.height);
    expect(Math.min(...listAreas(true))).toBeGreaterThan(Math.max(...listAreas(false)));
  }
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
        .or(device.page.getByTestId(/^(fouls-|clock|period)/))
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
  });
}

for (const [reducedMotion, isExpectedToMove] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the shake at 0 follows reduced motion: ${reducedMotion}`, async ({ openDevice }) => {
    const phone = await openDevice('Referee phone', { reducedMotion });
    await phone.startMatch('Single device');
    const { left } = await measureInk(phone.getById('score-home'));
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
