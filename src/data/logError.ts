import type { Logger } from '@domain/ports/logger';

const ERRNO_PATTERN =
  /\bE(ACCES|ADDRINUSE|CONNREFUSED|CONNRESET|HOSTUNREACH|NETUNREACH|NOENT|NOSPC|PERM|TIMEDOUT)\b/;

/**
 * Logs that `operation` failed. `operation` must hold no passcode, key or name. An error's message
 * can quote stored text or a file name, so only its type, errno and stack frames are logged.
 */
export function logError(logger: Logger, operation: string, error: unknown): void {
  try {
    logger.writeEntry(`${operation} failed: ${describeError(error)}`);
  } catch {
    // Callers are handling an error already, and there is no other log to report this one to.
  }
}

function describeError(error: unknown): string {
  const errno = ERRNO_PATTERN.exec(String(error))?.[0];
  const type = error instanceof Error ? error.name : typeof error;
  return [errno ? `${type} ${errno}` : type, ...listStackFrames(error)].join('\n');
}

function listStackFrames(error: unknown): string[] {
  const stack = error instanceof Error ? error.stack?.replace(error.message, '') : undefined;
  return stack?.split('\n').filter(line => /^\s+at /.test(line)) ?? [];
}
