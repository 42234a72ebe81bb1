import { buildReport } from '../../../test/support/finishedMatches';
import { applyActions, playScores, startMatch } from '../../../test/support/matches';
import { reconcileWithBoard } from './reconcile';
import { getCancellation, listNotableEntries } from './report';

function listHomeScores(player) {
  return buildReport(player).periods.map(({ scores }) => scores.home);
}

function listLeads(player) {
  return buildReport(player).leadSamples.map(({ lead }) => lead);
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
  const player = applyActions(playScores(startMatch('football'), [2, 0]), 'undo');
  const { timeline, leadSamples } = buildReport(player);
  expect(timeline.map(entry => entry.isUndone)).toEqual([false, true, false]);
  expect(leadSamples).toEqual([{ period: 1, lead: 1 }]);
});

it('counts no lead for a mistake that was taken back point by point', () => {
  const player = startMatch('basketball');
  [3, -1, -1, -1].forEach(delta => player.addPoints('home', delta));
  player.addPoints('away', 2);
  expect(listLeads(player)).toEqual([-2]);
});

it('starts the lead again in each game', () => {
  const player = playScores(startMatch('badminton', { targetScore: 2 }), [2, 0], [0, 1]);
  expect(listLeads(player)).toEqual([1, 2, -1]);
});

describe('a first-quarter basket that is given to the other team in the second', () => {
  function transferBasket() {
    const player = startMatch('basketball');
    player.addPoints('home', 3);
    applyActions(player, 'endPeriod').addPoints('home', 2);
    const eventId = player.events[0].id;
    player.applyAction({ type: 'correctEntry', eventId, correction: 'transfer' });
    return player;
  }

  it('is credited to the first quarter', () => {
    expect(buildReport(transferBasket()).periods.map(({ scores }) => scores)).toEqual([
      { home: 0, away: 3 },
      { home: 2, away: 0 },
    ]);
  });

  it('is no lead for the team that lost it', () => {
    expect(listLeads(transferBasket())).toEqual([-3, -1]);
  });

  it('is marked as corrected', () => {
    const { timeline } = buildReport(transferBasket());
    expect(timeline.map(getCancellation)).toEqual(['corrected', null, null, null]);
  });

  it('loses the mark when the correction is undone', () => {
    const { timeline } = buildReport(applyActions(transferBasket(), 'undo'));
    expect(timeline.map(getCancellation)).toEqual([null, null, null, 'undone', null]);
  });
});

it("takes only the resulting lead from a handover's correction", () => {
  const { match, nowMs } = playScores(startMatch('basketball'), [41, 38]);
  const { snapshot, events } = reconcileWithBoard(null, match, nowMs);
  expect(listLeads({ match: snapshot.match, events })).toEqual([3]);
});

it("omits the clock's starts and stops, and their undo, from the notable entries", () => {
  const player = applyActions(startMatch('basketball'), 'startClock', 'pauseClock', 'undo');
  player.addPoints('home', 2);
  applyActions(player, 'undo').advanceTime(601_000);
  expect(listNotableEntries(buildReport(player))).toMatchObject([
    { event: { type: 'point' } },
    { event: { type: 'undo' } },
    { event: { clockAction: 'timeUp' } },
  ]);
});
