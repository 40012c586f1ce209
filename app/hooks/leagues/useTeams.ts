import { useStandings } from './leagueQueries';

export interface Team {
  userId: string;
  teamName: string;
}

/** Returns the query of a league's current members, sorted by team name. */
export function useTeams(leagueId: string) {
  const { data, error, refetch } = useStandings(leagueId);
  const teams = data
    ?.flatMap(({ userId, teamName }): Team[] => (teamName === null ? [] : [{ userId, teamName }]))
    .sort((first, second) => first.teamName.localeCompare(second.teamName));
  return { data: teams, error, refetch };
}
