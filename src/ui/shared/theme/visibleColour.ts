import { computeContrast } from '@domain/match/teamColours';

import type { Palette } from './palette';

/** WCAG asks 3:1 of graphics. Thin shapes need a little more. */
const MIN_CONTRAST = 3.5;
const MIX_STEP = 0.05;

function mixColours(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const readChannel = (colour: string): number => parseInt(colour.slice(offset, offset + 2), 16);
    return Math.round(readChannel(from) * (1 - ratio) + readChannel(to) * ratio);
  });
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns `colour`, lightened or darkened just enough to stand out on a card. */
export function getVisibleColour(colour: string, { card, text }: Palette): string {
  let visibleColour = colour;
  while (computeContrast(visibleColour, card) < MIN_CONTRAST) {
    visibleColour = mixColours(visibleColour, text, MIX_STEP);
  }
  return visibleColour;
}
