import { mkdirSync } from 'node:fs';

import { chromium, type Browser } from '@playwright/test';

import { getChromiumLaunchOptions } from '../node/chromium';
import { PHONE_LANDSCAPE, PreviewDevice } from '../previewDevice';
import { startProductionServer } from '../server/previewServer';

const OUTPUT_DIRECTORY = 'docs/screenshots';
/** Long enough for toasts to disappear. */
const SETTLE_MS = 3200;

async function captureScreen({ page }: PreviewDevice): Promise<string> {
  await page.waitForTimeout(SETTLE_MS);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

/** Saves columns of captured screens side by side, as one picture. */
async function saveComposite(browser: Browser, name: string, columns: string[][]): Promise<void> {
  const page = await browser.newPage({ viewport: { width: 2400, height: 1000 } });
  await page.setContent(`<style>
    main { display: inline-flex; gap: 28px; padding: 28px; background: #64748b; }
    div { display: flex; flex-direction: column; justify-content: space-between; }
    img { border-radius: 20px; }
  </style><main>${columns.map(images => `<div>${images.join('')}</div>`).join('')}</main>`);
  await page.locator('main').screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

async function takeScreenshots(browser: Browser, serverUrl: string): Promise<void> {
  const display = await PreviewDevice.create(browser, { colorScheme: 'dark' });
  const controller = await PreviewDevice.create(browser, { colorScheme: 'dark' });
  const single = await PreviewDevice.create(browser);
  await display.openApp(serverUrl, 'Gym tablet', '');
  await controller.openApp(serverUrl, 'Referee phone', '');
  await single.openApp(serverUrl, 'Teacher phone', '');

  await single.loadSampleMatches();
  const home = await captureScreen(single);
  await single.getById('recent-match').first().tap();
  const summary = await captureScreen(single);
  await single.tapButton('Back');
  await single.startMatch('Single device', { sport: 'volleyball', names: ['Year 9', 'Year 10'] });
  await single.tapButton('Menu', 'Edit teams');
  for (const [side, colour] of Object.entries({ home: 'Purple', away: 'Yellow' })) {
    await single.tapId(`photo-${side}`);
    await single.selectOption(colour);
  }
  await single.tapId('confirm');
  await single.playScores([25, 21], [22, 25], [27, 25], [19, 25], [14, 13]);
  await single.page.setViewportSize(PHONE_LANDSCAPE);

  await display.tapButton('Be the display');
  await controller.tapButton('Be the controller');
  await controller.fillSetup({});
  await controller.getById('name-away').blur();
  const [passcode, setup] = await Promise.all([captureScreen(display), captureScreen(controller)]);
  await saveComposite(browser, 'screens', [[home], [setup], [passcode], [summary]]);

  await controller.tapButton('Start');
  await controller.enterPasscode();
  await controller.tapButton('Next period', 'Next period');
  await controller.tapId('timeout-home');
  await controller.tapId('end-countdown');
  await controller.tapId('clock-toggle');
  const tapCounts = { 'foul-add-home': 5, 'foul-add-away': 2, 'add-2-away': 19, 'add-3-home': 14 };
  for (const [testId, count] of Object.entries(tapCounts)) {
    await controller.tapId(testId, count);
  }
  await display.page.setViewportSize(PHONE_LANDSCAPE);
  const [board, tapMode, remote] = await Promise.all([
    captureScreen(display),
    captureScreen(single),
    captureScreen(controller),
  ]);
  await saveComposite(browser, 'scoring', [[board, tapMode], [remote]]);
}

async function updateScreenshots(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const server = await startProductionServer();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    await takeScreenshots(browser, server.url);
  } finally {
    await browser.close();
    await server.close();
  }
}

updateScreenshots();
