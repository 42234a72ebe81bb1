import type { MatchRepository } from '@data/storage/matchRepository';
import { hasGames } from '@domain/match/games';
import { getPeriodEnding } from '@domain/match/periods';
import type { SportKey } from '@domain/match/rules';
import { SIDES, TEAM_COLOURS } from '@domain/match/team';

import { createSampleSetup, MatchPlayer } from './matchPlayer';
import { createSeededRandom, pickItem, type RandomInt } from './seededRandom';

const HOUR_MS = 3_600_000;

type SampleTeam = [name: string, colour: keyof typeof TEAM_COLOURS];

const FIXTURES: [SportKey, SampleTeam, SampleTeam][] = [
  ['basketball', ['Falcons', 'blue'], ['Otters', 'orange']],
  ['volleyball', ['Year 9', 'purple'], ['Year 10', 'teal']],
  ['football', ['Rovers', 'red'], ['Harbour', 'teal']],
  ['badminton', ['North', 'green'], ['South', 'slate']],
  ['tableTennis', ['Table 1', 'blue'], ['Table 2', 'green']],
];

function playTimedPeriod(player: MatchPlayer, randomInt: RandomInt): void {
  const { pointSteps } = player.match.rules;
  const isHighScoring = pointSteps.length > 1;
  player.applyAction({ type: 'startClock' });
  while (player.match.timeUpAt === null) {
    player.advanceTime(1000 + randomInt(isHighScoring ? 48_000 : 500_000));
    const side = pickItem(randomInt, SIDES);
    if (randomInt(10) < (isHighScoring ? 7 : 2)) {
      player.addPoints(side, pickItem(randomInt, pointSteps));
    } else {
      player.applyAction({ type: 'foul', side, delta: 1 });
    }
    if (randomInt(30) === 0) {
      player.applyAction({ type: 'undo' });
    }
  }
  const hasNextPeriod = getPeriodEnding(player.match) === 'nextPeriod';
  player.applyAction({ type: hasNextPeriod ? 'endPeriod' : 'endMatch' });
}

/** Plays one of the fixtures to its end with random points. */
function playSampleMatch(index: number, startMs: number, seed: number): MatchPlayer {
  const [sport, ...teams] = FIXTURES[index % FIXTURES.length]!;
  const [home, away] = teams.map(([name, colour]) => ({
    name,
    colour: TEAM_COLOURS[colour],
    photoUri: null,
  }));
  const randomInt = createSeededRandom(seed + index);
  const setup = { ...createSampleSetup(sport), home: home!, away: away! };
  const player = new MatchPlayer(setup, `sample-${startMs}`, startMs);
  while (player.match.state !== 'finished') {
    if (hasGames(setup.rules)) {
      player.playRallies(pickItem(randomInt, ['H', 'A']));
    } else {
      playTimedPeriod(player, randomInt);
    }
  }
  return player;
}

/** Stores `count` finished matches, about ten hours apart and ending before `nowMs`. */
export function storeSampleMatches(
  matches: MatchRepository,
  count: number,
  nowMs: number,
  seed: number = 1,
): void {
  for (let index = count - 1; index >= 0; index--) {
    matches.addMatch(playSampleMatch(index, nowMs - (2 + index * 10.25) * HOUR_MS, seed));
  }
}
