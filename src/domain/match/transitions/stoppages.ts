import { stopClock } from '../clock';
import {
  canStartTimeout,
  canStartWarmUp,
  getCountdownLengthMs,
  getCountdownRemainingMs,
} from '../countdown';
import { MAX_COUNTDOWN_MS, MAX_TIMEOUTS, type CountdownKind } from '../match';
import { getBreakDueAtTimeUp, getSwapStage, listOffers } from '../offers';
import type { MatchUpdate } from '../snapshot';
import type { Side } from '../team';
import { getTimerDueAt } from '../timer';
import { endPeriod } from './endings';
import { appendEvent, patchMatch } from './transition';

const SHORT_STEP_MS = 15_000;
const LONG_STEP_MS = 60_000;
/** Lengths up to this change in short steps. */
const MAX_SHORT_LENGTH_MS = 120_000;

function startCountdown(
  update: MatchUpdate,
  kind: CountdownKind,
  side: Side | null,
  nowMs: number,
): MatchUpdate {
  const { match } = update.snapshot;
  const countdown = { kind, side, startedAt: nowMs, lengthMs: getCountdownLengthMs(match, kind) };
  return patchMatch(update, { ...stopClock(match, nowMs), countdown });
}

export function startTimeout(update: MatchUpdate, side: Side, nowMs: number): MatchUpdate | null {
  const { match } = update.snapshot;
  if (!canStartTimeout(match, side)) {
    return null;
  }
  const timeouts = { ...match.timeouts, [side]: Math.min(match.timeouts[side] + 1, MAX_TIMEOUTS) };
  const next = patchMatch(startCountdown(update, 'timeout', side, nowMs), { timeouts });
  return appendEvent(next, { type: 'timeout', team: side }, nowMs);
}

/** At time-up the period ends first, so that the clock is ready when the break is over. */
export function startBreak(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  const { match } = update.snapshot;
  const offer = listOffers(match).find(candidate => candidate.kind === 'break');
  const next = getBreakDueAtTimeUp(match) ? endPeriod(update, nowMs) : update;
  return offer && next
    ? patchMatch(startCountdown(next, offer.breakKind, null, nowMs), { dueBreak: null })
    : null;
}

export function startWarmUp(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  return canStartWarmUp(update.snapshot.match)
    ? startCountdown(update, 'warmUp', null, nowMs)
    : null;
}

/** A countdown that is shortened to less than it has run ends without a signal. */
export function adjustCountdown(
  update: MatchUpdate,
  direction: 1 | -1,
  nowMs: number,
): MatchUpdate | null {
  const { countdown, countdownLengthsMs } = update.snapshot.match;
  if (countdown === null) {
    return null;
  }
  const isShort = countdown.lengthMs + direction * SHORT_STEP_MS <= MAX_SHORT_LENGTH_MS;
  const lengthMs = countdown.lengthMs + direction * (isShort ? SHORT_STEP_MS : LONG_STEP_MS);
  if (lengthMs <= 0 || lengthMs > MAX_COUNTDOWN_MS) {
    return null;
  }
  const adjusted = { ...countdown, lengthMs };
  return patchMatch(update, {
    countdown: getCountdownRemainingMs(adjusted, nowMs) > 0 ? adjusted : null,
    countdownLengthsMs: { ...countdownLengthsMs, [countdown.kind]: lengthMs },
  });
}

export function endCountdown(update: MatchUpdate): MatchUpdate | null {
  return update.snapshot.match.countdown && patchMatch(update, { countdown: null });
}

/** Records the countdown's end at the moment that it was due, which may be long before `nowMs`. */
export function recordCountdownEnd(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  const { countdown } = update.snapshot.match;
  const dueAt = countdown && getTimerDueAt(countdown);
  return dueAt !== null && nowMs >= dueAt
    ? patchMatch(update, { countdown: null, countdownEndedAt: dueAt })
    : null;
}

/** A second swap at the same stage cancels the first. */
export function swapSides(update: MatchUpdate): MatchUpdate {
  const { match } = update.snapshot;
  const stage = getSwapStage(match);
  return patchMatch(update, {
    sidesSwapped: !match.sidesSwapped,
    isSwapDue: false,
    swappedStage: match.swappedStage === stage ? null : stage,
  });
}
