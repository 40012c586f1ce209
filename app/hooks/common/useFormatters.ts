import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { createFormatters } from './formatters';

type Formatters = ReturnType<typeof createFormatters>;

// Shared, so that the rows of a list don't each construct their own Intl formatters.
const formattersByLanguage = new Map<string, Formatters>();

/** Formats in the chosen language, with the device's region if the device uses that language. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const { getLanguageTags } = useServices();
  const { language } = i18n;

  let formatters = formattersByLanguage.get(language);
  if (!formatters) {
    const locale = getLanguageTags().find((tag) => tag.startsWith(`${language}-`)) ?? language;
    formatters = createFormatters(locale, i18n.getFixedT(language));
    formattersByLanguage.set(language, formatters);
  }
  return formatters;
}
