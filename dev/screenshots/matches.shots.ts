import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { expect, getControl, getText } from '../../tests/support/browser';
import {
  getMatchReference,
  getProfileReference,
  readMatch,
} from '../../functions/src/matches/matchDocuments';
import { createMatchScore, transferControl, type MatchDocument } from '../../models/matches';
import { buildMatchDocument } from '../../models/matches/testing';
import { addRallies, createLogWithSets } from '../../models/scoring/testing';
import { buildAppSchemeLink } from '../../models/sharing/links';
import { createTestAccount } from '../../tests/support/users';
import { SAMPLE_ACCOUNTS } from '../seed/sampleAccounts';
import { test } from './fixtures';

const OTHER_SCORER = { userId: SAMPLE_ACCOUNTS.northStars.userId, deviceId: 'other-phone' };
const LOG = createLogWithSets(
  [
    [25, 20],
    [18, 25],
    [22, 25],
    [25, 19],
    [4, 2],
  ],
  { format: 'bo5' },
);

test.beforeEach(({ expectedConsoleMessages }) => {
  expectedConsoleMessages.push(
    /ERR_INTERNET_DISCONNECTED/,

    /status of 4\d\d/,
  );
});

/** Leaves Firestore's stream open: the emulator queues messages for a cut one until it stalls. */
async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  if (isOnline) await page.unroute('**/syncMatch');
  else await page.route('**/syncMatch', (route) => route.abort('internetdisconnected'));
  await page.evaluate((value) => window.standIns.network.setConnected(value), isOnline);
}

async function openMatch(page: Page, t: TFunction, matchId: string): Promise<void> {
  await expect(getControl(page, t('home:newMatch'))).toBeVisible();
  await page.evaluate(
    (url) => window.standIns.incomingLinks.openUrl(url),
    buildAppSchemeLink({ kind: 'openMatch', matchId }),
  );
}

/** Takes over a match in its deciding set, and scores three rallies offline. */
async function scoreOffline(
  page: Page,
  t: TFunction,
  fields: Partial<MatchDocument>,
): Promise<MatchDocument> {
  const match = buildMatchDocument({
    id: randomUUID(),
    log: LOG,
    startedAt: Date.now(),
    ...fields,
  });
  await getMatchReference(match.id).set(match);
  await openMatch(page, t, match.id);
  await getControl(page, t('matches:takeOver')).click();
  await expect(getControl(page, t('matches:takeOver'))).toBeHidden();
  await setOnline(page, false);
  for (const team of [match.teamAName, match.teamBName, match.teamAName])
    await page.getByLabel(t('scoring:board.addPoint', { team })).click();
  return (await readMatch(match.id))!;
}

test('conflict', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount();
  const page = await openPhone(userId);
  const match = await scoreOffline(page, t, {
    ownerId: userId,
    participantIds: [OTHER_SCORER.userId],
    coScorerIds: [OTHER_SCORER.userId],
  });
  await capture(page, 'matches-offline');

  await getMatchReference(match.id).update({
    ...transferControl(match, OTHER_SCORER),
    ...createMatchScore(addRallies(LOG, 'AB'), 0),
    updatedAt: Date.now(),
  });
  await setOnline(page, true);
  await expect(getText(page, t('matches:conflict.title'))).toBeVisible();
  await capture(page, 'matches-conflict');

  await getControl(page, t('matches:conflict.otherPhone'), 'radio').click();
  await capture(page, 'matches-conflict-selected');

  await getControl(page, t('close')).click();
  await capture(page, 'matches-conflict-banner');

  await getControl(page, t('matches:conflict.choose')).click();
  await getControl(page, t('matches:conflict.useOtherPhone')).click();
  await capture(page, 'matches-taken-over');

  await setOnline(page, false);
  await capture(page, 'matches-viewer-offline');
});

test('withdrawn co-scorer', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount();
  const { userId: ownerId } = await createTestAccount();
  const page = await openPhone(userId);
  const match = await scoreOffline(page, t, {
    ownerId,
    participantIds: [userId],
    coScorerIds: [userId],
    teamAName: 'Volleyballgemeinschaft Hafenstadt Nord 2',
  });
  await getMatchReference(match.id).update({
    ...transferControl(match, { ...OTHER_SCORER, userId: ownerId }),
    coScorerIds: [],
  });
  await setOnline(page, true);
  await expect(getText(page, t('matches:conflict.withdrawnMessage'))).toBeVisible();
  await capture(page, 'matches-withdrawn');
});

test('removed co-scorer', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount();
  const { userId: ownerId } = await createTestAccount();
  const page = await openPhone(userId);
  const match = await scoreOffline(page, t, {
    ownerId,
    participantIds: [userId],
    coScorerIds: [userId],
  });
  await getMatchReference(match.id).update({ participantIds: [], coScorerIds: [] });
  await setOnline(page, true);
  await expect(getText(page, t('matches:refused.not-participant'))).toBeVisible();
  await capture(page, 'matches-removed');

  await getControl(page, t('discard.confirm')).click();
  await page
    .getByTestId('dialog')
    .getByRole('button', { name: t('discard.confirm') })
    .click();
  await expect(getText(page, t('matches:unavailable.title'))).toBeVisible();
  await capture(page, 'matches-unavailable');
});

test('refusal and storage failure', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount();
  const page = await openPhone(userId);
  await getControl(page, t('home:newMatch')).click();
  await setOnline(page, false);
  await getControl(page, t('scoring:newMatch.start')).click();
  await getProfileReference(userId).update({ matchesStarted: 2 });
  await setOnline(page, true);
  await expect(getText(page, t('matches:refused.free-limit'))).toBeVisible();
  await capture(page, 'matches-refused');

  await page.evaluate(() => {
    window.standIns.storage.multiSet = () => Promise.reject(new Error('database or disk is full'));
  });
  await page
    .getByLabel(t('scoring:board.addPoint', { team: '' }).trim())
    .first()
    .click();
  await expect(getText(page, t('matches:storage.write.title'))).toBeVisible();
  await capture(page, 'matches-storage-failure');
});

test('unreadable record', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount();
  const page = await openPhone(userId);
  await expect(getControl(page, t('home:newMatch'))).toBeVisible();
  await page.evaluate(
    (key) => window.standIns.storage.setItem(key, '{"truncated'),
    `matches/${userId}/records/broken`,
  );
  await page.reload();
  await expect(getText(page, t('matches:unreadable.message'))).toBeVisible();
  await expect(getText(page, t('home:empty.title'))).toBeVisible();
  await capture(page, 'matches-unreadable');
});
