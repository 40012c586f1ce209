import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createLogWithSets } from '../../models/scoring/testing';
import { buildLink, type AppLink } from '../../models/sharing/links';
import { FINISHED_LOG, writeInvite, writeMatch } from '../../tests/integration/sharing/sharedMatch';
import { expect, getControl, getText } from '../../tests/support/browser';
import { createTestAccount } from '../../tests/support/users';
import { DEV_ENVIRONMENT, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../config';
import { SAMPLE_ACCOUNTS } from '../seed/sampleAccounts';
import { test } from './fixtures';

const { northStars, riverside } = SAMPLE_ACCOUNTS;
const LIVE_LOG = createLogWithSets([
  [25, 20],
  [14, 12],
]);

async function openLink(page: Page, t: TFunction, link: AppLink): Promise<void> {
  await expect(getControl(page, t('home:newMatch'))).toBeVisible();
  await page.evaluate(
    (url) => window.standIns.incomingLinks.openUrl(url),
    buildLink(DEV_ENVIRONMENT.linkOrigin, link),
  );
}

test('share live', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount({ displayName: 'Harbour VC' });
  const match = await writeMatch(userId, {
    log: LIVE_LOG,
    participantIds: [northStars.userId, riverside.userId],
    coScorerIds: [northStars.userId],
  });
  const page = await openPhone(userId);
  await openLink(page, t, { kind: 'openMatch', matchId: match.id });
  await getControl(page, t('matches:takeOver')).click();
  await expect(getControl(page, t('matches:takeOver'))).toBeHidden();
  await getControl(page, t('scoring:board.share')).click();
  await expect(getControl(page, t('sharing:sendLink'))).toBeVisible();
  await capture(page, 'sharing-live');

  await getControl(page, t('sharing:role.coScorer'), 'radio').click();
  await expect(getText(page, t('sharing:caption.coScorer'))).toBeVisible();
  await getText(page, `@${riverside.username}`).scrollIntoViewIfNeeded();
  await capture(page, 'sharing-participants');

  await page.evaluate(() => window.standIns.network.setConnected(false));
  await capture(page, 'sharing-offline');
});

test('joined matches', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount({ displayName: 'Bench 14' });
  const { userId: ownerId } = await createTestAccount({ displayName: 'Harbour VC' });
  await writeMatch(ownerId, {
    log: FINISHED_LOG,
    participantIds: [userId],
    teamBName: 'Volleyballgemeinschaft Altstadt-Nord III',
  });
  await writeMatch(ownerId, { log: LIVE_LOG, participantIds: [userId] });
  const page = await openPhone(userId);
  await expect(getText(page, t('sharing:joined.title'))).toBeVisible();
  await capture(page, 'sharing-home');

  await getControl(page, /Harbour VC 14–12/).click();
  await getControl(page, t('scoring:board.more')).click();
  await getControl(page, t('scoring:menu.participants')).click();
  await expect(getText(page, t('sharing:ownerOnly'))).toBeVisible();
  await capture(page, 'sharing-viewer');
});

test('send to a friend', async ({ openPhone, capture, t }) => {
  const { userId } = await createTestAccount();
  const match = await writeMatch(userId, {
    log: FINISHED_LOG,
    participantIds: [riverside.userId],
    recipientIds: [riverside.userId],
  });
  const page = await openPhone(userId);
  await openLink(page, t, { kind: 'matchInvite', token: await writeInvite(match, 'recipient') });
  await getControl(page, t('logbook:detail.send')).click();
  await expect(getControl(page, t('sharing:sendLink'))).toBeVisible();
  await expect(getText(page, `@${riverside.username}`)).toBeAttached();
  await capture(page, 'sharing-send');
});

test('scan', async ({ openPhone, capture, t, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/status of 40[04]/);
  const { userId } = await createTestAccount();
  const token = await writeInvite(
    await writeMatch((await createTestAccount()).userId, { log: FINISHED_LOG }),
    'viewer',
  );
  const emitScan = (text: string) =>
    page.evaluate((code) => window.standIns.qrScanner.emitScan(code), text);
  const page = await openPhone(userId);
  await getControl(page, t('home:scan')).click();
  await capture(page, 'sharing-scan');

  await emitScan('https://club.example');
  await capture(page, 'sharing-scan-foreign');

  await emitScan(buildLink(DEV_ENVIRONMENT.linkOrigin, { kind: 'matchInvite', token }));
  await expect(getText(page, t('sharing:join.tooLate'))).toBeVisible();
  await capture(page, 'sharing-join-over');

  await page.evaluate(() => window.standIns.qrScanner.setGranted(false));
  await getControl(page, t('sharing:join.scanAgain')).click();
  await getControl(page, t('sharing:scan.linkLabel'), 'textbox').fill('https://club.example');
  await getControl(page, t('sharing:scan.join')).click();
  await capture(page, 'sharing-scan-denied');
});

test('landing page', async ({ page, capture }) => {
  await page.goto(
    `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/serveLinks/join/0a1b2c`,
  );
  await capture(page, 'sharing-landing');
});
