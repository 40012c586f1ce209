import type { Page } from '@playwright/test';
import { expect, getControl, getText, openTab, test } from '../../support/browser';
import { scoreMatch, writeFixtureLeague } from '../../support/leagues';
import { closeTestBackends } from '../../support/backend';
import { createTestAccount, createTestUser } from '../../support/users';
import { expectScore, scoreRallies, scoreSet } from '../scoring/matchActions';
import { createTeams, goBack, sendLink } from './clubActions';

test.afterEach(closeTestBackends);

/** Harbour VC starts its fixture from Home, and North Stars joins it as a co-scorer. */
async function startSharedFixture(openPhone: (userId: string) => Promise<Page>) {
  const { harbour, northStars } = await createTeams();
  await writeFixtureLeague(harbour, northStars);
  const [owner, coScorer] = await Promise.all([
    openPhone(harbour.userId),
    openPhone(northStars.userId),
  ]);
  await getControl(owner, /^Next: North Stars/).click();
  await getControl(owner, 'Score this match').click();
  await getText(owner, /as set by the league/).waitFor();
  await getControl(owner, 'Start match').click();
  await getControl(owner, /^Share$/).click();
  await getControl(owner, 'Co-scorer', 'radio').click();
  await sendLink(owner, coScorer);
  await getControl(owner, /^Close$/).click();
  await expectScore(coScorer, 0, 0);
  return { owner, coScorer };
}

test('a takeover after a network drop continues from the uploaded rallies', async ({
  openPhone,
  expectedConsoleMessages,
}) => {
  expectedConsoleMessages.push(
    /ERR_INTERNET_DISCONNECTED|ERR_NAME_NOT_RESOLVED/,
    /@firebase\/firestore/,
  );
  const { owner, coScorer } = await startSharedFixture(openPhone);

  await owner.context().setOffline(true);
  await scoreRallies(owner, 'AAB');
  await owner.context().setOffline(false);
  await expectScore(coScorer, 2, 1);
  await getControl(coScorer, 'Take over').click();
  await scoreRallies(coScorer, 'BB');

  await expectScore(owner, 2, 3);
});

test('a fixture that the co-scorer finishes awaits the opponent’s confirmation', async ({
  openPhone,
}) => {
  test.slow();
  const { owner, coScorer } = await startSharedFixture(openPhone);
  await getControl(coScorer, 'Take over').click();

  await scoreSet(coScorer, 25, 0);
  await getControl(coScorer, 'Start set 2').click();
  await scoreSet(coScorer, 25, 0);

  await getControl(owner, 'Match summary').click();
  await expect(getControl(owner, /^City League.*Awaiting confirmation/)).toBeVisible();
});

test('a result confirmed from its notification reaches the opponent’s logbook', async ({
  openPhone,
}) => {
  const harbour = await createTestUser({ displayName: 'Harbour VC' });
  const northStars = await createTestAccount({ displayName: 'North Stars' });
  const { key } = await writeFixtureLeague(harbour, northStars);
  await scoreMatch(harbour, key, [
    [25, 20],
    [25, 18],
  ]);
  const page = await openPhone(northStars.userId);

  await getControl(page, 'Notifications, 1 unread').click();
  await getControl(page, 'Harbour VC reported a result for you to confirm').click();
  await getControl(page, /^Confirm$/).click();
  await expect(getText(page, 'Result confirmed')).toBeVisible();
  await goBack(page);
  await goBack(page);
  await openTab(page, 'Logbook');

  await expect(page.getByTestId('match-list').getByText(/20–25, 18–25/)).toBeVisible();
});
