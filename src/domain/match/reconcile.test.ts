import { applyActions, playScores, startMatch } from '../../../test/support/matches';
import { listEffectiveEntries } from './entries';
import { reconcileWithBoard } from './reconcile';

const BASKET = { type: 'point', side: 'home', delta: 2 };
const FOUL = { type: 'foul', side: 'away', delta: 1 };

function copyRecord({ snapshot, events }) {
  return { snapshot, events: [...events] };
}

function reconcileAfter(replicatedSteps, lostSteps) {
  const player = applyActions(startMatch('basketball'), ...replicatedSteps);
  const replica = copyRecord(player);
  const { match, nowMs } = applyActions(player, ...lostSteps);
  return { board: match, replica, record: reconcileWithBoard(replica, match, nowMs) };
}

function listEntries({ snapshot, events }) {
  return listEffectiveEntries(snapshot.match.rules, events);
}

it('returns a current replica as it is', () => {
  const { replica, record } = reconcileAfter([BASKET], []);
  expect(record).toBe(replica);
});

describe('a board that is ahead', () => {
  const { board, record } = reconcileAfter([BASKET], [BASKET, FOUL, 'startClock', 'swapSides']);

  it('wins whole', () => {
    expect(record.snapshot.match).toEqual({ ...board, rev: board.rev + 1 });
  });

  it('adds one marked correction to the log', () => {
    expect(record.events.map(event => event.type)).toEqual(['point', 'boardCorrection']);
  });

  it('drops the undo steps', () => {
    expect(record.snapshot.undoSteps).toEqual([]);
  });

  it('credits the difference to the period, if no other began', () => {
    expect(listEntries(record).slice(1)).toMatchObject([
      { type: 'point', side: 'home', amount: 2, earliestPeriod: 1, period: 1 },
      { type: 'foul', side: 'away', amount: 1, earliestPeriod: 1, period: 1 },
    ]);
  });
});

it('invents no period for points that may lie in several', () => {
  const { match, nowMs } = applyActions(
    startMatch('basketball'),
    BASKET,
    'endPeriod',
    'endPeriod',
    BASKET,
  );
  expect(listEntries(reconcileWithBoard(null, match, nowMs))).toMatchObject([
    { amount: 4, earliestPeriod: 1, period: 3 },
  ]);
});

it('credits fouls to the period in which their count began', () => {
  expect(listEntries(reconcileAfter([], ['endPeriod', FOUL]).record)).toMatchObject([
    { type: 'foul', earliestPeriod: 2, period: 2 },
  ]);
});

it('cancels what the lost events undid', () => {
  const { record } = reconcileAfter([BASKET, BASKET, 'endPeriod', FOUL], ['undo', 'undo', 'undo']);
  expect(listEntries(record)).toMatchObject([{ eventId: 'match-0', amount: 2 }]);
});

describe.each([
  ['a stale replica', copyRecord],
  ['no replica', () => null],
])('with %s', (_name, createReplica) => {
  it.each(['badminton', 'volleyball', 'tableTennis'])('continues the serve in %s', sport => {
    const player = applyActions(startMatch(sport), { type: 'setServer', side: 'away' });
    const replica = createReplica(playScores(player, [2, 1]));
    player.playRallies('AAHH');
    const successor = Object.assign(
      startMatch(sport),
      reconcileWithBoard(replica, player.match, player.nowMs),
    );
    const listServers = scorer =>
      [...'AHAAHAHAHAHAHAHA'].map(winner => {
        scorer.playRallies(winner);
        return scorer.match.server;
      });
    expect(listServers(successor)).toEqual(listServers(player));
  });
});

it('forgets a choice of server that the board no longer has', () => {
  const player = startMatch('volleyball');
  const board = { ...player.match, rev: 9 };
  const replica = copyRecord(applyActions(player, { type: 'setServer', side: 'home' }));
  Object.assign(player, reconcileWithBoard(replica, board, player.nowMs));
  expect(applyActions(player, 'swapSides').match.server).toBeNull();
});
