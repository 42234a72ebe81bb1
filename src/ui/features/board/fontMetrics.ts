// Metrics of Barlow Condensed Bold, in em.
export const CAP_HEIGHT = 0.7;
export const ASCENT = 1;
export const DESCENT = 0.2;
export const LINE_HEIGHT = ASCENT + DESCENT;
/** The advance of a tabular digit. */
export const DIGIT_WIDTH = 0.5;
