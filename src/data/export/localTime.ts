export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `YYYY-MM-DD HH:MM:SS` in the device's time zone, which spreadsheets read as a date. */
export function formatLocalTime(isoTime: string): string {
  const date = new Date(isoTime);
  const dayParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  const timeParts = [date.getHours(), date.getMinutes(), date.getSeconds()];
  return `${dayParts.map(padTwoDigits).join('-')} ${timeParts.map(padTwoDigits).join(':')}`;
}
