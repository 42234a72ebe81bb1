import { generatePasscode, normalizePasscode } from './passcode';

it('keeps leading zeros', () => {
  expect(generatePasscode({ generateRandomInt: () => 42 })).toBe('000042');
});

it.each(['482 913', ' 482-913\n', '４８２９１３', '٤٨٢٩١٣'])('reads %j as 482913', text => {
  expect(normalizePasscode(text)).toBe('482913');
});
