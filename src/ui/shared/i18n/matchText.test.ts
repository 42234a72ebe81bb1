import { reconcileWithBoard } from '@domain/match/reconcile';

import { applyActions, playScores, startMatch } from '../../../../test/support/matches';
import { createI18n } from './createI18n';
import {
  describeCountdown,
  describeEnding,
  describeEvent,
  describeResult,
  describeRulesRefusal,
  formatResult,
  getEndPeriodLabel,
} from './matchText';

const { t } = createI18n(['en-GB']);

const playSport = (sport, ...scores) => playScores(startMatch(sport), ...scores);
const forfeitToAway = ending => ({ type: 'forfeitMatch', ending, winner: 'away' });
const playShootOut = () =>
  playScores(applyActions(playSport('football', [1, 1]), 'startPenalties'), [4, 3]);

it.each([
  [
    '21–15, 3–5 retired',
    'Winner: Otters',
    'Retired · score in games',
    playSport('badminton', [21, 15], [3, 5]),
    forfeitToAway('retired'),
  ],
  ['Walkover', 'Winner: Otters', 'Walkover', playSport('volleyball'), forfeitToAway('walkover')],
  ['1–0 abandoned', 'Abandoned', 'Abandoned', playSport('football', [1, 0]), 'abandonMatch'],
  ['1–1 (4–3 pens)', 'Winner: Falcons', '4–3 pens', playShootOut(), 'endMatch'],
  [
    '1–1 in sets, ended early',
    'Winner: Falcons',
    'Ended early · score in sets',
    playSport('volleyball', [25, 0], [0, 25], [5, 3]),
    'endMatch',
  ],
  [
    '5–3 in points, ended early',
    'Winner: Falcons',
    'Ended early · score in points',
    playSport('volleyball', [5, 3]),
    'endMatch',
  ],
  ['2–0', 'Winner: Falcons', null, playSport('badminton', [21, 0], [21, 0]), 'endMatch'],
  ['1–1', 'Draw', null, playSport('football', [1, 1]), 'endMatch'],
])(
  'words an ending as "%s", "%s" and "%s"',
  (expectedLine, expectedResult, expectedCaption, player, action) => {
    const { match } = applyActions(player, action);
    expect([formatResult(t, match), describeResult(t, match), describeEnding(t, match)]).toEqual([
      expectedLine,
      expectedResult,
      expectedCaption,
    ]);
  },
);

it('orders the penalties as the board orders the teams', () => {
  const { match } = applyActions(playShootOut(), 'endMatch');
  expect(describeEnding(t, match, ['away', 'home'])).toBe('3–4 pens');
});

it.each([
  ['en-GB', 'Anna', 'Winner: Anna'],
  ['fr-FR', 'Équipe A', 'Vainqueur\u00A0: Équipe A'],
])('in %s, names the winner %s without inflection', (languageTag, name, expectedText) => {
  const { match } = applyActions(playSport('football', [1, 0]), 'endMatch');
  expect(
    describeResult(createI18n([languageTag]).t, { ...match, home: { ...match.home, name } }),
  ).toBe(expectedText);
});

it.each([
  ['Otters time-out', [{ type: 'startTimeout', side: 'away' }]],
  [
    'Correction: Falcons +1 removed',
    [{ type: 'correctEntry', eventId: 'match-0', correction: 'remove' }],
  ],
  [
    'Correction: Falcons +1 given to Otters',
    [{ type: 'correctEntry', eventId: 'match-0', correction: 'transfer' }],
  ],
  ['Penalties started', ['startPenalties']],
  ['Otters penalty (0–1)', ['startPenalties', { type: 'point', side: 'away', delta: 1 }]],
  ['Falcons retired', [forfeitToAway('retired')]],
  ['Walkover for Otters', [forfeitToAway('walkover')]],
  ['Match abandoned', ['abandonMatch']],
])('words an event as "%s"', (expectedText, steps) => {
  const { match, events } = applyActions(playSport('custom', [1, 1]), ...steps);
  expect(describeEvent(t, match, events.at(-1))).toBe(expectedText);
});

it('marks the correction of a handover', () => {
  const { match, nowMs } = playSport('basketball', [41, 38]);
  const { events } = reconcileWithBoard(null, match, nowMs);
  expect(describeEvent(t, match, events[0])).toBe(
    'Correction: score taken from the display (41–38)',
  );
});

it.each([
  ['Time-out · Otters', { type: 'startTimeout', side: 'away' }],
  ['Warm-up', 'startWarmUp'],
])('labels a countdown "%s"', (expectedText, action) => {
  const { match } = applyActions(startMatch('basketball'), action);
  expect(describeCountdown(t, match, match.countdown)).toBe(expectedText);
});

it('names the game and the score in a refusal of new rules', () => {
  expect(describeRulesRefusal(t, playSport('badminton', [12, 9]).match, 'endsGame')).toBe(
    'Game 1 would already be won at 12–9. Set a higher target or cap.',
  );
});

it('offers End game in a timed game that is level at the horn', () => {
  const player = applyActions(startMatch('custom', { targetScore: 20 }), 'startClock', 600_000);
  expect(getEndPeriodLabel(t, player.match)).toBe('End game');
});
