import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../models/language';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useToast } from '../../hooks/common/useToast';
import { OptionSheet } from '../common';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

interface LanguageSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function LanguageSheet(props: LanguageSheetProps) {
  const { t } = useTranslation('account');
  const { language, setLanguage } = useLanguage();
  const { showError } = useToast();
  return (
    <OptionSheet
      {...props}
      title={t('language')}
      options={OPTIONS}
      value={language}
      onChange={(value) => void setLanguage(value).catch(showError)}
    />
  );
}
