import type { Namespace } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorReason } from '../../api/apiError';
import { en } from '../../locales/en';

const ALL_NAMESPACES = Object.keys(en) as Namespace;

/** Returns a function that words any error for the user, from `errors.<reason>` in any namespace. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) =>
      t(`errors.${getErrorReason(error)}`, {
        ns: ALL_NAMESPACES,
        defaultValue: t('errors.unknown'),
      }),
    [t],
  );
}
