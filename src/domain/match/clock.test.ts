import { SAMPLE_START_MS } from '../../../dev/matchPlayer';
import { applyActions, readClock, startMatch } from '../../../test/support/matches';
import { isTimeUp } from './clock';
import { formatReading, getNextTickDelayMs } from './clockText';

function runClock(sport, durationMs) {
  const player = applyActions(startMatch(sport), 'startClock');
  player.advanceTime(durationMs);
  return player;
}

describe('counting down', () => {
  it('stops at 0 and pauses the match without ending the period', () => {
    expect(runClock('basketball', 700_000).match).toMatchObject({
      clockMs: 600_000,
      clockRunning: false,
      state: 'paused',
      period: 1,
    });
  });

  it('dates the stop to the moment that 0 passed', () => {
    expect(Date.parse(runClock('basketball', 700_000).events.at(-1).at)).toBe(
      SAMPLE_START_MS + 600_000,
    );
  });

  it('cannot be started at 0', () => {
    expect(applyActions(runClock('basketball', 600_000), 'startClock').match.clockRunning).toBe(
      false,
    );
  });

  it('runs out again after time is put back', () => {
    const player = runClock('basketball', 600_000);
    player.applyAction({ type: 'setClock', readingMs: 500 });
    applyActions(player, 'startClock').advanceTime(499);
    expect(player.match.timeUpAt).toBeNull();
    player.advanceTime(1);
    expect(player.match.timeUpAt).toBe(player.nowMs);
  });

  it('cannot be nudged above the period length', () => {
    const player = startMatch('basketball');
    player.applyAction({ type: 'nudgeClock', deltaMs: 1000 });
    expect(player.events).toEqual([]);
  });
});

describe('counting up', () => {
  it('signals once and runs on', () => {
    const player = runClock('football', 2_760_000);
    player.advanceTime(60_000);
    expect(player.events.filter(event => event.clockAction === 'timeUp')).toHaveLength(1);
    expect(readClock(player)).toBe('47:00');
  });

  it.each([
    [2_699_000, false],
    [2_760_000, true],
  ])('set to %d ms, is in added time: %s', (readingMs, expected) => {
    const { match } = applyActions(runClock('football', 5000), { type: 'setClock', readingMs });
    expect(isTimeUp(match)).toBe(expected);
  });

  it.each([
    [1, '45:00'],
    [2, '90:00'],
    [3, '105:00'],
  ])('reads on after %d periods from %s', (periodCount, expectedText) => {
    expect(
      readClock(
        applyActions(runClock('football', 2_900_000), ...Array(periodCount).fill('endPeriod')),
      ),
    ).toBe(expectedText);
  });
});

it.each(['basketball', 'football'])('keeps running from a set time in %s', sport => {
  const player = runClock(sport, 5000);
  player.applyAction({ type: 'setClock', readingMs: 270_000 });
  expect([readClock(player), player.match.clockRunning]).toEqual(['4:30', true]);
});

it('never has negative elapsed time', () => {
  expect(readClock(runClock('football', -60_000))).toBe('0:00');
});

it.each([
  [599_001, 'down', '10:00', 1],
  [60_001, 'down', '1:01', 1],
  [60_000, 'down', '1:00', 100],
  [59_950, 'down', '1:00', 50],
  [59_900, 'down', '59.9', 100],
  [1, 'down', '0.1', 1],
  [59_999, 'up', '0:59', 1],
  [6_000_000, 'up', '100:00', 1000],
])(
  'shows %d ms counting %s as %s for %d ms',
  (readingMs, direction, expectedText, expectedDelayMs) => {
    expect(formatReading(readingMs, direction)).toBe(expectedText);
    expect(getNextTickDelayMs(readingMs, direction)).toBe(expectedDelayMs);
  },
);
