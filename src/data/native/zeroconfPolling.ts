import type { Service } from 'react-native-zeroconf';

import { systemTime } from '@data/time/systemTime';
import type { Unsubscribe } from '@domain/ports/subscription';

import { logZeroconfError } from './zeroconfError';

const POLL_INTERVAL_MS = 2000;

/**
 * Calls `resolveService` repeatedly and passes each result to `listener`. The interval doubles
 * after a failure, because each timeout leaves a request pending in the system's resolver.
 */
export function pollService(
  resolveService: () => Promise<Service>,
  listener: (service: Service) => void,
): Unsubscribe {
  let isStopped = false;
  let intervalMs = POLL_INTERVAL_MS;
  let cancelTimer = systemTime.startTimer(pollOnce, intervalMs);

  async function pollOnce(): Promise<void> {
    const service = await resolveService().catch(error => {
      logZeroconfError('resolveService', error);
      return null;
    });
    if (isStopped) {
      return;
    }
    intervalMs = service ? POLL_INTERVAL_MS : intervalMs * 2;
    cancelTimer = systemTime.startTimer(pollOnce, intervalMs);
    if (service) {
      listener(service);
    }
  }

  return () => {
    isStopped = true;
    cancelTimer();
  };
}
