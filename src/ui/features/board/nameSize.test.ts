import { computeNameSize, listNameParts } from './nameSize';

const AREA = { width: 200, height: 60 };
const getWidthEm = text => text.length / 2;

it('lists each name and its two most even lines for measuring', () => {
  expect(listNameParts(['Riverside Juniors A', 'Otters'])).toEqual([
    'Riverside Juniors A',
    'Riverside',
    'Juniors A',
    'Otters',
  ]);
});

it('fills the height with a short name', () => {
  expect(computeNameSize(['Otters'], getWidthEm, AREA)).toBe(50);
});

it('uses two lines if that makes a name larger', () => {
  expect(computeNameSize(['Riverside Juniors A'], getWidthEm, AREA)).toBe(25);
});

it.each([140, 100])('keeps a long word on one line in a width of %i', width => {
  const size = computeNameSize(['Wolverhampton'], getWidthEm, { width, height: 60 });
  expect(size * getWidthEm('Wolverhampton')).toBeLessThanOrEqual(width);
});

it('splits a word that would be tiny on one line', () => {
  expect(computeNameSize(['W'.repeat(24)], text => text.length, AREA)).toBe(14);
});

it('gives both names the size of the one that needs more room', () => {
  expect(computeNameSize(['Otters', 'Riverside Juniors A'], getWidthEm, AREA)).toBe(25);
});
