import { REDIAL_INTERVAL_MS } from '@domain/link/protocol';
import type { Advertisement } from '@domain/ports/discovery';
import type { Services } from '@domain/ports/services';
import type { Unsubscribe } from '@domain/ports/subscription';

import { logError } from '../logError';

/** Retries in the background until it is stopped: a typed address works without an advertisement. */
export function startAdvertising(
  { discovery, time, logger }: Pick<Services, 'discovery' | 'time' | 'logger'>,
  advertisement: Advertisement,
): Unsubscribe {
  let isStopped = false;
  let release: Unsubscribe | null = null;

  async function publishAdvertisement(): Promise<void> {
    try {
      release = await discovery.advertise(advertisement);
    } catch (error) {
      logError(logger, 'advertise', error);
      release = time.startTimer(startPublishing, REDIAL_INTERVAL_MS);
    }
    if (isStopped) {
      release();
    }
  }

  function startPublishing(): void {
    publishAdvertisement().catch(error => logError(logger, 'publishAdvertisement', error));
  }

  startPublishing();
  return () => {
    isStopped = true;
    release?.();
  };
}
