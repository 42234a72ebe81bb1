import type { MatchMode } from './match';
import type { Rules } from './rules';
import type { MatchSnapshot } from './snapshot';
import type { Side, Team, TeamProfile } from './team';

export interface MatchSetup {
  rules: Rules;
  home: TeamProfile;
  away: TeamProfile;
  mode: MatchMode;
  isRematch?: boolean;
}

export function createTeam(matchId: string, side: Side, profile: TeamProfile): Team {
  const { name, photoUri, colour } = profile;
  return { id: `${matchId}-${side}`, name, side, photoUri, colour };
}

export function createSnapshot(setup: MatchSetup, matchId: string, nowMs: number): MatchSnapshot {
  return {
    match: {
      id: matchId,
      sport: setup.rules.key,
      rules: { ...setup.rules, playedPeriodSeconds: [] },
      home: createTeam(matchId, 'home', setup.home),
      away: createTeam(matchId, 'away', setup.away),
      homeScore: 0,
      awayScore: 0,
      homeFouls: 0,
      awayFouls: 0,
      period: 1,
      games: [],
      playOnTarget: null,
      penalties: null,
      timeouts: { home: 0, away: 0 },
      server: null,
      sidesSwapped: false,
      clockMs: 0,
      clockRunning: false,
      clockStartedAt: null,
      timeUpAt: null,
      countdown: null,
      countdownEndedAt: null,
      countdownLengthsMs: {},
      dueBreak: null,
      isSwapDue: false,
      swappedStage: null,
      state: 'live',
      winner: null,
      ending: null,
      mode: setup.mode,
      createdAt: new Date(nowMs).toISOString(),
      finishedAt: null,
      rev: 1,
    },
    eventCount: 0,
    undoSteps: [],
    rallyWinners: '',
    serveChoices: [],
    isRematch: setup.isRematch ?? false,
    logTimeOffsetMs: 0,
  };
}
