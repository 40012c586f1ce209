import type { TFunction } from 'i18next';
import type { MatchView } from '../../../models/matches';
import {
  deriveMatchState,
  getPoints,
  getSetsToWin,
  type MatchState,
  type Team,
} from '../../../models/scoring';
import { buildAppSchemeLink } from '../../../models/sharing/links';
import type { LiveScore, LiveScoreSide } from '../../services/native/types';

/** How long a score counts as current after the app last ran, by where it comes from. */
const LIFETIMES_MS = {
  /** Goes stale only if the app was closed or has crashed. */
  phone: 1_800_000,
  /** Each point wakes the phone, but a 3-minute set break passes without one. */
  watch: 300_000,
  /** A suspended phone misses the points that another phone scores. */
  otherPhone: 120_000,
  /** Another phone scores, and this one is offline. */
  disconnected: 0,
};

export type ScoreSource = keyof typeof LIFETIMES_MS;

interface LiveScoreContext {
  t: TFunction<'native'>;
  formatTime(time: number): string;
  source: ScoreSource;
  now: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

function getPhase(
  { isSetBreak, pointToWin }: MatchState,
  hasCountdown: boolean,
  t: TFunction<'native'>,
): string | null {
  if (isSetBreak) return t('lockScreen.setBreak');
  if (hasCountdown) return t('lockScreen.timeout');
  if (!pointToWin) return null;
  return pointToWin.type === 'match' ? t('lockScreen.matchPoint') : t('lockScreen.setPoint');
}

export function createLiveScore(
  match: Pick<MatchView, 'id' | 'teamAName' | 'teamBName' | 'log'>,
  { t, formatTime, source, now, clockOffsetMs }: LiveScoreContext,
): LiveScore {
  const state = deriveMatchState(match.log);
  const { currentSet, setsWon, servingTeam, timer } = state;
  const createSide = (team: Team, name: string): LiveScoreSide => ({
    name,
    points: getPoints(currentSet, team),
    setsWon: setsWon[team],
    isServing: servingTeam === team,
  });
  const sides = { A: createSide('A', match.teamAName), B: createSide('B', match.teamBName) };

  const isTimerRunning = timer !== null && timer.endsAt - clockOffsetMs > now;
  const countdown = isTimerRunning
    ? { startsAt: timer.startedAt - clockOffsetMs, endsAt: timer.endsAt - clockOffsetMs }
    : null;
  const title = t('lockScreen.set', { index: currentSet.index });
  const phase = getPhase(state, countdown !== null, t);
  const staleLabel = t('lockScreen.stale');

  // A notification can neither count down nor notice that it is stale, so it states the times.
  const details = [
    title,
    t('lockScreen.sets', { score: `${setsWon.A}–${setsWon.B}` }),
    countdown && state.isSetBreak
      ? t('lockScreen.breakUntil', { time: formatTime(countdown.endsAt) })
      : phase,
    servingTeam && t('lockScreen.serving', { team: sides[servingTeam].name }),
    source === 'otherPhone' && t('lockScreen.updatedAt', { time: formatTime(now) }),
    source === 'disconnected' && staleLabel,
  ];

  return {
    link: buildAppSchemeLink({ kind: 'openMatch', matchId: match.id }),
    sides,
    setsToWin: getSetsToWin(match.log.format),
    title,
    phase,
    countdown,
    staleAt: now + LIFETIMES_MS[source],
    staleLabel,
    notification: {
      channelName: t('lockScreen.channel'),
      // The points come first, since Android truncates a long title.
      title: `${sides.A.points}–${sides.B.points} · ${sides.A.name} – ${sides.B.name}`,
      body: details.filter(Boolean).join(' · '),
    },
  };
}
