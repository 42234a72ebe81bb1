/** Each value is both a PostScript name, which iOS resolves, and a file name, which Android does. */
export const FONT_FAMILIES = {
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  condensed: 'BarlowCondensed-Bold',
} as const;
