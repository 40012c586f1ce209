import { useTranslation } from 'react-i18next';
import { isAccessRefusal, type RefusalReason } from '../../../models/matches';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useMatchActions } from '../../hooks/matches/useMatchActions';
import { usePass } from '../../hooks/pass/usePass';
import { usePassGate } from '../../hooks/pass/usePassGate';
import { Banner } from '../common';

interface RefusalBannerProps {
  matchId: string;
  reason: RefusalReason;
}

export function RefusalBanner({ matchId, reason }: RefusalBannerProps) {
  const { t } = useTranslation(['matches', 'common', 'pass']);
  const { retryUpload, discardLocalScore } = useMatchActions();
  const { isActive: hasPass } = usePass();
  const { requirePass } = usePassGate();
  const confirm = useConfirm();
  const retry = () => retryUpload(matchId);
  const needsPass = reason === 'free-limit' && !hasPass;

  async function discardAfterConfirmation() {
    const isConfirmed = await confirm({
      title: t('refused.discardTitle'),
      message: t('refused.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) discardLocalScore(matchId);
  }

  if (isAccessRefusal(reason)) {
    const action = { label: t('common:discard.confirm'), onPress: discardAfterConfirmation };
    return (
      <Banner
        icon="cloud-offline-outline"
        tone="accent"
        title={t(`refused.${reason}`)}
        action={action}
      />
    );
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      tone="accent"
      title={t('refused.title')}
      message={t(`refused.${reason}`)}
      action={
        needsPass
          ? { label: t('pass:free.seePass'), onPress: () => requirePass(retry) }
          : { label: t('common:retry'), onPress: retry }
      }
    />
  );
}
