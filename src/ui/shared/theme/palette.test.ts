import { computeContrast } from '@domain/match/teamColours';

import { BOARD_COLOURS, DARK_PALETTE, LIGHT_PALETTE } from './palette';

const TEXT_ON_SURFACES = [
  ...['text', 'muted', 'accentText', 'danger'].flatMap(tone =>
    ['page', 'card', 'raised'].map(surface => [tone, surface]),
  ),
  ['onAccent', 'accent'],
  ['onDangerFill', 'dangerFill'],
  ['onPauseFill', 'pauseFill'],
];

it.each(TEXT_ON_SURFACES)('%s has 4.5:1 contrast on %s in both themes', (tone, surface) => {
  for (const palette of [LIGHT_PALETTE, DARK_PALETTE]) {
    expect(computeContrast(palette[tone], palette[surface])).toBeGreaterThanOrEqual(4.5);
  }
});

it.each(['text', 'muted', 'stopped', 'highlight'])('%s has 4.5:1 contrast on the board', tone => {
  expect(computeContrast(BOARD_COLOURS[tone], BOARD_COLOURS.panel)).toBeGreaterThanOrEqual(4.5);
});
