import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { encodeUtf8 } from './bytes';

export const MAX_NAME_LENGTH = 24;

/** Bounds storage and messages: a grapheme can hold any number of combining marks. */
const MAX_NAME_CODE_UNITS = MAX_NAME_LENGTH * 16;

// Zero-width spaces, soft hyphens and direction marks arrive with pasted text; a lone surrogate
// cannot be encoded. Joiners are kept because emoji and several scripts need them.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const LONE_SURROGATE = /^[\uD800-\uDFFF]$/;

/** Returns `text` in NFC, trimmed, on one line and with single spaces. */
export function normalizeName(text: string): string {
  return [...text]
    .filter(character => !LONE_SURROGATE.test(character))
    .join('')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function isNameTooLong(name: string): boolean {
  if (name.length <= MAX_NAME_LENGTH) {
    return false;
  }
  return name.length > MAX_NAME_CODE_UNITS || countGraphemes(name) > MAX_NAME_LENGTH;
}

export const nameSchema = z
  .string()
  .min(1)
  .refine(name => !isNameTooLong(name));

/** Names with equal keys differ only by case, spacing or Unicode form. */
export function getNameKey(name: string): string {
  // Upper-casing last also folds ß to SS and both forms of sigma to Σ.
  return normalizeName(name).normalize('NFKC').toLowerCase().toUpperCase();
}

/** Shortens `name` to at most `maxBytes` of UTF-8 without splitting a grapheme. */
export function truncateName(name: string, maxBytes: number): string {
  const graphemes = [...splitGraphemes(name)];
  let truncatedName = name;
  while (encodeUtf8(truncatedName).length > maxBytes && graphemes.length > 0) {
    graphemes.pop();
    truncatedName = `${graphemes.join('')}…`;
  }
  return truncatedName;
}

/** Returns avatar initials: "F" for "Falcons", "RS" for "Red Star", "Y10" for "Year 10". */
export function getInitials(name: string): string {
  const words = name.split(/[\s\p{P}\p{Sm}]+/u).filter(word => word !== '');
  const [firstWord = name, secondWord = ''] = words;
  return getWordInitial(firstWord) + getWordInitial(secondWord);
}

function getWordInitial(word: string): string {
  if (/^\d{1,2}$/.test(word)) {
    return word;
  }
  const [firstGrapheme = ''] = splitGraphemes(word);
  return firstGrapheme.toUpperCase();
}
