import type { ReactNode } from 'react';

import type { MatchView } from '../../../models/matches';
import { useMatch } from '../../hooks/matches/useMatch';
import { Screen } from '../common';
import { MatchPlaceholder } from '../matches/MatchPlaceholder';

interface MatchLoaderProps {
  matchId: string;
  title: string;
  children(match: MatchView): ReactNode;
}

/** Renders the screen from `children` once the match is loaded, and its other states until then. */
export function MatchLoader({ matchId, title, children }: MatchLoaderProps) {
  const { match, status, retry } = useMatch(matchId);
  if (match) return children(match);
  return (
    <Screen title={title}>
      <MatchPlaceholder status={status} onRetry={retry} />
    </Screen>
  );
}
