import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountGate } from '../account/AccountGate';
import { EmptyState, ErrorBanner, QueryContent, Screen } from '../common';

interface SubjectContentProps<Subject> {
  kind: 'league' | 'fixture' | 'opponent';
  query: { data: Subject | null | undefined; error: unknown; refetch(): unknown };
  children(subject: Subject): ReactNode;
}

/** Shows a screen's subject, or its guest, loading, retry or deleted state. */
export function SubjectContent<Subject>({ kind, query, children }: SubjectContentProps<Subject>) {
  const { t } = useTranslation(['leagues', 'common']);
  const navigation = useNavigation();
  const backAction = { label: t('common:back'), onPress: () => navigation.goBack() };
  return (
    <AccountGate message={t('guestMessage')}>
      {query.data ? <ErrorBanner error={query.error} onRetry={() => query.refetch()} /> : null}
      <QueryContent query={query}>
        {(subject) =>
          subject ? (
            children(subject)
          ) : (
            <EmptyState
              icon="trophy"
              title={t(`gone.${kind}.title`)}
              message={t(`gone.${kind}.message`)}
              action={backAction}
            />
          )
        }
      </QueryContent>
    </AccountGate>
  );
}

/** The screen that stands in for a form until the form's subject is there. */
export function SubjectPlaceholder<Subject>(props: Omit<SubjectContentProps<Subject>, 'children'>) {
  return (
    <Screen>
      <SubjectContent {...props}>{() => null}</SubjectContent>
    </Screen>
  );
}
