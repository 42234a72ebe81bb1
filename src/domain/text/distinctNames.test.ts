import { getDistinctInitials, shortenName } from './distinctNames';

it.each([
  ['Falcons', 'Otters', 'F', 'O'],
  ['Riverside Juniors A', 'Riverside Juniors B', 'RJA', 'RJB'],
  ['Riverside Juniors', 'Riverside Juniors B', 'RJ', 'RJB'],
  ['Falcons', 'Foxes', 'Fa', 'Fo'],
  ['6E1', '6E2', '6E1', '6E2'],
  ['東京第一高校', '東京第二高校', '東一', '東二'],
])('the initials of %s and %s are %s and %s', (home, away, ...expectedInitials) => {
  expect([getDistinctInitials(home, away), getDistinctInitials(away, home)]).toEqual(
    expectedInitials,
  );
});

it.each([
  ['Year 9', 'Year 10', 'Year 9', 'Year 10'],
  ['Montpellier Volley', 'Tours', 'Montpelli…', 'Tours'],
  ['Riverside Juniors A', 'Riverside Juniors B', 'RJ A', 'RJ B'],
  ['Riverside Juniors', 'Riverside Juniors B', 'RJ', 'RJ B'],
  ['Riverside Juniors U12', 'Riverside Juniors U13', 'RJ U12', 'RJ U13'],
  ['Manchester United', 'Manchester City', 'M United', 'M City'],
  ['Montpellier1', 'Montpellier2', 'M…1', 'M…2'],
])('in 10 characters, %s and %s are %s and %s', (home, away, ...expectedNames) => {
  expect([shortenName(home, away, 10), shortenName(away, home, 10)]).toEqual(expectedNames);
});
