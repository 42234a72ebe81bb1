import type { ZeroconfError } from 'react-native-zeroconf';

import { logError } from '@data/logError';

import { logger } from './logger';

const DNSSD_POLICY_DENIED = -65570;
const NSD_PERMISSION_DENIED = 7;

export function isAccessDenied({ domain, code }: ZeroconfError): boolean {
  return (
    (domain === 'DNSSD' && code === DNSSD_POLICY_DENIED) ||
    (domain === 'NsdManager' && code === NSD_PERMISSION_DENIED)
  );
}

/** Adds the error's code, because `logError` omits the message that explains it. */
export function logZeroconfError(operation: string, error: ZeroconfError): void {
  logError(logger, `${operation} (code=${error.code})`, error);
}
