export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `YYYY-MM-DD` in the device's time zone. */
export function formatLocalDay(time: string | number): string {
  const date = new Date(time);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padTwoDigits).join('-');
}

export function isSameLocalDay(left: string | number, right: string | number): boolean {
  return formatLocalDay(left) === formatLocalDay(right);
}

/** Returns `YYYY-MM-DD HH:MM:SS` in the device's time zone, which spreadsheets read as a date. */
export function formatLocalTime(time: string | number): string {
  const date = new Date(time);
  const timeParts = [date.getHours(), date.getMinutes(), date.getSeconds()];
  return `${formatLocalDay(time)} ${timeParts.map(padTwoDigits).join(':')}`;
}

/** Returns the zone's offset at `isoTime` as `UTC+01:00`. A bare `+01:00` would open as a number. */
export function formatUtcOffset(isoTime: string): string {
  const offsetMinutes = -new Date(isoTime).getTimezoneOffset();
  const minutes = Math.abs(offsetMinutes);
  const parts = [Math.floor(minutes / 60), minutes % 60];
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${parts.map(padTwoDigits).join(':')}`;
}
