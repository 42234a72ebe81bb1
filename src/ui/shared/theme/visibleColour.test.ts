import { TEAM_COLOURS } from '@domain/match/team';
import { computeContrast } from '@domain/match/teamColours';

import { DARK_PALETTE, LIGHT_PALETTE } from './palette';
import { getVisibleColour } from './visibleColour';

it.each(Object.entries(TEAM_COLOURS))(
  '%s reaches 3:1 on the cards of both themes',
  (_name, colour) => {
    for (const palette of [LIGHT_PALETTE, DARK_PALETTE]) {
      expect(computeContrast(getVisibleColour(colour, palette), palette.card)).toBeGreaterThan(3);
    }
  },
);

it('leaves a colour that already stands out', () => {
  expect(getVisibleColour(TEAM_COLOURS.blue, LIGHT_PALETTE)).toBe(TEAM_COLOURS.blue);
});
