export type ScoringParams = {
  NewMatch:
    | {
        fixture?: { leagueId: string; fixtureId: string };
        rematchOf?: string;
        court?: { id: string; name: string };
      }
    | undefined;
  LiveMatch: { matchId: string };
};
