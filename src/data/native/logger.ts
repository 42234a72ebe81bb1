import type { Logger } from '@domain/ports/logger';

/**
 * Release builds pass `console.error` to logcat or os_log, and treat it as non-fatal. Lower levels
 * become os_log's `info`, which iOS does not keep.
 */
export const logger: Logger = { writeEntry: entry => console.error(entry) };
