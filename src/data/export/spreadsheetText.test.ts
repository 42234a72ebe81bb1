import { createNameEscaper } from './spreadsheetText';

const escapeName = createNameEscaper(['de-DE']);

it.each([
  ...['6E2', '6e-2', '1,5E3', '007', '1 000', '(5)', '50%', '5 €', '$5', '1 1/2', '１２'],
  ...['3/4', '1.2.2027', '2027-01-07T10:00', 'May 5', '5 sept.', '1 août', '3. März', '1月2日'],
  ...['10:30', '5 pm', '5PM', '6 A'],
  ...['true', 'FALSE', 'Vrai', 'faux', 'WAHR'],
])('escapes %s', name => {
  expect(escapeName(name)).toBe(`'${name}`);
});

it.each([
  'Falcons',
  'Year 9',
  'U12',
  '6A',
  '6E',
  '3e B',
  'E2',
  '1860 München',
  'May',
  '76ers',
  '3年2組',
])('leaves %s as it is', name => {
  expect(escapeName(name)).toBe(name);
});
