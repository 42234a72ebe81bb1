import { TEAM_COLOURS, type Side } from './team';

const LIGHT_TEXT_COLOUR = '#FFFFFF';
const DARK_TEXT_COLOUR = '#020617';

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(colour: string): number {
  const readChannel = (offset: number): number => {
    const channel = parseInt(colour.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

/** Returns the WCAG 2 contrast ratio of two `#RRGGBB` colours, from 1 to 21. */
export function computeContrast(firstColour: string, secondColour: string): number {
  const luminances = [firstColour, secondColour].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns white or near-black, whichever has the higher contrast on `colour`. */
export function getTextColourOn(colour: string): string {
  return computeContrast(LIGHT_TEXT_COLOUR, colour) >= computeContrast(DARK_TEXT_COLOUR, colour)
    ? LIGHT_TEXT_COLOUR
    : DARK_TEXT_COLOUR;
}

/** Returns `colour`, or a contrasting replacement if it equals `opponentColour`. */
export function pickDistinctColour(colour: string, opponentColour: string): string {
  const takenColour = opponentColour.toUpperCase();
  if (colour.toUpperCase() !== takenColour) {
    return colour;
  }
  const { blue, teal, purple, slate, orange } = TEAM_COLOURS;
  const coolColours: string[] = [blue, teal, purple, slate];
  return coolColours.includes(takenColour) ? orange : blue;
}

/** Returns the colours to draw two teams in. If a stored match has only one, Away's is replaced. */
export function getTeamColours(teams: Record<Side, { colour: string }>): Record<Side, string> {
  const home = teams.home.colour;
  return { home, away: pickDistinctColour(teams.away.colour, home) };
}
