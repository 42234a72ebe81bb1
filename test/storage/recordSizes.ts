import assert from 'node:assert';

import { hasGames } from '@domain/match/games';
import { SIDES } from '@domain/match/team';

import { createSampleSetup, MatchPlayer } from '../../dev/matchPlayer';
import { createSeededRandom, pickItem } from '../../dev/seededRandom';
import { openStorageOnDisk } from './storageScenario';

const EVENT_COUNT = 204;

function countBytes(key, value) {
  return Buffer.byteLength(key + value);
}

/** Has a real id, long names and two photos, and no cap that would end it early. */
function createLargeMatch(sport) {
  const setup = createSampleSetup(sport, { scoreCap: null });
  const [home, away] = SIDES.map((side, index) => ({
    ...setup[side],
    name: `Riverside Juniors Team ${index}`,
    photoUri: `${String(index).repeat(64)}.jpg`,
  }));
  return new MatchPlayer({ ...setup, home, away }, '7f1d4662724ae5e0');
}

function pickTimedAction(randomInt, { match, events }) {
  const side = pickItem(randomInt, SIDES);
  if (events.length > (EVENT_COUNT * match.period) / match.rules.periods) {
    return { type: 'endPeriod' };
  }
  return pickItem(randomInt, [
    { type: 'point', side, delta: pickItem(randomInt, match.rules.pointSteps) },
    { type: 'foul', side, delta: 1 },
    { type: match.clockRunning ? 'pauseClock' : 'startClock' },
  ]);
}

/** The teams win close games in turn, and stay level in the last one. */
function pickRallyAction({ match }) {
  const { homeScore, awayScore, period, rules } = match;
  const isDeciding =
    period < rules.periods && Math.min(homeScore, awayScore) >= rules.targetScore - 2;
  const side = SIDES[(isDeciding ? period : homeScore + awayScore) % 2];
  return { type: 'point', side, delta: 1 };
}

/** Plays and stores a match of 204 events. Sizes are in UTF-8, and include the keys. */
export function measureRecordSizes(sport, seed) {
  const randomInt = createSeededRandom(seed);
  const player = createLargeMatch(sport);
  const { storage, entries, keyValueStore } = openStorageOnDisk();
  storage.matches.addMatch(player);
  const actionBytes = [];
  keyValueStore.set = (key, value) => {
    actionBytes[actionBytes.length - 1] += countBytes(key, value);
    entries.set(key, value);
  };

  function applyAndSave(action) {
    const savedCount = player.events.length;
    player.nowMs += 1000 + randomInt(9000);
    player.applyAction(action);
    assert(
      player.events.length > savedCount,
      `Action ignored: sport=${sport}, type=${action.type}`,
    );
    actionBytes.push(0);
    storage.matches.saveUpdate({
      snapshot: player.snapshot,
      events: player.events.slice(savedCount),
    });
  }

  while (player.events.length < EVENT_COUNT - 1) {
    applyAndSave(
      hasGames(player.match.rules) ? pickRallyAction(player) : pickTimedAction(randomInt, player),
    );
  }
  applyAndSave({ type: 'endMatch' });
  return {
    maxActionBytes: Math.max(...actionBytes),
    matchBytes: [...entries].reduce((sum, entry) => sum + countBytes(...entry), 0),
  };
}
