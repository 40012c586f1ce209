import { useTranslation } from 'react-i18next';
import { selectLanguage, type Language } from '../../../models/language';
import { useStores } from '../../context/StoresContext';

export function useLanguage(): {
  language: Language;
  setLanguage(language: Language): Promise<void>;
} {
  const { i18n } = useTranslation();
  const { override } = useStores().language;
  return { language: selectLanguage([i18n.language]), setLanguage: override.getState().setValue };
}
