import axe from 'axe-core';

import { findIndistinctTeams } from './distinctTeams';
import { expect } from './fixtures';

export const VIEWPORTS = [
  [320, 568],
  [390, 844],
  [820, 1180],
  [1080, 1920],
].flatMap(([width, height]) => [
  { width, height },
  { width: height, height: width },
]);

const LAYOUT_TIMEOUT_MS = 3000;

// These are about a browser's Tab key. On a phone, a hidden view and a control's children are
// out of a screen reader's reach, and a scroll view needs no focus.
const BROWSER_ONLY_RULES = [
  'aria-hidden-focus',
  'nested-interactive',
  'scrollable-region-focusable',
];

export async function resizeViewport({ page }, viewport) {
  await page.setViewportSize(viewport);
  await waitForLayout(page);
}

/** Measured layouts take a few frames to settle. */
export async function waitForLayout(page) {
  await page.evaluate(async () => {
    for (let frame = 0; frame < 8; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Runs in the page. Lists targets under 44 points, and text that is cut off at the side. */
function findLayoutFaults() {
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = [];
  const isInSideScroller = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || isInSideScroller(element.parentElement));
  for (const element of root.querySelectorAll(
    'button, input, [role=radio], [role=checkbox], [role=switch]',
  )) {
    const { width, height } = element.getBoundingClientRect();
    const isTarget =
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[aria-hidden=true]');
    if (isTarget && Math.min(width, height) < 43.9) {
      faults.push(`Target of ${width} × ${height}: ${element.ariaLabel}`);
    }
  }
  for (const element of root.querySelectorAll('[dir=auto]')) {
    const { left, right } = element.getBoundingClientRect();
    if (
      element.checkVisibility({ visibilityProperty: true }) &&
      (left < -1 || right > window.innerWidth + 1) &&
      !isInSideScroller(element)
    ) {
      faults.push(`Text beyond the screen: ${element.textContent}`);
    }
  }
  return faults;
}

/** Runs in the page. Browsers have no system text size, so this applies Text's scaling props. */
function applyTextScale(scale) {
  for (const element of document.querySelectorAll('[dir=auto], input')) {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    let maxScale = Infinity;
    for (let depth = 0; depth < 5 && fiber; depth++, fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier = Infinity } = fiber.memoizedProps ?? {};
      maxScale = Math.min(maxScale, allowFontScaling === false ? 1 : maxFontSizeMultiplier);
    }
    if (maxScale > 1) {
      element.dataset.inlineFontSize ??= element.style.fontSize;
      element.style.fontSize = element.dataset.inlineFontSize;
      if (scale > 1) {
        element.style.fontSize = `${parseFloat(getComputedStyle(element).fontSize) * Math.min(scale, maxScale)}px`;
      }
    }
  }
}

async function findAccessibilityFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(options => window.axe.run(options), {
    resultTypes: ['violations'],
    rules: Object.fromEntries(BROWSER_ONLY_RULES.map(id => [id, { enabled: false }])),
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}

async function checkLayout({ page }, name) {
  // Polls, because an animation's transform changes bounding boxes until it ends.
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findLayoutFaults), { message: name, timeout: LAYOUT_TIMEOUT_MS })
    .toEqual([]);
  expect.soft(await page.evaluate(findIndistinctTeams), name).toEqual([]);
  if (process.env.SCREENSHOT_DIRECTORY) {
    await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${name}.png` });
  }
}

/** Checks the current screen in both themes, at every size, and at 200% text size. */
export async function auditScreen(device, screenName) {
  const { page } = device;
  const originalViewport = page.viewportSize();
  for (const viewport of [...VIEWPORTS, originalViewport]) {
    await resizeViewport(device, viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await checkLayout(
        device,
        `${screenName}-${viewport.width}x${viewport.height}-${colorScheme}`,
      );
      if (viewport === originalViewport) {
        expect
          .soft(await findAccessibilityFaults(page), `${screenName}, ${colorScheme}`)
          .toEqual([]);
      }
    }
  }
  await page.evaluate(applyTextScale, 2);
  await resizeViewport(device, originalViewport);
  await checkLayout(device, `${screenName}-large-text`);
  await page.evaluate(applyTextScale, 1);
}
