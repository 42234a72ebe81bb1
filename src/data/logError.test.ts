import { logError } from './logError';

function captureEntry(error) {
  const entries = [];
  logError({ writeEntry: entry => entries.push(entry) }, 'writeFile', error);
  return entries[0];
}

it("logs the operation, the error's type and its errno", () => {
  const [firstLine] = captureEntry(new TypeError('ENOSPC: no space left')).split('\n');
  expect(firstLine).toBe('writeFile failed: TypeError ENOSPC');
});

it('logs where the error was thrown', () => {
  expect(captureEntry(new Error('failure'))).toContain('logError.test.ts');
});

it.each([
  new Error('Cannot write Falcons-vs-Otters.csv'),
  new Error('Invalid name\n    at Falcons'),
  'Falcons',
  { name: 'Falcons' },
])('omits the text of %p', error => {
  expect(captureEntry(error)).not.toContain('Falcons');
});

it('does not throw if the log does', () => {
  const writeEntry = () => {
    throw new Error('The log is unavailable');
  };
  expect(() => logError({ writeEntry }, 'writeFile', new Error())).not.toThrow();
});
