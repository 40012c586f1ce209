import type { i18n } from 'i18next';
import { languageSchema, selectLanguage, type Language } from '../../models/language';
import { createI18n } from '../locales';
import type { Services } from '../services';
import { createPersistedStore, type PersistedStore } from './persistedStore';

export interface LanguageStore {
  i18n: i18n;
  /** The user's choice; null follows the device. */
  override: PersistedStore<Language | null>;
}

export function createLanguageStore({ storage, getLanguageTags }: Services): LanguageStore {
  const deviceLanguage = selectLanguage(getLanguageTags());
  const i18n = createI18n(deviceLanguage);
  const override = createPersistedStore(storage, {
    key: 'settings/language',
    schema: languageSchema.nullable(),
    initialValue: null,
  });
  override.subscribe(({ value }) => void i18n.changeLanguage(value ?? deviceLanguage));
  return { i18n, override };
}
