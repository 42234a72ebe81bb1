import { isDeepStrictEqual } from 'node:util';

import { getElapsedMs } from '@domain/match/clock';
import { isDecidingGame } from '@domain/match/games';
import { getScores } from '@domain/match/match';
import { getPeriodEnding } from '@domain/match/periods';
import { buildMatchReport, sumPeriods } from '@domain/match/report';
import type { SideCounts } from '@domain/match/team';

import { createSampleSetup, decodeSide, MatchPlayer } from '../matchPlayer';
import type { RallyRecording, Recording, TimedRecording } from './recording';

/** Plays a recording through the shipped rules. Returns one line for each disagreement. */
export function replayRecording(recording: Recording): string[] {
  return 'rallies' in recording ? replayRallies(recording) : replayTimedMatch(recording);
}

function convertToPair({ home, away }: SideCounts): [number, number] {
  return [home, away];
}

function listDifferences(expected: object, actual: Record<string, unknown>): string[] {
  return Object.entries(expected)
    .filter(([name, value]) => !isDeepStrictEqual(value, actual[name]))
    .map(
      ([name, value]) =>
        `${name}: expected ${JSON.stringify(value)}, got ${JSON.stringify(actual[name])}`,
    );
}

function replayRallies({ sport, bestOf, rallies, servers, expected }: RallyRecording): string[] {
  const player = new MatchPlayer(createSampleSetup(sport, bestOf ? { periods: bestOf } : {}));
  for (const [index, winner] of [...rallies].entries()) {
    const { state, server } = player.match;
    if (state === 'finished') {
      return [`the match ended after ${index} of ${rallies.length} rallies`];
    }
    if (servers) {
      const side = decodeSide(servers[index]);
      const isToss = index === 0 || (server === null && isDecidingGame(player.match));
      if (isToss) {
        player.applyAction({ type: 'setServer', side });
      } else if (server !== side) {
        return [`server of rally ${index + 1}: expected ${side}, got ${server}`];
      }
    }
    player.playRallies(winner);
  }
  const { games, winner } = player.match;
  return listDifferences(expected, { games: games.map(convertToPair), winner });
}

function replayTimedMatch(recording: TimedRecording): string[] {
  const { sport, periods, periodSeconds, overtimeSeconds, events, expected } = recording;
  const player = new MatchPlayer(
    createSampleSetup(sport, {
      periods,
      periodSeconds,
      ...(overtimeSeconds ? { overtimeSeconds } : {}),
    }),
  );

  for (const [period, elapsedSeconds, type, side, delta] of events) {
    for (let count = period - player.match.period; count > 0; count--) {
      player.applyAction({ type: 'endPeriod' });
    }
    if (player.match.period !== period) {
      return [`an event is in period ${period}, but the match is in ${player.match.period}`];
    }
    player.applyAction({ type: 'startClock' });
    const waitMs = elapsedSeconds * 1000 - getElapsedMs(player.match, player.nowMs);
    player.advanceTime(Math.max(0, waitMs));
    player.applyAction(
      type === 'point' ? { type, side, delta } : { type, side, delta: delta < 0 ? -1 : 1 },
    );
  }
  playScorelessPeriods(player, overtimeSeconds !== undefined);
  player.applyAction({ type: 'endMatch' });

  const report = buildMatchReport(player.match, player.events);
  const periodScores = report.periods.map(totals => convertToPair(totals.scores));
  const extraPeriodScores = periodScores.slice(periods);
  return listDifferences(expected, {
    periodScores: expected.extraTime ? periodScores.slice(0, periods) : periodScores,
    extraTime:
      extraPeriodScores.length > 0
        ? extraPeriodScores.reduce((total, [home, away]) => [total[0] + home, total[1] + away])
        : undefined,
    final: convertToPair(getScores(player.match)),
    winner: player.match.winner,
    foulTotals: convertToPair(sumPeriods(report.periods, 'fouls')),
  });
}

/** Plays the periods after the last event, including one round of extra time if it is due. */
function playScorelessPeriods(player: MatchPlayer, hasOvertime: boolean): void {
  const playsExtraTime = hasOvertime && !player.match.rules.overtimeRepeats;
  const continuingEndings = playsExtraTime ? ['nextPeriod', 'overtimeOrDraw'] : ['nextPeriod'];
  while (continuingEndings.includes(getPeriodEnding(player.match))) {
    player.applyAction({ type: 'endPeriod' });
  }
}
