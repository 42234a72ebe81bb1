/** As spreadsheets in the most widely used languages spell them. */
const TRUTH_VALUE =
  /^(true|false|vrai|faux|wahr|falsch|verdadero|verdadeiro|vero|falso|waar|onwaar|prawda|fałsz|истина|ложь)$/i;

/** Letters that belong to a value: an exponent, ISO's T, AM or PM, and CJK units of time. */
const NOTATION_LETTERS =
  /\d[.,]? ?e ?[+-]? ?\d|\dt\d|\d( ?[ap]\.?m\.?| [ap])$|[年月日時时分秒년월일]/gi;

const CURRENCY_WORDS = ['eur', 'usd', 'gbp', 'chf', 'kr', 'zł'];
const MIN_ABBREVIATION_LENGTH = 3;

function listWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .match(/\p{L}+/gu) ?? []
  );
}

function listCalendarWords(languageTag: string): string[] {
  const formatter = new Intl.DateTimeFormat(languageTag, { weekday: 'long', month: 'long' });
  // The first days of a year's months fall on every weekday.
  return Array.from({ length: 12 }, (_, month) => new Date(2000, month)).flatMap(date =>
    listWords(formatter.format(date)),
  );
}

/**
 * Returns a function that puts an apostrophe before a name that a spreadsheet in English, French or
 * one of `languageTags` would read as a number, date, time or truth value.
 */
export function createNameEscaper(languageTags: string[]): (name: string) => string {
  const calendarWords = ['en', 'fr', ...languageTags].flatMap(listCalendarWords);

  function isValueWord(word: string): boolean {
    return (
      CURRENCY_WORDS.includes(word) ||
      (word.length >= MIN_ABBREVIATION_LENGTH && calendarWords.some(name => name.startsWith(word)))
    );
  }

  return name => {
    // Spreadsheets read full-width digits as ordinary ones.
    const text = name.normalize('NFKC');
    const isNumeric =
      /\p{Nd}/u.test(text) && listWords(text.replace(NOTATION_LETTERS, ' ')).every(isValueWord);
    return isNumeric || TRUTH_VALUE.test(text) ? `'${name}` : name;
  };
}
