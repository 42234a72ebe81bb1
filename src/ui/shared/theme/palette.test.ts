import { TEAM_COLOURS } from '@domain/match/team';

import { BOARD_COLOURS, DARK_PALETTE, LIGHT_PALETTE } from './palette';

/** WCAG 2 relative luminance. */
function computeLuminance(colour) {
  const [red, green, blue] = colour.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colours) {
  const luminances = colours.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ON_SURFACES = [
  ...['text', 'muted', 'accentText', 'danger'].flatMap(tone =>
    ['page', 'card', 'raised'].map(surface => [tone, surface]),
  ),
  ['onAccent', 'accent'],
  ['onDangerFill', 'dangerFill'],
];

it.each(TEXT_ON_SURFACES)('%s has 4.5:1 contrast on %s in both themes', (tone, surface) => {
  for (const palette of [LIGHT_PALETTE, DARK_PALETTE]) {
    expect(computeContrast(palette[tone], palette[surface])).toBeGreaterThanOrEqual(4.5);
  }
});

it.each(Object.entries(TEAM_COLOURS))('board text has 4.5:1 contrast on %s', (_name, colour) => {
  expect(computeContrast(BOARD_COLOURS.text, colour)).toBeGreaterThanOrEqual(4.5);
});
