import type { Html } from './html';

// iOS and older Android web views cannot number pages in CSS, so reports are split into pages here.
// Sizes are in CSS points. Heights are upper bounds, so that no engine has to break a page itself.

export const FONT_SIZE = 10;
export const LINE_HEIGHT = 13;
export const CELL_PADDING = 2;
const ROW_BORDER_WIDTH = 1;

/**
 * What is left for table rows under the headings. A4 is 762 points high within its margins, and
 * WebKit prints a CSS point 1/15 larger than that, which leaves 714.
 */
const ROWS_HEIGHT = 630;

export interface TableRow {
  content: Html;
  height: number;
}

/** Overestimates the number of lines that `text` takes in a cell that is `width` wide. */
export function estimateLineCount(text: string, width: number): number {
  // Digits and lower-case letters other than m and w.
  const narrowCount = text.match(/[a-ln-vx-z\d\s.,:–]/g)?.length ?? 0;
  const widthInEms = 0.65 * narrowCount + 1.1 * (text.length - narrowCount);
  return Math.ceil((widthInEms * FONT_SIZE) / width);
}

export function getRowHeight(lineCount: number): number {
  return lineCount * LINE_HEIGHT + 2 * CELL_PADDING + ROW_BORDER_WIDTH;
}

/** Returns each page's rows. `reservedHeight` is what other content takes of the first page. */
export function paginateRows(rows: TableRow[], reservedHeight: number = 0): Html[][] {
  let page: Html[] = [];
  const pages = [page];
  let usedHeight = reservedHeight;
  for (const { content, height } of rows) {
    if (usedHeight + height > ROWS_HEIGHT) {
      page = [];
      pages.push(page);
      usedHeight = 0;
    }
    page.push(content);
    usedHeight += height;
  }
  return pages;
}
