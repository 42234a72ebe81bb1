// The zero of each decimal script that phone number pads produce: Arabic-Indic, Persian,
// Devanagari and Bengali. NFKC covers full-width digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

/** Returns `text` with its digits converted to ASCII and its invisible format characters removed. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, digit => {
      const codePoint = digit.charCodeAt(0);
      const zero = ZERO_CODE_POINTS.find(first => codePoint >= first && codePoint <= first + 9);
      return zero === undefined ? digit : String(codePoint - zero);
    });
}

export function parseWholeNumber(text: string): number | null {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** Accepts a point or a comma as the decimal separator, since number pads offer only one. */
export function parseDecimal(text: string): number | null {
  const digits = normalizeDigits(text)
    .trim()
    .replace(/[,\u066B]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : null;
}
