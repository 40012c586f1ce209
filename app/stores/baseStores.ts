import type { AccountStores } from './account';
import type { LanguageStore } from './languageStore';
import type { MatchesStores } from './matches';

/** The stores that every other store may depend on. */
export type BaseStores = { language: LanguageStore } & AccountStores & MatchesStores;
