import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Upper bounds, in em, for Barlow Condensed Bold and for the system fonts of other scripts. */
const GLYPH_WIDTHS: [pattern: RegExp, width: number][] = [
  [/^[ .,:;'!|Iijl]/, 0.26],
  [/^[MWmw@%&ÆŒæœ]/, 0.76],
  [/^[\u0021-\u024F]/, 0.5],
  [/^[\u0370-\u08FF]/, 0.75],
  [/\p{Extended_Pictographic}|\p{Regional_Indicator}/u, 1.35],
];
const DEFAULT_GLYPH_WIDTH = 1.05;

/** Two lines at this fraction of the size are about as tall as one line at full size. */
const TWO_LINE_SCALE = 0.56;

/** Returns the largest font size, up to `maxSize`, at which `name` fits in one or two lines. */
export function fitName(name: string, width: number, maxSize: number): number {
  const nameWidth = [...splitGraphemes(name)].reduce(
    (total, glyph) =>
      total + (GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? DEFAULT_GLYPH_WIDTH),
    0,
  );
  const oneLineSize = Math.min(maxSize, width / nameWidth);
  const twoLineSize = Math.min(maxSize * TWO_LINE_SCALE, (1.8 * width) / nameWidth);
  return Math.floor(Math.max(oneLineSize, twoLineSize));
}
