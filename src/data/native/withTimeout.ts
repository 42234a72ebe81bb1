import { systemTime } from '@data/time/systemTime';

/** Settles like `promise`, or rejects after `timeoutMs`. The operation itself is not cancelled. */
export function withTimeout<T>(
  promise: Promise<T>,
  timeoutMs: number,
  operationName: string,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimer = systemTime.startTimer(
      () => reject(new Error(`${operationName} timed out: timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
