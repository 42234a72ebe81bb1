import { TEAM_COLOURS } from './team';
import {
  computeContrast,
  getTeamColours,
  getTextColourOn,
  pickDistinctColour,
} from './teamColours';

const COLOURS = Object.entries({ ...TEAM_COLOURS, 'the gold of stored matches': '#A16207' });

it('computes the contrast ratios that WCAG defines', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(computeContrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

it.each(COLOURS)('text has 4.5:1 contrast on %s', (_name, colour) => {
  expect(computeContrast(getTextColourOn(colour), colour)).toBeGreaterThanOrEqual(4.5);
});

it.each(COLOURS)('Away is drawn in another colour when both teams have %s', (_name, colour) => {
  const colours = getTeamColours({ home: { colour }, away: { colour } });
  expect(colours.home).toBe(colour);
  expect(colours.away).not.toBe(colour);
});

it('keeps two different colours', () => {
  expect(getTeamColours({ home: { colour: '#A16207' }, away: { colour: '#BE123C' } })).toEqual({
    home: '#A16207',
    away: '#BE123C',
  });
});

it('compares colours without regard to case', () => {
  expect(pickDistinctColour('#1d4ed8', '#1D4ED8')).toBe(TEAM_COLOURS.orange);
});
