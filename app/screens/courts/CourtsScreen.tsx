import { useTranslation } from 'react-i18next';
import { AccountGate } from '../../components/account/AccountGate';
import { Screen } from '../../components/common';
import { CourtsBrowser } from '../../components/courts/CourtsBrowser';
import { useAccount } from '../../hooks/account/useAccount';
import type { ScreenProps } from '../../navigation/params';

export function CourtsScreen({ route }: ScreenProps<'Courts'>) {
  const { t } = useTranslation('courts');
  const { isSignedIn } = useAccount();
  if (isSignedIn) return <CourtsBrowser addedCourt={route.params?.addedCourt} />;
  return (
    <Screen title={t('title')}>
      <AccountGate message={t('guest')} />
    </Screen>
  );
}
