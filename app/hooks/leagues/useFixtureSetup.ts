import { useMemo } from 'react';

import {
  findSide,
  getFixtureKey,
  getOtherSide,
  getTeamName,
  isSameFixture,
  type Fixture,
  type FixtureKey,
} from '../../../models/leagues';
import type { MatchFormat } from '../../../models/scoring';
import { useAccount } from '../account/useAccount';
import { useOpenFixtures } from './leagueQueries';

/** What a fixture fills in for a new match. Team A is the user's, whether home or away. */
export interface FixtureSetup {
  link: FixtureKey;
  teamAName: string;
  teamBName: string;
  format: MatchFormat;
  venue: string | null;
}

export interface PlayableFixture {
  fixture: Fixture;
  setup: FixtureSetup;
  isHome: boolean;
}

/** Returns the user's fixtures that have no result yet, earliest first. */
export function usePlayableFixtures(): PlayableFixture[] {
  const { userId } = useAccount();
  const fixtures = useOpenFixtures();

  return useMemo(
    () =>
      fixtures.flatMap((fixture) => {
        const side = findSide(fixture, userId);
        if (!side || fixture.status !== 'scheduled') return [];
        const setup = {
          link: getFixtureKey(fixture),
          teamAName: getTeamName(fixture, side) ?? '',
          teamBName: getTeamName(fixture, getOtherSide(side)) ?? '',
          format: fixture.format,
          venue: fixture.venue || null,
        };
        return [{ fixture, setup, isHome: side === 'home' }];
      }),
    [fixtures, userId],
  );
}

export function useFixtureSetup(link: FixtureKey | null | undefined): FixtureSetup | null {
  const playableFixtures = usePlayableFixtures();
  return (
    (link && playableFixtures.find(({ setup }) => isSameFixture(setup.link, link))?.setup) ?? null
  );
}
