export const SUPPORTED_LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof SUPPORTED_LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

/**
 * Returns the user's first supported language tag, with its region, which formats dates.
 * Otherwise returns their first tag: dates stay in their locale and text falls back to English.
 */
export function selectLanguageTag(languageTags: string[]): string {
  const supportedTag = languageTags.find(tag =>
    SUPPORTED_LANGUAGES.some(language => tag.split('-')[0] === language),
  );
  return supportedTag ?? languageTags[0] ?? FALLBACK_LANGUAGE;
}
