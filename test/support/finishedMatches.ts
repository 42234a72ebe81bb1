import { buildMatchReport } from '@domain/match/report';

import { applyActions, playScores, startMatch } from './matches';
import { Simulation } from './simulation';

export function createDeviceWith(...records) {
  const device = new Simulation().addDevice();
  records.forEach(record => device.storage.matches.addMatch(record));
  return device;
}

export function buildReport({ match, events }) {
  return buildMatchReport(match, events);
}

export function renameTeams(player, homeName, awayName = player.match.away.name) {
  const { home, away } = player.match;
  player.applyAction({
    type: 'editTeams',
    home: { ...home, name: homeName },
    away: { ...away, name: awayName },
  });
  return player;
}

function forfeitToAway(player, ending) {
  player.applyAction({ type: 'forfeitMatch', ending, winner: 'away' });
  return player;
}

/** Functions that play a match to each kind of ending. */
export const ENDINGS = {
  /** Home wins 3–2 with 100 points against 109. */
  normal: () =>
    playScores(startMatch('volleyball'), [25, 23], [17, 25], [25, 23], [18, 25], [15, 13]),
  secondOvertime() {
    const player = startMatch('basketball');
    for (let period = 1; period <= 5; period++) {
      applyActions(playScores(player, [10, 10]), 'endPeriod');
    }
    return applyActions(playScores(player, [12, 10]), 'endMatch');
  },
  retired: () => forfeitToAway(playScores(startMatch('badminton'), [21, 15], [3, 5]), 'retired'),
  walkover: () => forfeitToAway(playScores(startMatch('badminton'), [1, 0]), 'walkover'),
  abandoned: () => applyActions(playScores(startMatch('football'), [1, 0]), 'abandonMatch'),
  penalties() {
    const player = applyActions(playScores(startMatch('football'), [1, 1]), 'endPeriod');
    applyActions(player, 'startPenalties');
    return applyActions(playScores(player, [4, 3]), 'endMatch');
  },
  earlyInSets: () =>
    applyActions(playScores(startMatch('volleyball'), [25, 20], [20, 25]), 'endMatch'),
  earlyInPoints: () => applyActions(playScores(startMatch('volleyball'), [5, 3]), 'endMatch'),
};
