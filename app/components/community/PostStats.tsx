import { useMatch } from '../../hooks/matches/useMatch';
import { LeadChart } from '../home/LeadChart';
import { TeamComparison } from '../home/TeamComparison';
import { MatchPlaceholder } from '../matches/MatchPlaceholder';

interface PostStatsProps {
  matchId: string;
}

export function PostStats({ matchId }: PostStatsProps) {
  const { match, status, retry } = useMatch(matchId);
  if (!match) return <MatchPlaceholder status={status} onRetry={retry} />;
  return (
    <>
      <TeamComparison match={match} />
      <LeadChart match={match} />
    </>
  );
}
