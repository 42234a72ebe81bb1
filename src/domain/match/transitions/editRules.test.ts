import { applyActions, playScores, readClock, startMatch } from '../../../../test/support/matches';
import { isTimeUp } from '../clock';
import { formatEventReading } from '../clockText';
import { createSnapshot } from '../createSnapshot';
import { getRulesRefusal } from '../ruleEdits';

const POINT = { type: 'point', side: 'home', delta: 1 };
const TO_OVERTIME = Array(4).fill('endPeriod');

function editRules(player, changes) {
  return applyActions(player, { type: 'editRules', rules: { ...player.match.rules, ...changes } });
}

const playSteps = (sport, ...steps) => applyActions(startMatch(sport), ...steps);
const playBadminton = (...scores) =>
  playScores(startMatch('badminton', { targetScore: 15 }), ...scores);

/** 21–20 in a game to 21 that was level at the horn and now goes to 22. */
function playOnToTarget() {
  const player = startMatch('basketball', { periods: 1, targetScore: 21, playOnPoints: 2 });
  return applyActions(playScores(player, [20, 20]), 'startClock', 600_000, 'playOn', POINT);
}

it('plays the open game to a new target, and leaves the finished one', () => {
  const player = editRules(playBadminton([10, 15], [12, 9]), { targetScore: 21 });
  expect(playScores(player, [9, 0]).match.games).toEqual([
    { home: 10, away: 15 },
    { home: 21, away: 9 },
  ]);
});

it('is undoable', () => {
  const player = editRules(playBadminton([12, 9]), { targetScore: 21 });
  expect(applyActions(player, 'undo').match).toMatchObject({
    homeScore: 12,
    rules: { targetScore: 15 },
  });
});

it('logs nothing if no rule differs', () => {
  expect(editRules(playSteps('basketball', 'endPeriod'), {}).events).toHaveLength(1);
});

it.each([
  ['endsGame', { targetScore: 11 }, () => playBadminton([12, 9])],
  ['endsGame', { winBy: 1 }, () => playBadminton([15, 14])],
  ['endsGame', { periodSeconds: 720 }, playOnToTarget],
  ['endsMatch', { periods: 1 }, () => playBadminton([15, 0])],
  ['endsMatch', { periods: 3 }, () => playScores(startMatch('volleyball'), [25, 0], [25, 0])],
  ['endsMatch', { periods: 2 }, () => playSteps('basketball', 'endPeriod', 'endPeriod')],
  ['endsMatch', { overtimeSeconds: null }, () => playSteps('basketball', ...TO_OVERTIME)],
  ['endsPeriod', { periodSeconds: 300 }, () => playSteps('basketball', 'startClock', 300_000)],
  ['changesFinishedPeriods', { targetScore: null }, () => playBadminton([15, 0])],
  ['changesFinishedPeriods', { periodSeconds: null }, () => playSteps('football', 'endPeriod')],
  ['changesFinishedPeriods', { periods: 6 }, () => playSteps('basketball', ...TO_OVERTIME)],
])('refuses, with the reason %s, the change %j', (expectedRefusal, changes, play) => {
  const player = play();
  const { match, nowMs } = player;
  expect(getRulesRefusal(match, { ...match.rules, ...changes }, nowMs)).toBe(expectedRefusal);
  expect(editRules(player, changes).match).toBe(match);
});

it('accepts a change of another rule after the horn', () => {
  const player = playSteps('basketball', 'startClock', 600_000);
  expect(editRules(player, { foulLimit: 7 }).match.rules.foulLimit).toBe(7);
});

it('knows the server once a serve rule is added', () => {
  const player = playScores(startMatch('custom', { targetScore: 11 }), [1, 3]);
  expect(editRules(player, { serveRule: 'rallyWinner' }).match.server).toBe('away');
});

describe('a new period length', () => {
  it('keeps the elapsed time of a running clock', () => {
    const player = editRules(playSteps('basketball', 'startClock', 180_000), {
      periodSeconds: 480,
    });
    expect(readClock(applyActions(player, 10_000))).toBe('4:50');
  });

  it('gives time back after the horn', () => {
    const player = editRules(playSteps('basketball', 'startClock', 600_000), {
      periodSeconds: 720,
    });
    expect([readClock(player), isTimeUp(player.match)]).toEqual(['2:00', false]);
  });

  it('gives time back when it is undone after its horn', () => {
    const player = editRules(startMatch('basketball'), { periodSeconds: 300 });
    applyActions(player, 'startClock', 300_000, 'undo');
    expect([readClock(player), isTimeUp(player.match)]).toEqual(['5:00', false]);
  });

  it('leaves the readings of a finished period', () => {
    const player = playSteps('basketball', 'startClock', 540_000, POINT, 'endPeriod');
    const { match, events } = editRules(player, { periodSeconds: 480 });
    expect(formatEventReading(match.rules, events[1])).toBe('1:00');
  });

  it.each([
    [46, '45:00'],
    [26, '25:00'],
  ])(
    'of 25 minutes after a first half that ran %d starts the second at %s',
    (minutes, expected) => {
      const player = playSteps('football', 'startClock', minutes * 60_000, 'endPeriod');
      expect(readClock(editRules(player, { periodSeconds: 1500 }))).toBe(expected);
    },
  );

  it('applies to every period of a rematch', () => {
    const { match } = editRules(playSteps('basketball', 'endPeriod'), { periodSeconds: 480 });
    expect(readClock({ ...createSnapshot(match, 'rematch', 0), nowMs: 0 })).toBe('8:00');
  });
});
