import { useTranslation } from 'react-i18next';

import type { Ratio, StatsOverview } from '../../../models/stats';
import { useFormatters } from '../common/useFormatters';

const NO_BREAK_SPACE = '\u00A0';

export function useStatsText() {
  const { t } = useTranslation('stats');
  const { formatNumber, formatPercent } = useFormatters();

  return {
    /** "48%" */
    formatRate: ({ count, total }: Ratio) => formatPercent(count, total),
    /** "306 of 638" */
    formatCounts: ({ count, total }: Ratio) =>
      t('ratio', { part: formatNumber(count), total: formatNumber(total) }),
    /** "7 won · 3 lost", which wraps only after the dot. */
    formatRecord: ({ winRate, lossCount }: StatsOverview) =>
      [t('won', { count: winRate.count }), t('lost', { count: lossCount })]
        .map((text) => text.replaceAll(' ', NO_BREAK_SPACE))
        .join(`${NO_BREAK_SPACE}· `),
  };
}
