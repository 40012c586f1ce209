import type { Page } from '@playwright/test';
import '../emulatorEnvironment';
import { deleteLeaguesData } from '../../functions/src/leagues/userData';
import { expect, getControl, getText, openTab } from '../../tests/support/browser';
import { WEEKLY_ROUND_ROBIN, writeFixtureLeague } from '../../tests/support/leagues';
import { createTestAccount } from '../../tests/support/users';
import { withResult, writeLeague } from '../seed/leagueWriter';
import { SAMPLE_ACCOUNTS } from '../seed/sampleAccounts';
import { test } from './fixtures';

const LONG_NAME = 'Volleyballgemeinschaft Oberschleißheim 2';
const SCORES = ['25-20 20-25 25-20 20-25 15-12', '21-25 19-25 23-25', '25-17 25-22 22-25 25-19'];

function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

test('league in play', async ({ openPhone, capture, t }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.harbour.userId);
  await openTab(page, 'Leagues');
  await expect(getControl(page, /^City League.*2/)).toBeVisible();
  await expect(getText(page, '1038')).toBeVisible();
  await capture(page, 'leagues-list');
  await page
    .getByRole('button', { name: /^City League/ })
    .first()
    .click();
  await expect(getControl(page, /^1\. North Stars/)).toBeVisible();
  await expect(
    getText(page, t('leagues:roundProgress', { round: 5, roundCount: 10 })),
  ).toBeVisible();
  await capture(page, 'leagues-standings');
  await getControl(page, /^1\. North Stars/).click();
  await capture(page, 'leagues-team-record');
  await getControl(page, t('common:close')).click();

  await getControl(page, t('leagues:sections.members'), 'radio').click();
  await expect(getText(page, '@eastgate')).toBeVisible();
  await capture(page, 'leagues-members');
  await getControl(page, t('leagues:sections.fixtures'), 'radio').click();
  await expect(getText(page, t('leagues:status.reported'))).toBeVisible();
  await capture(page, 'leagues-fixtures');
  await getControl(page, t('leagues:status.reported')).click();
  await expect(getText(page, t('leagues:source.sheet'))).toBeVisible();
  await capture(page, 'leagues-fixture-reported');
  await getControl(page, t('common:back')).click();
  await getControl(page, t('leagues:fixtures.results'), 'radio').click();
  await expect(getText(page, /27–25|25–27/)).toBeVisible();
  await capture(page, 'leagues-results');

  await page.getByRole('button', { name: t('common:more'), exact: true }).click();
  await capture(page, 'leagues-menu');

  await getControl(page, t('common:close')).click();
  await getControl(page, t('leagues:invite.title')).click();
  await capture(page, 'leagues-invite');
  await getControl(page, t('leagues:invite.byUsername'), 'radio').click();
  await page.getByRole('textbox').filter({ visible: true }).last().fill('river');
  await expect(getText(page, '@riverside')).toBeVisible();
  await capture(page, 'leagues-invite-username');
});

test('world ranking', async ({ openPhone, capture, t }) => {
  const page = await openPhone(SAMPLE_ACCOUNTS.riverside.userId);
  await openTab(page, 'Leagues');
  await getControl(page, t('leagues:world.title')).click();
  await expect(getControl(page, /\. North Stars/)).toBeVisible();
  await capture(page, 'leagues-world');
  await getControl(page, /\. Harbour VC/).click();
  await getControl(page, t('leagues:challenge.action')).click();
  await expect(getControl(page, t('leagues:challenge.submit'))).toBeVisible();
  await capture(page, 'leagues-challenge');
  await getControl(page, t('common:close')).click();
  await getControl(page, t('leagues:challenge.find')).click();
  await capture(page, 'leagues-find-opponent');
  await getField(page, t('community:search.label')).fill('north');
  await expect(getText(page, '@north_stars')).toBeVisible();
  await capture(page, 'leagues-find-opponent-results');
});

test('newcomer', async ({ openPhone, capture, t, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/status of 404/);
  const user = await createTestAccount({ displayName: 'Lakeside', hasPass: true });
  const page = await openPhone(user.userId);
  await openTab(page, 'Leagues');
  await expect(getText(page, t('leagues:empty.title'))).toBeVisible();
  await capture(page, 'leagues-empty');
  await getControl(page, t('leagues:world.title')).click();
  await expect(getControl(page, /\. North Stars/)).toBeVisible();
  await capture(page, 'leagues-world-join');
  await getControl(page, t('common:back')).click();

  await getControl(page, t('leagues:join.action')).click();
  await capture(page, 'leagues-join');
  await getField(page, t('leagues:join.code')).fill('TEAM-7X4K');
  await expect(getText(page, 'City League')).toBeVisible();
  await capture(page, 'leagues-join-preview');
  await getField(page, t('leagues:join.code')).fill('TEAM-7X44');
  await expect(getText(page, t('leagues:errors.league-code-unknown'))).toBeVisible();
  await capture(page, 'leagues-join-unknown');
  await getControl(page, t('leagues:find.title')).click();
  await getField(page, t('leagues:find.placeholder')).fill('bristol');
  await expect(getText(page, 'Campus Open')).toBeVisible();
  await capture(page, 'leagues-find');
  await getControl(page, /^Campus Open/).click();
  await capture(page, 'leagues-ask-to-join');
  await getControl(page, t('common:close')).click();
  await getControl(page, t('common:back')).click();

  await page.getByRole('button', { name: t('leagues:create.action'), exact: true }).click();
  await getField(page, t('leagues:create.name')).fill('Lakeside Winter Cup');
  await getControl(page, t('leagues:create.kindOption.local'), 'radio').click();
  await getControl(page, t('leagues:create.submit')).click();
  await capture(page, 'leagues-create');
  await getField(page, t('leagues:create.town')).fill('Keswick');
  await getControl(page, t('leagues:create.submit')).click();
  await getControl(page, t('leagues:sections.fixtures'), 'radio').click();
  await expect(getText(page, t('leagues:fixtures.empty.upcoming'))).toBeVisible();
  await capture(page, 'leagues-new-league');
  await deleteLeaguesData(user.userId);
});

test('long names and results', async ({ openPhone, capture, t }) => {
  const user = await createTestAccount({ displayName: LONG_NAME });
  const opponent = await createTestAccount({
    displayName: 'Gaziosmanpaşa Belediyesi Spor Kulübü B',
  });
  await writeFixtureLeague(user, opponent, {
    name: 'Bezirksoberliga Oberbayern Nord Herren 2',
    format: 'bo5',
    pendingRoundRobin: {
      id: 'plan',
      teamIds: [user.userId, opponent.userId],
      options: WEEKLY_ROUND_ROBIN,
    },
    updateFixture: (fixture) => ({
      ...fixture,
      isDisputed: true,
      dueTime: '19:30',
      venue: 'Dreifachturnhalle Am Sportpark',
    }),
  });
  const page = await openPhone(user.userId);
  await openTab(page, 'Leagues');
  await getControl(page, /^Bezirksoberliga/).click();
  await expect(getControl(page, /^1\. Gazi/)).toBeVisible();
  await expect(getText(page, t('leagues:status.disputed'))).toBeVisible();
  await capture(page, 'leagues-disputed');
  await page.getByRole('button', { name: t('common:more'), exact: true }).click();
  await getControl(page, t('leagues:roundRobin.title')).click();
  await capture(page, 'leagues-round-robin');
  await getControl(page, t('common:close')).click();
  await page.getByRole('button', { name: t('common:more'), exact: true }).click();
  await getControl(page, t('leagues:fixtures.add')).click();
  await getControl(page, t('leagues:fixtures.add')).click();
  await capture(page, 'leagues-add-fixture');
  await getControl(page, t('common:close')).click();

  await getControl(page, t('leagues:open')).click();
  await expect(getControl(page, t('leagues:fixture.reschedule'))).toBeVisible();
  await capture(page, 'leagues-fixture');
  await getControl(page, t('leagues:fixture.reschedule')).click();
  await capture(page, 'leagues-reschedule');
  await getControl(page, t('common:close')).click();
  await getControl(page, t('leagues:report.title')).click();
  const fields = page.getByRole('textbox').filter({ visible: true });
  for (const [index, points] of ['25', '21', '25', '24'].entries())
    await fields.nth(index).fill(points);
  await getControl(page, t('leagues:report.submit')).click();
  await capture(page, 'leagues-report-sheet');
  await getControl(page, t('leagues:report.forfeit'), 'radio').click();
  await getControl(page, /^Gazi/, 'radio').click();
  await capture(page, 'leagues-report-forfeit');
  await getControl(page, t('leagues:report.submit')).click();
  await expect(getControl(page, t('leagues:answer.withdraw.action'))).toBeVisible();
  await capture(page, 'leagues-fixture-waiting');
});

test('large table', async ({ openPhone, capture, t }) => {
  const user = await createTestAccount({ displayName: LONG_NAME });
  const others = Array.from({ length: 15 }, (_, index) => ({
    userId: `${user.userId}-${index}`,
    displayName: `Division Team ${index + 1}`,
  }));
  await writeLeague({
    name: 'Regional League',
    format: 'bo5',
    teams: [user, ...others],
    roundRobin: { ...WEEKLY_ROUND_ROBIN, legCount: 2 },
    updateFixture: (fixture, index) =>
      withResult(fixture, 'confirmed', SCORES[index % SCORES.length]),
  });
  await deleteLeaguesData(others[1].userId);
  const page = await openPhone(user.userId);
  await openTab(page, 'Leagues');
  await getControl(page, /^Regional League/).click();
  await expect(getControl(page, /Division Team 1,/)).toBeVisible();
  await expect(getText(page, t('leagues:finalTable'))).toBeVisible();
  await capture(page, 'leagues-final-table');
});

test('guest', async ({ openPhone, capture, t }) => {
  const page = await openPhone();
  await getControl(page, t('account:welcome.guest')).click();
  await openTab(page, 'Leagues');
  await capture(page, 'leagues-guest');
});

test('offline', async ({ openPhone, capture, t, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/ERR_INTERNET_DISCONNECTED|firestore/i);
  const page = await openPhone(SAMPLE_ACCOUNTS.oldTown.userId);
  await expect(page.getByTestId('tab-Leagues')).toBeVisible();
  await page.context().setOffline(true);
  await openTab(page, 'Leagues');
  await expect(getControl(page, t('common:retry'))).toBeVisible();
  await capture(page, 'leagues-offline');
});
