export function formatPasscode(passcode: string): string {
  return `${passcode.slice(0, 3)} ${passcode.slice(3)}`;
}

/** Makes a screen reader say the digits one by one, rather than as a number. */
export function spellPasscode(passcode: string): string {
  return [...passcode].join(' ');
}
