import { screen, within } from '@testing-library/react-native';

import { advanceTime } from '../../../../../test/support/renderApp';
import { applyActions, playScores, renderMatch } from '../../../../../test/support/scoringScreens';
import { TWO_SETS_ALL } from '../../../../../test/support/matches';
import { layOutWithYoga, listLayoutFaults } from '../../../../../test/support/yogaLayout';

const SMALL_PORTRAIT = { width: 320, height: 568, verticalInsets: 24 };
const WINDOWS = [
  SMALL_PORTRAIT,
  { width: 568, height: 320 },
  { width: 360, height: 740, verticalInsets: 72 },
  { width: 640, height: 360, verticalInsets: 24 },
  { width: 390, height: 844, verticalInsets: 81 },
  { width: 820, height: 1180, verticalInsets: 44 },
  { width: 960, height: 600, verticalInsets: 72 },
];

const NAMES = ['Riverside Juniors A', 'Riverside Juniors B'];
const FOUL = { type: 'foul', side: 'home', delta: 1 };
const TIMEOUT = { type: 'startTimeout', side: 'home' };

const STATES = {
  'a running clock at 108–99 with a team at its foul limit': {
    sport: 'basketball',
    play(device) {
      applyActions(device, 'startClock', ...Array(5).fill(FOUL));
      playScores(device, [108, 99]);
    },
  },
  'a time-out in overtime': {
    sport: 'basketball',
    play: device => applyActions(device, ...Array(4).fill('endPeriod'), TIMEOUT),
  },
  'the horn at half-time': {
    sport: 'basketball',
    async play(device) {
      applyActions(device, 'endPeriod', { type: 'setClock', readingMs: 100 }, 'startClock');
      await advanceTime(device, 100);
    },
  },
  'extra time at 105:00': {
    sport: 'football',
    play: device => applyActions(device, ...Array(3).fill('endPeriod')),
  },
  'a shoot-out': { sport: 'football', play: device => applyActions(device, 'startPenalties') },
  'every offer before a deciding set': {
    sport: 'volleyball',
    play: device => playScores(device, ...TWO_SETS_ALL),
  },
  'a time-out at game point, with a foul': {
    sport: 'tableTennis',
    play(device) {
      applyActions(device, { type: 'setServer', side: 'home' });
      playScores(device, [10, 9]);
      applyActions(device, FOUL, TIMEOUT);
    },
  },
  'a final': { sport: 'basketball', play: device => applyActions(device, 'endMatch') },
};

async function renderState(stateName, language = 'en-US') {
  const { sport, play } = STATES[stateName];
  await play(await renderMatch('Controller', sport, { names: NAMES, language }));
}

async function measureFrames(window = SMALL_PORTRAIT) {
  const boxes = await layOutWithYoga('controller', window);
  return name =>
    boxes.find(({ props }) =>
      [props.testID, props['aria-label'], props.accessibilityLabel].includes(name),
    ).frame;
}

/** Its text may be cut, since it shows a device name of any length. */
function isInLinkStatus({ parent }) {
  return parent !== null && (parent.props.testID === 'link-status' || isInLinkStatus(parent));
}

describe.each(['en-US', 'fr-FR'])('under Yoga, in %s', language => {
  it.each(Object.keys(STATES))('%s fits every window', async stateName => {
    await renderState(stateName, language);
    const faults = [];
    for (const window of WINDOWS) {
      const boxes = await layOutWithYoga('controller', window);
      const windowFaults = listLayoutFaults(boxes.filter(box => !isInLinkStatus(box)));
      faults.push(...windowFaults.map(fault => `${window.width}×${window.height} ${fault}`));
    }
    expect(faults).toEqual([]);
  });
});

it.each(WINDOWS.slice(0, 2))('makes Start at least 96 high at $width×$height', async window => {
  await renderMatch('Controller');
  const getFrame = await measureFrames(window);
  expect(getFrame('clock-toggle').height).toBeGreaterThanOrEqual(96);
});

it('keeps Reset more than two fingers from Start', async () => {
  await renderMatch('Controller');
  const getFrame = await measureFrames();
  const reset = getFrame('Reset clock');
  expect(getFrame('clock-toggle').x - (reset.x + reset.width)).toBeGreaterThan(88);
});

it("leaves Undo's neighbours the share of the row that they have in a browser", async () => {
  await renderMatch('Controller');
  const getFrame = await measureFrames();
  expect(getFrame('end-match').width).toBeCloseTo(0.27 * 308, 0);
});

it('moves no point button when offers and a countdown appear', async () => {
  const device = await renderMatch('Controller');
  const frameBefore = (await measureFrames())('add-1-home');
  applyActions(device, 'endPeriod', 'endPeriod', 'startBreak');
  expect((await measureFrames())('add-1-home')).toEqual(frameBefore);
});

it("does not render the mirror's names again when offers resize it", async () => {
  const window = { width: 390, height: 844 };
  const device = await renderMatch('Controller', 'badminton');
  await measureFrames(window);
  const nameProps = within(screen.getByTestId('mirror-home')).getByText('Falcons').props;
  playScores(device, [1, 0]);
  await measureFrames(window);
  expect(within(screen.getByTestId('mirror-home')).getByText('Falcons').props).toBe(nameProps);
});

it.each(['W'.repeat(24), 'Williamsville Phillies'])('measures %s to fit the mirror', async name => {
  await renderMatch('Controller', 'basketball', { names: [name, 'Otters'] });
  const boxes = await layOutWithYoga('controller', SMALL_PORTRAIT);
  expect(listLayoutFaults(boxes.filter(box => !isInLinkStatus(box)))).toEqual([]);
});

it('makes the foul button smaller in a sport without a foul limit', async () => {
  const device = await renderMatch('Controller');
  const widthWithLimit = (await measureFrames())('foul-add-home').width;
  applyActions(device, { type: 'editRules', rules: { ...device.match.rules, foulLimit: null } });
  expect((await measureFrames())('foul-add-home').width).toBeLessThan(widthWithLimit);
});

it.each(WINDOWS)("makes +1 the largest of a team's buttons at $width×$height", async window => {
  await renderMatch('Controller');
  const getFrame = await measureFrames(window);
  const [pointArea, ...otherAreas] = ['add-1', 'add-3', 'foul-add', 'timeout']
    .map(prefix => getFrame(`${prefix}-home`))
    .map(({ width, height }) => width * height);
  expect(pointArea).toBeGreaterThan(Math.max(...otherAreas));
});
