import type { Entry } from './entries';
import { getGameTarget, hasGames, isDecidingGame } from './games';
import { isInPlay, type Match } from './match';
import type { Rules } from './rules';
import type { ServeChoice } from './playState';
import type { MatchSnapshot } from './snapshot';
import { getLeader, getOpponent, type Side } from './team';

const RALLY_CODES: Record<Side, string> = { home: 'H', away: 'A' };

export function hasServe(rules: Rules): boolean {
  return hasGames(rules) && rules.serveRule !== 'none';
}

/** Appends a rally won by `side`, or for a negative `delta` removes the last one that it won. */
export function recordRally(rallyWinners: string, side: Side, delta: number): string {
  if (delta > 0) {
    return rallyWinners + RALLY_CODES[side];
  }
  const index = rallyWinners.lastIndexOf(RALLY_CODES[side]);
  return index < 0 ? rallyWinners : rallyWinners.slice(0, index) + rallyWinners.slice(index + 1);
}

/** Returns the open game's `rallyWinners` as the log's effective entries give them. */
export function deriveRallyWinners(match: Match, entries: Entry[]): string {
  if (!hasServe(match.rules)) {
    return '';
  }
  return entries
    .filter(entry => entry.type === 'point' && entry.period === match.period)
    .map(entry => RALLY_CODES[entry.side].repeat(entry.isFromBoard ? entry.amount : 1))
    .join('');
}

/** Records that `side` serves next. Earlier games' first servers are kept for alternation. */
export function chooseServer(snapshot: MatchSnapshot, side: Side): ServeChoice[] {
  const { period } = snapshot.match;
  const rallyCount = snapshot.rallyWinners.length;
  const firstServers = snapshot.serveChoices.filter(
    choice => choice.rallyCount === 0 && (choice.period !== period || rallyCount > 0),
  );
  return [...firstServers, { period, rallyCount, side }];
}

/** Drops choices that were made after rallies since removed, before other rallies replace those. */
export function listValidServeChoices({
  match,
  rallyWinners,
  serveChoices,
}: MatchSnapshot): ServeChoice[] {
  // A fixed rotation does not depend on who won the rallies.
  if (match.rules.serveRule === 'everyTwoPoints') {
    return serveChoices;
  }
  return serveChoices.filter(
    ({ period, rallyCount }) =>
      period < match.period || (period === match.period && rallyCount <= rallyWinners.length),
  );
}

/** Derives the next server, so that undo and -1 need no rule of their own. Null if unknown. */
export function deriveServer(snapshot: MatchSnapshot): Side | null {
  const { match, rallyWinners, serveChoices } = snapshot;
  if (!hasServe(match.rules) || !isInPlay(match)) {
    return null;
  }
  if (match.rules.serveRule === 'everyTwoPoints') {
    return deriveRotatingServer(snapshot);
  }
  const currentChoice = serveChoices.find(
    choice => choice.period === match.period && choice.rallyCount === rallyWinners.length,
  );
  if (currentChoice) {
    return currentChoice.side;
  }
  if (rallyWinners !== '') {
    return rallyWinners.endsWith(RALLY_CODES.home) ? 'home' : 'away';
  }
  if (match.rules.serveRule === 'alternatingGames') {
    return deriveAlternatingFirstServer(snapshot);
  }
  const lastGame = match.games.at(-1);
  return lastGame ? getLeader(lastGame) : null;
}

function deriveAlternatingFirstServer({ match, serveChoices }: MatchSnapshot): Side | null {
  const firstServer = serveChoices.findLast(
    choice => choice.rallyCount === 0 && choice.period < match.period,
  );
  if (!firstServer || isDecidingGame(match)) {
    return null;
  }
  return alternateSide(firstServer.side, match.period - firstServer.period);
}

function deriveRotatingServer({ match, rallyWinners, serveChoices }: MatchSnapshot): Side | null {
  const choice = serveChoices.at(-1);
  if (!choice) {
    return null;
  }
  const changesAtChoice = countServeChanges({ ...match, period: choice.period }, choice.rallyCount);
  const changesNow = countServeChanges(match, rallyWinners.length);
  return alternateSide(choice.side, match.period - choice.period + changesNow - changesAtChoice);
}

function countServeChanges(match: Match, rallyCount: number): number {
  const ralliesToDeuce = 2 * ((getGameTarget(match) ?? 1) - 1);
  const ralliesBeforeDeuce = Math.min(rallyCount, ralliesToDeuce);
  const turnCount = ralliesBeforeDeuce / match.rules.servesPerTurn;
  // Deuce cuts a turn short if the rallies before it are no multiple of `servesPerTurn`.
  return rallyCount < ralliesToDeuce
    ? Math.floor(turnCount)
    : Math.ceil(turnCount) + rallyCount - ralliesToDeuce;
}

function alternateSide(side: Side, changeCount: number): Side {
  return changeCount % 2 === 0 ? side : getOpponent(side);
}
