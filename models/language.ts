import { z } from 'zod';

export const LANGUAGES = ['en', 'tr', 'de', 'fr', 'es', 'it', 'pt', 'nl'] as const;

export const languageSchema = z.enum(LANGUAGES);

export type Language = z.infer<typeof languageSchema>;

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
};

/** Returns the first supported language among BCP 47 tags in order of preference, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const language = LANGUAGES.find((code) => code === languageTag.split('-')[0]);
    if (language) return language;
  }
  return 'en';
}
