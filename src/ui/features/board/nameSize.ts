import { LINE_HEIGHT } from './fontMetrics';
import type { Size } from './hooks/useMeasuredSize';

/** Hinting and rounding can make text slightly wider than its measured width, scaled. */
const USABLE_WIDTH_SHARE = 0.97;
/** A word is split only if it would otherwise be smaller than this share of the area's height. */
const MIN_UNSPLIT_SIZE_SHARE = 0.2;
/** The most that splitting a word can leave unused on two lines, in em. */
const SPLIT_SLACK = 2.5;

/** Splits `name` at the space nearest to its middle, if it has one. */
function splitInTwo(name: string): string[] {
  const getDistance = (index: number): number => Math.abs(index - name.length / 2);
  const [index] = [...name.matchAll(/ /g)]
    .map(space => space.index)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return index === undefined ? [name] : [name.slice(0, index), name.slice(index + 1)];
}

/** Lists the texts whose widths `computeNameSize` reads. */
export function listNameParts(names: string[]): string[] {
  return [...new Set(names.flatMap(name => [name, ...splitInTwo(name)]))];
}

/** Returns the largest font size at which every name fits `area` on one line or two. */
export function computeNameSize(
  names: string[],
  getWidthEm: (text: string) => number,
  area: Size,
): number {
  const width = area.width * USABLE_WIDTH_SHARE;
  const fitLines = (lines: string[]): number =>
    Math.min(
      area.height / (lines.length * LINE_HEIGHT),
      width / Math.max(...lines.map(getWidthEm)),
    );

  function fitName(name: string): number {
    const unsplitSize = Math.max(fitLines([name]), fitLines(splitInTwo(name)));
    const splitSize = Math.min(
      area.height / (2 * LINE_HEIGHT),
      (2 * width) / (getWidthEm(name) + SPLIT_SLACK),
    );
    return unsplitSize < area.height * MIN_UNSPLIT_SIZE_SHARE
      ? Math.max(unsplitSize, splitSize)
      : unsplitSize;
  }

  return Math.floor(Math.min(...names.map(fitName)));
}
