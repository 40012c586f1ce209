import { getFixtureReference } from '../../../functions/src/leagues/documents';
import { readMatch } from '../../../functions/src/matches/matchDocuments';
import { createRallyInputs } from '../../../models/scoring/testing';
import { scoreMatch, writeFixtureLeague } from '../../support/leagues';
import { createTestUser } from '../../support/users';

test('a match point whose fixture cannot be updated is not acknowledged', async () => {
  const [home, away] = await Promise.all([createTestUser(), createTestUser()]);
  const { key } = await writeFixtureLeague(home, away);
  const { matchId, sendCommands } = await scoreMatch(home, key, [
    [25, 3],
    [24, 4],
  ]);
  await getFixtureReference(key).update({ status: 'unreadable' });

  await expect(sendCommands(createRallyInputs('A'))).rejects.toThrow();

  expect((await readMatch(matchId))?.status).toBe('live');
  await getFixtureReference(key).delete();
});
