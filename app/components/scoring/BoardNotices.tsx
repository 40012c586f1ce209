import { useTranslation } from 'react-i18next';
import { SIDE_CHANGE_POINTS } from '../../../models/scoring';
import { shortenName } from '../../hooks/scoring/teamNames';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { Banner } from '../common';
import { SyncBanner } from '../matches/SyncBanner';
import { WatchControlBanner } from '../native/WatchControlBanner';
import { TimeoutCountdown } from './TimeoutCountdown';

interface BoardNoticesProps {
  board: Scoreboard;
}

/** Banners take their height from the score panels, so they neither cover a score nor move Undo. */
export function BoardNotices({ board }: BoardNoticesProps) {
  return (
    <>
      <SyncBanner match={board.match} />
      <WatchControlBanner matchId={board.match.id} />
      <PlayNotice board={board} />
    </>
  );
}

/** At most one notice about the game itself. */
function PlayNotice({ board: { state, names, sideChangeNotice } }: BoardNoticesProps) {
  const { t } = useTranslation('scoring');
  const { status, timer, currentSet } = state;

  if (status === 'paused')
    return (
      <Banner
        tone="accent"
        icon="pause"
        title={t('notice.paused')}
        message={t('notice.pausedHint')}
      />
    );
  if (status === 'abandoned')
    return (
      <Banner
        tone="accent"
        icon="flag-outline"
        title={t('notice.abandoned')}
        message={t('notice.abandonedHint')}
      />
    );
  if (timer?.type === 'timeout')
    return <TimeoutCountdown timer={timer} teamName={names[timer.team]} />;
  if (!sideChangeNotice.isVisible) return null;

  const leader = currentSet.pointsA > currentSet.pointsB ? 'A' : 'B';
  return (
    <Banner
      tone="inverse"
      icon="swap-horizontal"
      title={t('notice.changeSides')}
      message={t('notice.reached', {
        team: shortenName(names[leader]),
        points: SIDE_CHANGE_POINTS,
      })}
      onDismiss={sideChangeNotice.dismiss}
    />
  );
}
