import type { MatchAction } from '@domain/match/action';
import { applyMatchAction } from '@domain/match/applyAction';
import { createSnapshot, type MatchSetup } from '@domain/match/createSnapshot';
import type { ScoreEvent } from '@domain/match/event';
import type { Match } from '@domain/match/match';
import type { Rules, SportKey } from '@domain/match/rules';
import type { MatchSnapshot } from '@domain/match/snapshot';
import { TEAM_COLOURS, type Side } from '@domain/match/team';
import { SPORT_TEMPLATES } from '@domain/match/templates';

export const SAMPLE_START_MS = Date.UTC(2027, 0, 7, 18, 5);
const RALLY_DURATION_MS = 10_000;

export function createSampleSetup(sport: SportKey, rules: Partial<Rules> = {}): MatchSetup {
  return {
    rules: { ...SPORT_TEMPLATES[sport], ...rules },
    home: { name: 'Falcons', colour: TEAM_COLOURS.blue, photoUri: null },
    away: { name: 'Otters', colour: TEAM_COLOURS.orange, photoUri: null },
    mode: 'single',
  };
}

export function decodeSide(code: string | undefined): Side {
  return code === 'H' ? 'home' : 'away';
}

/** Plays a match through the shipped rules on simulated time. */
export class MatchPlayer {
  snapshot: MatchSnapshot;
  nowMs: number;
  readonly events: ScoreEvent[] = [];

  constructor(setup: MatchSetup, matchId: string = 'match', startMs: number = SAMPLE_START_MS) {
    this.snapshot = createSnapshot(setup, matchId, startMs);
    this.nowMs = startMs;
  }

  get match(): Match {
    return this.snapshot.match;
  }

  applyAction(action: MatchAction): void {
    const update = applyMatchAction(this.snapshot, action, this.nowMs, () => this.events);
    if (update) {
      this.snapshot = update.snapshot;
      this.events.push(...update.events);
    }
  }

  advanceTime(durationMs: number): void {
    this.nowMs += durationMs;
    this.applyAction({ type: 'checkClock' });
  }

  addPoints(side: Side, delta: number = 1): void {
    this.applyAction({ type: 'point', side, delta });
  }

  /** `winners` has an `H` or an `A` for each rally. */
  playRallies(winners: string): void {
    for (const code of winners) {
      this.advanceTime(RALLY_DURATION_MS);
      this.addPoints(decodeSide(code));
    }
  }
}
