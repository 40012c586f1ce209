import type { Page } from '@playwright/test';
import { expect, getControl, getText, test } from '../../support/browser';
import { firestore } from '../../../functions/src/firebase';
import { readServerWinners } from '../../support/matchPhone';
import { createTestAccount } from '../../support/users';
import { expectScore, scoreRallies, startMatch } from '../scoring/matchActions';

const OFFLINE_TEXT = 'Offline – saved on device';
const OFFLINE_CONSOLE_MESSAGES = [
  /ERR_INTERNET_DISCONNECTED|ERR_NAME_NOT_RESOLVED/,
  /@firebase\/firestore/,
];

/** Starts a match on one phone, and joins it on another by scanning the first one's code. */
async function shareMatch(
  openPhone: (userId: string) => Promise<Page>,
  role: 'Viewer' | 'Co-scorer',
) {
  const [ownerAccount, participantAccount] = await Promise.all([
    createTestAccount(),
    createTestAccount(),
  ]);
  const [owner, participant] = await Promise.all([
    openPhone(ownerAccount.userId),
    openPhone(participantAccount.userId),
  ]);
  await startMatch(owner);
  await getControl(owner, 'Share').click();
  await getControl(owner, role, 'radio').click();
  await getControl(owner, 'Send link').click();
  const link = await owner.evaluate(
    () => window.standIns.calls.sharedTexts.at(-1).match(/https:\S+/)[0],
  );
  await getControl(owner, 'Close').click();

  await getControl(participant, 'Scan QR').click();
  await expect(() =>
    participant.evaluate((text) => window.standIns.qrScanner.emitScan(text), link),
  ).toPass();
  await expectScore(participant, 0, 0);
  const { docs } = await firestore
    .collection('matches')
    .where('ownerId', '==', ownerAccount.userId)
    .get();
  return { owner, participant, matchId: docs[0].id };
}

test('acceptance check 7: Two phones in sync', async ({ openPhone }) => {
  const { owner, participant } = await shareMatch(openPhone, 'Viewer');

  await scoreRallies(owner, 'A');

  await expectScore(participant, 1, 0);
  await expect(participant.getByLabel(/^Point for/)).toHaveCount(0);
});

test('acceptance check 8: Offline rallies upload in order', async ({
  openPhone,
  expectedConsoleMessages,
}) => {
  expectedConsoleMessages.push(...OFFLINE_CONSOLE_MESSAGES);
  const { owner, participant, matchId } = await shareMatch(openPhone, 'Viewer');
  await owner.context().setOffline(true);
  await scoreRallies(owner, 'ABBAB');
  await expect(getText(owner, OFFLINE_TEXT)).toBeVisible();

  await owner.context().setOffline(false);

  await expectScore(participant, 2, 3);
  await expect(getText(owner, OFFLINE_TEXT)).toBeHidden();
  expect(await readServerWinners(matchId)).toBe('ABBAB');
});

test('both phones end on the score that the scorer chooses after a conflict', async ({
  openPhone,
  expectedConsoleMessages,
}) => {
  expectedConsoleMessages.push(...OFFLINE_CONSOLE_MESSAGES);
  const { owner, participant } = await shareMatch(openPhone, 'Co-scorer');
  await owner.context().setOffline(true);
  await scoreRallies(owner, 'AAB');
  await getControl(participant, 'Take over').click();
  await scoreRallies(participant, 'BB');
  await owner.context().setOffline(false);

  await expect(getControl(owner, /^Other phone. Set 1: 0 to 2/, 'radio')).toBeVisible();
  await getControl(owner, /^This phone/, 'radio').click();
  await getControl(owner, 'Use this phone’s score').click();

  await expectScore(participant, 2, 1);
  await expect(getText(participant, 'Another phone took over scoring')).toBeVisible();
});
