import type { Page } from '@playwright/test';
import { withResult } from '../../../dev/seed/leagueWriter';
import { expect, getControl, getText, openTab, test } from '../../support/browser';
import { writeFixtureLeague } from '../../support/leagues';
import { writeMatch } from '../../support/logbook';
import { readSignInCode } from '../../support/signInMail';
import { createTestAccount, createUniqueEmail, createUniqueName } from '../../support/users';
import { answerDialog, createTeams, openCityLeague, openSettings } from './clubActions';

async function exportFile(page: Page, action: string): Promise<string> {
  await openSettings(page);
  await getControl(page, /^Export/).click();
  await getControl(page, action).click();
  await expect.poll(() => page.evaluate(() => window.standIns.fileExporter.files.length)).toBe(1);
  return page.evaluate(() => window.standIns.fileExporter.files[0].content);
}

test('a new user signs up by e-mail and arrives on Home', async ({ openPhone }) => {
  const email = createUniqueEmail();
  const page = await openPhone();

  await getControl(page, 'Continue with e-mail').click();
  await getControl(page, 'E-mail address', 'textbox').fill(email);
  await getControl(page, 'Send code').click();
  const codeField = getControl(page, 'Sign-in code', 'textbox');
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
  await getControl(page, 'Username', 'textbox').fill(createUniqueName());
  await getControl(page, /^Continue$/).click();

  await expect(getText(page, 'No matches yet')).toBeVisible();
  await expect(getText(page, '2 free matches left')).toBeVisible();
});

test('buying the pass continues to the new league that needed it', async ({ openPhone }) => {
  const page = await openPhone((await createTestAccount()).userId);
  await openTab(page, 'Leagues');

  await getControl(page, /^Create$/).click();
  await getControl(page, /^Subscribe for/).click();

  await expect(getText(page, 'Your Rallyline Pass is active.')).toBeVisible();
  await expect(getControl(page, 'League name', 'textbox')).toBeVisible();
});

test('the JSON export holds the account’s match and league', async ({ openPhone }) => {
  const { harbour, northStars } = await createTeams();
  const { leagueId } = await writeFixtureLeague(harbour, northStars);
  const matchId = await writeMatch(harbour.userId);
  const page = await openPhone(harbour.userId);

  const content = await exportFile(page, 'Export JSON');

  expect(content).toContain(matchId);
  expect(content).toContain(leagueId);
});

test('deleting the organiser’s account leaves the table to the other teams', async ({
  openPhone,
}) => {
  const { harbour, northStars, riverside } = await createTeams();
  await writeFixtureLeague(harbour, northStars, {
    teams: [harbour, northStars, riverside],
    updateFixture: (fixture) => withResult(fixture, 'confirmed', '25-20 25-18'),
  });
  const [organiser, member] = await Promise.all([
    openPhone(harbour.userId),
    openPhone(northStars.userId),
  ]);
  await openCityLeague(member);
  await openSettings(organiser);

  await getControl(organiser, 'Delete account').click();
  await getControl(organiser, 'Delete my account').click();
  await answerDialog(organiser, 'Delete for good');

  await expect(getControl(organiser, 'Score without an account')).toBeVisible();
  await expect(getControl(member, /^1\. Former team, Wins 1/)).toBeVisible();
  await expect(member.getByText('Harbour VC').filter({ visible: true })).toHaveCount(0);
});
