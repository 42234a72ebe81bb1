import { buildReport, ENDINGS } from '../../../test/support/finishedMatches';
import { applyActions, playScores, startMatch } from '../../../test/support/matches';
import { formatScore } from './outcome';
import { reconcileWithBoard } from './reconcile';
import { buildMatchReport } from './report';
import { listFoulColumns, listScoreColumns } from './reportTables';

function listScores(player) {
  return listScoreColumns(buildReport(player)).map(({ counts }) => formatScore(counts));
}

it('sums a match of sets up by the sets won', () => {
  expect(listScoreColumns(buildReport(ENDINGS.normal())).slice(5)).toEqual([
    { heading: 'gamesWon', counts: { home: 3, away: 2 }, winner: 'home' },
  ]);
});

it('does not repeat the only game as a total', () => {
  const player = playScores(startMatch('badminton', { periods: 1 }), [21, 15]);
  expect(listScores(player)).toEqual(['21–15']);
});

it('emphasises neither an unfinished game nor the games of a side that retired', () => {
  const columns = listScoreColumns(buildReport(ENDINGS.retired()));
  expect(columns.map(({ winner }) => winner)).toEqual(['home', null, null]);
});

it('keeps penalties apart from the total', () => {
  expect(listScoreColumns(buildReport(ENDINGS.penalties())).slice(2)).toEqual([
    { heading: 'total', counts: { home: 1, away: 1 }, winner: null },
    { heading: 'penalties', counts: { home: 4, away: 3 }, winner: 'home' },
  ]);
});

it('has no scores for a walkover', () => {
  expect(listScores(ENDINGS.walkover())).toEqual([]);
});

it("keeps the board's total when an event is missing", () => {
  const { match, events } = applyActions(playScores(startMatch('football'), [2, 0]), 'endPeriod');
  expect(listScores({ match, events: events.slice(1) }).at(-1)).toBe('2–0');
});

it('joins the periods whose events a handover lost', () => {
  const player = applyActions(playScores(startMatch('basketball'), [10, 8]), 'endPeriod');
  const replica = { snapshot: player.snapshot, events: [...player.events] };
  playScores(applyActions(playScores(player, [5, 5]), 'endPeriod'), [2, 0]);
  const { snapshot, events } = reconcileWithBoard(replica, player.match, player.nowMs);
  expect(listScoreColumns(buildMatchReport(snapshot.match, events))).toMatchObject([
    { heading: { firstPeriod: 1, lastPeriod: 1 }, counts: { home: 10, away: 8 } },
    { heading: { firstPeriod: 2, lastPeriod: 3 }, counts: { home: 7, away: 5 } },
    { heading: 'total', counts: { home: 17, away: 13 } },
  ]);
});

it('totals fouls across the resets between quarters', () => {
  const player = startMatch('basketball');
  const foul = { type: 'foul', side: 'away', delta: 1 };
  [foul, foul, { type: 'endPeriod' }, foul].forEach(action => player.applyAction(action));
  expect(listFoulColumns(buildReport(player)).map(({ counts }) => counts.away)).toEqual([2, 1, 3]);
});
