import { useTranslation } from 'react-i18next';
import { AccountGate } from '../../components/account/AccountGate';
import { Banner, Screen } from '../../components/common';
import { PasteLinkForm } from '../../components/sharing/PasteLinkForm';
import { ScanViewport } from '../../components/sharing/ScanViewport';
import { useIsConnected } from '../../hooks/common/useIsConnected';
import { useInviteScanner } from '../../hooks/sharing/useInviteScanner';

export function ScanScreen() {
  const { t } = useTranslation('sharing');
  const isConnected = useIsConnected();
  const { isCodeForeign, handleScan, openInvite } = useInviteScanner();
  return (
    <Screen title={t('scan.title')}>
      <AccountGate message={t('guest.join')}>
        {!isConnected && <Banner icon="cloud-offline-outline" title={t('scan.offline')} />}
        <ScanViewport isCodeForeign={isCodeForeign} onScan={handleScan} />
        <PasteLinkForm onSubmit={openInvite} />
      </AccountGate>
    </Screen>
  );
}
