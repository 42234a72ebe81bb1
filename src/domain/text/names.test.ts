import { getInitials, truncateName } from './names';

it.each([
  ['Falcons', 'F'],
  ['red star', 'RS'],
  ['Year 10', 'Y10'],
  ['Åsa/Zoë', 'ÅZ'],
  ['👨‍👩‍👧‍👦', '👨‍👩‍👧‍👦'],
  ['???', '?'],
])('the initials of %s are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it('truncates a name between graphemes', () => {
  expect(truncateName('🇫🇷🇬🇧', 15)).toBe('🇫🇷…');
});
