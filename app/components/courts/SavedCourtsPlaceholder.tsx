import { useTranslation } from 'react-i18next';
import { useSavedCourtsSync } from '../../hooks/courts/useSavedCourtsSync';
import { QueryContent } from '../common';
import { EmptyCourtList } from './EmptyCourtList';

export function SavedCourtsPlaceholder() {
  const { t } = useTranslation('courts');
  return (
    <QueryContent query={useSavedCourtsSync()}>
      {() => (
        <EmptyCourtList icon="bookmark" title={t('noSaved.title')} message={t('noSaved.message')} />
      )}
    </QueryContent>
  );
}
