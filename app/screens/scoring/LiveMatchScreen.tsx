import { Screen } from '../../components/common';
import { MatchPlaceholder } from '../../components/matches/MatchPlaceholder';
import { LiveBoard } from '../../components/scoring/LiveBoard';
import { useMatch } from '../../hooks/matches/useMatch';
import type { ScreenProps } from '../../navigation/params';

export function LiveMatchScreen({ route: { params } }: ScreenProps<'LiveMatch'>) {
  const result = useMatch(params.matchId);

  if (result.status !== 'ready') {
    return (
      <Screen>
        <MatchPlaceholder status={result.status} onRetry={result.retry} />
      </Screen>
    );
  }
  return (
    <Screen header={null} isScrollable={false}>
      <LiveBoard key={result.match.id} match={result.match} />
    </Screen>
  );
}
