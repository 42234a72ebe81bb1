import type { Logger } from '@domain/ports/logger';

// A release build on iOS passes only the error level on to the system log.
export const logger: Logger = { writeEntry: entry => console.error(entry) };
