import type { OffsetSamples } from '@domain/link/clockOffset';
import type { Pairing } from '@domain/link/pairing';

import type { SealedConnection } from '../connection';

/** State that the sagas of an open display share and that no screen shows. */
export interface DisplayRuntime {
  /** The paired controller's current connection. */
  activeLink: SealedConnection | null;
  offsetSamples: OffsetSamples;
  /** A pairing that got `authOk` but has sent nothing since. It lapses with its passcode. */
  unconfirmed: { pairing: Pairing; passcode: string } | null;
  verificationCount: number;
  /** On the monotonic clock. */
  nextKeyExchangeAt: number;
}

export function createDisplayRuntime(): DisplayRuntime {
  return {
    activeLink: null,
    offsetSamples: [],
    unconfirmed: null,
    verificationCount: 0,
    nextKeyExchangeAt: 0,
  };
}
