import { useTranslation } from 'react-i18next';
import { useWatchConflict } from '../../hooks/native/useWatchConflict';
import { useWatchControl } from '../../hooks/native/useWatchControl';
import { Banner } from '../common';
import { WatchConflictBanner } from './WatchConflictBanner';

interface WatchControlBannerProps {
  matchId: string;
}

/** The live screen's one row about the watch: a score conflict, or the way to take over. */
export function WatchControlBanner({ matchId }: WatchControlBannerProps) {
  const { t } = useTranslation(['native', 'matches']);
  const { isScoredOnWatch, takeBackControl } = useWatchControl(matchId);
  const conflict = useWatchConflict(matchId);

  if (conflict) return <WatchConflictBanner matchId={matchId} />;
  if (!isScoredOnWatch) return null;
  return (
    <Banner
      icon="watch-outline"
      tone="accent"
      title={t('scoringOnWatch')}
      action={{ label: t('matches:takeOver'), onPress: takeBackControl }}
    />
  );
}
