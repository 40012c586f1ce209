import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common';

export function RivalryLock() {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed"
      title={t('locked.title')}
      message={t('locked.message')}
      action={{ label: t('locked.action'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
