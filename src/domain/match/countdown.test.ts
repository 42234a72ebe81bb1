import { applyActions, playScores, readClock, startMatch } from '../../../test/support/matches';
import { formatCountdown } from './clockText';
import { canStartWarmUp, getCountdownRemainingMs } from './countdown';
import { listSignals } from './signals';

const TIMEOUT = { type: 'startTimeout', side: 'home' };
const POINT = { type: 'point', side: 'home', delta: 1 };
const LONGER = { type: 'adjustCountdown', direction: 1 };
const SHORTER = { type: 'adjustCountdown', direction: -1 };

function playSteps(sport, ...steps) {
  return applyActions(startMatch(sport), ...steps);
}

function readCountdown({ match: { countdown }, nowMs }) {
  return (
    countdown && `${countdown.kind} ${formatCountdown(getCountdownRemainingMs(countdown, nowMs))}`
  );
}

describe('a time-out', () => {
  it.each([
    ['basketball', 'timeout 1:00'],
    ['football', null],
    ['badminton', null],
    ['volleyball', 'timeout 0:30'],
    ['tableTennis', 'timeout 1:00'],
    ['custom', 'timeout 1:00'],
  ])('in %s is %s', (sport, expected) => {
    expect(readCountdown(playSteps(sport, TIMEOUT))).toBe(expected);
  });

  it.each([
    ['basketball', [1, 2, 1, 2, 1, 1]],
    ['volleyball', [1, 1, 1]],
    ['tableTennis', [1, 2, 3]],
    ['custom', [1, 1, 1]],
  ])('taken in each period of %s is counted as %j', (sport, expectedCounts) => {
    const player = startMatch(sport);
    const counts = expectedCounts.map(() => {
      const count = applyActions(player, TIMEOUT).match.timeouts.home;
      applyActions(player, 'endPeriod');
      return count;
    });
    expect(counts).toEqual(expectedCounts);
  });

  it('stops the match clock, which stays stopped after it', () => {
    expect(readClock(playSteps('basketball', 'startClock', 10_000, TIMEOUT, 90_000))).toBe('9:50');
  });

  it('has no allowance', () => {
    const steps = Array(7).fill([TIMEOUT, 30_000]).flat();
    expect(playSteps('volleyball', ...steps).match.timeouts).toEqual({ home: 7, away: 0 });
  });

  it('is not counted again while it runs', () => {
    expect(playSteps('volleyball', TIMEOUT, 1000, TIMEOUT).match.timeouts.home).toBe(1);
  });

  it('is undone with its count, its countdown and its clock stop', () => {
    expect(
      playSteps('basketball', 'startClock', 10_000, TIMEOUT, 2000, 'undo').match,
    ).toMatchObject({
      timeouts: { home: 0 },
      countdown: null,
      clockRunning: true,
    });
  });
});

describe('a break', () => {
  it.each([
    ['basketball', {}, 1, 'break 2:00'],
    ['basketball', {}, 2, 'halfTime 15:00'],
    ['basketball', {}, 4, 'break 2:00'],
    ['football', {}, 1, 'halfTime 15:00'],
    ['badminton', {}, 1, 'break 2:00'],
    ['volleyball', {}, 1, 'break 3:00'],
    ['tableTennis', {}, 1, 'break 1:00'],
    ['custom', {}, 1, 'break 2:00'],
    ['basketball', { periodSeconds: 720 }, 2, 'halfTime 15:00'],
    ['basketball', { periodSeconds: 1200, periods: 2 }, 1, 'halfTime 15:00'],
    ['basketball', { periodSeconds: 600, periods: 2 }, 1, 'halfTime 10:00'],
    ['football', { periodSeconds: 1500 }, 1, 'halfTime 15:00'],
    ['basketball', { periodSeconds: 480 }, 2, 'halfTime 8:00'],
    ['football', { periodSeconds: 300 }, 1, 'halfTime 5:00'],
    ['custom', { periodSeconds: 10 }, 1, 'break 0:10'],
    ['volleyball', { periodSeconds: 60 }, 1, 'break 1:00'],
  ])('in %s with %j after period %d is %s', (sport, rules, period, expected) => {
    const steps = [...Array(period).fill('endPeriod'), 'startBreak'];
    expect(readCountdown(applyActions(startMatch(sport, rules), ...steps))).toBe(expected);
  });

  it('never starts by itself', () => {
    expect(playScores(startMatch('volleyball'), [25, 0]).match.countdown).toBeNull();
  });

  it('cannot start unless it is due', () => {
    expect(playSteps('basketball', 'startClock', 1000, 'startBreak').match.countdown).toBeNull();
  });

  it('started in added time leaves the next half ready', () => {
    const player = playSteps('football', 'startClock', 2_830_000, 'startBreak');
    expect([player.match.period, readClock(player), readCountdown(player)]).toEqual([
      2,
      '45:00',
      'halfTime 15:00',
    ]);
  });

  it.each([[[21, 5]], [[11, 5]]])('ends when the point that made it due at %j is undone', score => {
    const player = applyActions(playScores(startMatch('badminton'), score), 'startBreak');
    expect(player.match.countdown).not.toBeNull();
    expect(applyActions(player, 'undo').match.countdown).toBeNull();
  });

  it.each([
    [10_000, 'break 1:50'],
    [120_000, null],
  ])('ended by a stray point that is undone %d ms later is %s', (waitMs, expected) => {
    const player = playScores(startMatch('badminton'), [21, 5]);
    expect(readCountdown(applyActions(player, 'startBreak', POINT, waitMs, 'undo'))).toBe(expected);
  });
});

describe('a warm-up', () => {
  it('leaves the log empty', () => {
    const player = playSteps('badminton', 'startWarmUp', 1000);
    expect([readCountdown(player), player.events]).toEqual(['warmUp 1:59', []]);
  });

  it.each([[POINT], ['startClock'], ['endPeriod'], ['endMatch']])('cannot start after %j', step => {
    expect(canStartWarmUp(playSteps('basketball', step).match)).toBe(false);
  });
});

it.each([
  ['basketball', TIMEOUT, 'endCountdown', false],
  ['basketball', TIMEOUT, 'startClock', false],
  ['basketball', TIMEOUT, 'endMatch', false],
  ['basketball', TIMEOUT, 'suspend', false],
  ['basketball', 'startWarmUp', POINT, false],
  ['volleyball', TIMEOUT, POINT, false],
  ['basketball', TIMEOUT, POINT, true],
  ['volleyball', TIMEOUT, 'swapSides', true],
])('in %s, after %j and %j the countdown runs: %s', (sport, start, step, expected) => {
  expect(playSteps(sport, start, step).match.countdown !== null).toBe(expected);
});

describe('the length', () => {
  it.each([
    [[TIMEOUT, 10_000, LONGER], 'timeout 1:05'],
    [[TIMEOUT, ...Array(9).fill(SHORTER)], 'timeout 0:15'],
    [['endPeriod', 'startBreak', LONGER], 'break 3:00'],
    [['endPeriod', 'startBreak', LONGER, SHORTER, SHORTER], 'break 1:45'],
    [['startWarmUp', ...Array(70).fill(LONGER)], 'warmUp 60:00'],
  ])('changes in steps, within its range (%#)', (steps, expected) => {
    expect(readCountdown(playSteps('basketball', ...steps))).toBe(expected);
  });

  it('holds for later countdowns of that kind only', () => {
    const player = playSteps('basketball', TIMEOUT, SHORTER, SHORTER, 'endPeriod');
    expect(readCountdown(applyActions(player, 'startBreak'))).toBe('break 2:00');
    expect(readCountdown(applyActions(player, TIMEOUT))).toBe('timeout 0:30');
  });

  it('ends the countdown without a signal when it falls below the elapsed time', () => {
    expect(listSignals(playSteps('basketball', TIMEOUT, 50_000, SHORTER).match)).toEqual([]);
  });
});

it.each([
  ['countdownEnd', TIMEOUT, 60_000],
  ['timeUp', 'startClock', 600_000],
])('confirms the %s signal with the time at which it was due', (kind, start, lengthMs) => {
  const player = playSteps('basketball', start);
  const dueAt = player.nowMs + lengthMs;
  expect(listSignals(player.match)).toEqual([{ kind, dueAt, isConfirmed: false }]);
  player.advanceTime(lengthMs + 3000);
  expect(listSignals(player.match)).toEqual([{ kind, dueAt, isConfirmed: true }]);
});

describe.each([{ type: 'shiftWallClock' }, { type: 'takeOver', mode: 'single' }])(
  '$type',
  action => {
    function moveTime(player) {
      player.nowMs -= 3_600_000;
      return applyActions(player, { ...action, deltaMs: -3_600_000 });
    }

    it('keeps the running countdown', () => {
      expect(readCountdown(moveTime(playSteps('volleyball', TIMEOUT, 10_000)))).toBe(
        'timeout 0:20',
      );
    });

    it('keeps a countdown that undo brings back', () => {
      const player = moveTime(playSteps('volleyball', TIMEOUT, 10_000, POINT));
      expect(readCountdown(applyActions(player, 'undo'))).toBe('timeout 0:20');
    });

    it('keeps the age of past signals', () => {
      const player = moveTime(playSteps('basketball', 'startClock', 600_000, TIMEOUT, 70_000));
      expect(listSignals(player.match).map(({ dueAt }) => player.nowMs - dueAt)).toEqual([
        70_000, 10_000,
      ]);
    });
  },
);
