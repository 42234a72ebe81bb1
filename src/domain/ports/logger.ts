/** The device's own log. Write to it through `logError`, which omits users' data. */
export interface Logger {
  writeEntry(entry: string): void;
}
