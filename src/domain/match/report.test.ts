import { applyActions, playScores, startMatch } from '../../../test/support/matches';
import { buildMatchReport } from './report';

function listHomeScores({ match, events }) {
  return buildMatchReport(match, events).periods.map(({ scores }) => scores.home);
}

it('counts a basket after the horn in that quarter', () => {
  const player = applyActions(startMatch('basketball'), 'startClock');
  player.advanceTime(601_000);
  player.addPoints('home', 2);
  expect(listHomeScores(applyActions(player, 'endPeriod'))).toEqual([2, 0]);
});

it('takes a late correction from the period that had the point', () => {
  const player = applyActions(playScores(startMatch('football'), [2, 0]), 'endPeriod');
  player.addPoints('home', -1);
  expect(listHomeScores(player)).toEqual([1, 0]);
});

it('omits a game that was never played', () => {
  expect(
    listHomeScores(applyActions(playScores(startMatch('badminton'), [21, 5]), 'endMatch')),
  ).toEqual([21]);
});

it('keeps an undone point in the timeline but not in the lead', () => {
  const { match, events } = applyActions(playScores(startMatch('football'), [2, 0]), 'undo');
  const { timeline, leadSamples } = buildMatchReport(match, events);
  expect(timeline.map(entry => entry.isUndone)).toEqual([false, true, false]);
  expect(leadSamples).toEqual([{ period: 1, lead: 1 }]);
});
