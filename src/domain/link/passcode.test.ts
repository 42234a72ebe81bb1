import { editPasscode, generatePasscode } from './passcode';

it('keeps leading zeros', () => {
  expect(generatePasscode({ generateRandomInt: () => 42 })).toBe('000042');
});

it.each(['482 913', ' 482-913\n', '４８２９１３', '٤٨٢٩١٣'])('reads %j as 482913', text => {
  expect(editPasscode('', text)).toBe('482913');
});

it('removes the last digit of a complete passcode on Backspace', () => {
  expect(editPasscode('482914', '4 8 2 9 1 ')).toBe('48291');
});

it('starts a new passcode on a digit after a complete one', () => {
  expect(editPasscode('482914', '4 8 2 9 1 47')).toBe('7');
});
