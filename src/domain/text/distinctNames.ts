import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { getInitials } from './names';

/** A name this short fits an avatar whole. */
const MAX_INITIALS_LENGTH = 3;

/** Splits `name` where it first differs from `otherName`, ignoring case. */
function splitAtDifference(name: string, otherName: string): [shared: string, rest: string] {
  const graphemes = [...splitGraphemes(name)];
  const otherGraphemes = [...splitGraphemes(otherName)];
  const index = graphemes.findIndex(
    (grapheme, position) => grapheme.toUpperCase() !== otherGraphemes[position]?.toUpperCase(),
  );
  const shared = index < 0 ? name : graphemes.slice(0, index).join('');
  return [shared, name.slice(shared.length)];
}

function takeGraphemes(text: string, count: number): string {
  return [...splitGraphemes(text)].slice(0, count).join('');
}

/**
 * Returns the initials of `name`, extended if `otherName` has the same ones: "RJA" and "RJB" for
 * "Riverside Juniors A" and "B", "Fa" and "Fo" for "Falcons" and "Foxes".
 */
export function getDistinctInitials(name: string, otherName: string): string {
  const initials = getInitials(name);
  if (initials !== getInitials(otherName)) {
    return initials;
  }
  if ([name, otherName].every(text => countGraphemes(text) <= MAX_INITIALS_LENGTH)) {
    return name;
  }
  const [, rest] = splitAtDifference(name, otherName);
  return initials + takeGraphemes(rest.trimStart(), 1);
}

/** Abbreviates what `name` shares with the start of `otherName`: "RJ A", or "M…1" in one word. */
function abbreviateSharedStart(name: string, otherName: string): string {
  const [shared, rest] = splitAtDifference(`${name} `, `${otherName} `);
  const words = shared.split(' ');
  const partialWord = words.pop() ?? '';
  const initials = words.length > 0 ? `${getInitials(words.join(' '))} ` : '';
  const isPartialWordLong = countGraphemes(partialWord) > 2;
  const stem = isPartialWordLong ? `${takeGraphemes(partialWord, 1)}…` : partialWord;
  return `${initials}${stem}${rest}`.trimEnd();
}

/** Shortens `name` to `maxLength` graphemes, at least 8, keeping what tells it from `otherName`. */
export function shortenName(name: string, otherName: string, maxLength: number): string {
  const fits = (text: string): boolean => countGraphemes(text) <= maxLength;
  if (fits(name) && fits(otherName)) {
    return name;
  }
  const [shared] = splitAtDifference(name, otherName);
  const differsLate = countGraphemes(shared) > maxLength / 2;
  const text = differsLate ? abbreviateSharedStart(name, otherName) : name;
  return fits(text) ? text : `${takeGraphemes(text, maxLength - 1).trimEnd()}…`;
}
