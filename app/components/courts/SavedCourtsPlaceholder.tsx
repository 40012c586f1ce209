import { useTranslation } from 'react-i18next';
import { useSavedCourtsSync } from '../../hooks/courts/useSavedCourtsSync';
import { EmptyState, QueryContent } from '../common';

export function SavedCourtsPlaceholder() {
  const { t } = useTranslation('courts');
  return (
    <QueryContent query={useSavedCourtsSync()}>
      {() => (
        <EmptyState icon="bookmark" title={t('noSaved.title')} message={t('noSaved.message')} />
      )}
    </QueryContent>
  );
}
