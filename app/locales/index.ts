// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../../models/language';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { nl } from './nl';
import { pt } from './pt';
import { tr } from './tr';

export const RESOURCES = { en, tr, de, fr, es, it, pt, nl };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
