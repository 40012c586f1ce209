import { differenceInCalendarDays, isThisYear, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';

import {
  countSetsWon,
  getConfirmationDeadline,
  type Fixture,
  type FixtureResult,
  type FixtureSchedule,
  type LeaguePreview,
  type ResultSet,
} from '../../../models/leagues';
import { useFormatters } from '../common/useFormatters';
import type { PlayableFixture } from './useFixtureSetup';

type LeagueDetails = Pick<LeaguePreview, 'kind' | 'town' | 'season' | 'memberCount'> & {
  nextSeasonId?: string | null;
};

/** Joins the parts of a subtitle, leaving out the empty ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function formatSets(sets: readonly ResultSet[]): string {
  return sets.map(({ home, away }) => `${home}–${away}`).join(', ');
}

export function formatSetsWon(sets: readonly ResultSet[]): string {
  return `${countSetsWon(sets, 'home')}–${countSetsWon(sets, 'away')}`;
}

/** Words leagues and fixtures the same way on every screen. */
export function useLeagueText() {
  const { t } = useTranslation('leagues');
  const { formatDate, formatTime } = useFormatters();

  function formatDueDate(dueDate: string): string {
    const date = parseISO(dueDate);
    return formatDate(date.getTime(), {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: isThisYear(date) ? undefined : 'numeric',
    });
  }

  function formatDueTime({
    dueDate,
    dueTime,
  }: Pick<FixtureSchedule, 'dueDate' | 'dueTime'>): string | null {
    return dueTime && formatTime(parseISO(`${dueDate}T${dueTime}`).getTime());
  }

  function formatLeagueName({ leagueName }: Fixture): string {
    return leagueName ?? t('world.title');
  }

  function formatRound({ round }: Fixture): string | null {
    return round === null ? null : t('fixture.round', { round });
  }

  function formatDeadline(result: FixtureResult): string {
    const dayCount = differenceInCalendarDays(getConfirmationDeadline(result), new Date());
    return dayCount > 0 ? t('answer.deadline', { count: dayCount }) : t('answer.deadlineToday');
  }

  return {
    formatDeadline,
    formatDueDate,
    formatDueTime,
    formatLeagueName,
    formatRound,
    formatScore: ({ source, sets }: FixtureResult) =>
      source === 'forfeit' ? t('status.forfeit') : formatSets(sets),
    formatTeamName: (teamName: string | null) => teamName ?? t('formerTeam'),
    formatSchedule: (schedule: FixtureSchedule) =>
      joinDetails(formatDueDate(schedule.dueDate), formatDueTime(schedule), schedule.venue),
    formatOwnFixture: ({ fixture, isHome }: PlayableFixture) =>
      joinDetails(
        formatLeagueName(fixture),
        formatRound(fixture),
        t(isHome ? 'side.home' : 'side.away'),
      ),
    formatLeagueDetails: ({ kind, town, season, memberCount, nextSeasonId }: LeagueDetails) =>
      joinDetails(
        town ?? t(`kind.${kind}`),
        (season > 1 || Boolean(nextSeasonId)) && t('season', { season }),
        t('teamCount', { count: memberCount }),
      ),
  };
}
