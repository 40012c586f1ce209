import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePass } from '../../hooks/pass/usePass';
import { Banner } from '../common';

export function FreeMatchesNotice() {
  const { t } = useTranslation('pass');
  const navigation = useNavigation();
  const { isActive, remainingFreeMatchCount: count } = usePass();
  if (isActive) return null;
  return (
    <Banner
      icon="ticket-outline"
      tone={count === 0 ? 'accent' : 'neutral'}
      title={count === 0 ? t('free.usedUp') : t('free.remaining', { count })}
      action={{ label: t('free.seePass'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
