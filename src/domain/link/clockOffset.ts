import type { ControllerTime } from './syncMessages';

const MAX_SAMPLE_COUNT = 10;

/** Each is the display's time minus a message's `now`: the true offset plus that message's delay. */
export type OffsetSamples = number[];

/** Compensates for a change of `deltaMs` in the difference between the two wall clocks. */
export function shiftOffsetSamples(samples: OffsetSamples, deltaMs: number): OffsetSamples {
  return samples.map(sample => sample + deltaMs);
}

export function addOffsetSample(
  samples: OffsetSamples,
  { now, jumpMs = 0 }: ControllerTime,
  displayNowMs: number,
): OffsetSamples {
  return [...shiftOffsetSamples(samples, -jumpMs), displayNowMs - now].slice(-MAX_SAMPLE_COUNT);
}

/** The smallest sample was delayed least. `samples` must not be empty. */
export function estimateOffsetMs(samples: OffsetSamples): number {
  return Math.min(...samples);
}
