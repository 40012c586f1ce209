import { useTranslation } from 'react-i18next';
import type { BillingOutcome } from '../../hooks/pass/useBilling';
import { Banner, ErrorBanner } from '../common';

const ICONS = {
  pending: 'hourglass-outline',
  cancelled: 'close-circle-outline',
  notFound: 'search-outline',
} as const;

interface BillingNoticeProps {
  outcome: BillingOutcome | undefined;
  error: unknown;
}

export function BillingNotice({ outcome, error }: BillingNoticeProps) {
  const { t } = useTranslation('pass');
  if (!outcome || outcome === 'active') return <ErrorBanner error={error} />;
  return (
    <Banner
      icon={ICONS[outcome]}
      tone={outcome === 'pending' ? 'accent' : 'neutral'}
      title={t(`outcomes.${outcome}`)}
    />
  );
}
