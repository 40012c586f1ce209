import { useResumableMatches } from '../../hooks/matches/useHomeMatches';
import { ResumeCard } from './ResumeCard';

export function ResumeCards() {
  return useResumableMatches().map((match) => <ResumeCard key={match.id} match={match} />);
}
