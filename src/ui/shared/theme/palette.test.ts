import { computeContrast } from '@domain/match/teamColours';

import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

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
