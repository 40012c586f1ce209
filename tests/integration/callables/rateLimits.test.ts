import { createHash, randomUUID } from 'node:crypto';
import { encodeFakeTransaction } from '../../../dev/functions/fakeTransaction';
import { writeLeague } from '../../../dev/seed/leagueWriter';
import { firestore } from '../../../functions/src/firebase';
import { leagueRequests } from '../../../functions/src/leagues/requests';
import { hasActivePass } from '../../../functions/src/pass/hasActivePass';
import { DEFAULT_POINTS_RULE } from '../../../models/leagues';
import { getLeague, listFixtures, WEEKLY_ROUND_ROBIN } from '../../support/leagues';
import { createTestAccount, createUniqueEmail, createUniqueName } from '../../support/users';
import { createTestFunctions, runCallable } from './inProcess';

const RATE_LIMITED = { code: 'resource-exhausted', details: { reason: 'rate-limited' } };

const functions = createTestFunctions();

/** Stores the counter that `count` attempts by `subject` would leave. */
async function writeAttemptCount(action: string, subject: string, count: number): Promise<void> {
  const subjectHash = createHash('sha256').update(subject).digest('hex');
  await firestore
    .doc(`rateLimits/${action}_${subjectHash}`)
    .set({ subjectHash, count, windowEndsAt: Date.now() + 3_600_000 });
}

async function createOrganiser() {
  const [organiser, member] = await Promise.all([
    createTestAccount({ hasPass: true }),
    createTestAccount(),
  ]);
  const { league } = await writeLeague({ teams: [organiser, member] });
  return { organiser, league };
}

test('createLeague creates no 21st league in a day', async () => {
  const organiser = await createTestAccount({ hasPass: true });
  await writeAttemptCount('leagueCreation', organiser.userId, 20);
  const leagueId = randomUUID();
  const setup = {
    name: 'Cup',
    kind: 'friends',
    town: '',
    format: 'bo3',
    teamName: 'Team',
    ...DEFAULT_POINTS_RULE,
  };

  const request = runCallable(functions.createLeague, { leagueId, setup }, organiser);

  await expect(request).rejects.toMatchObject(RATE_LIMITED);
  expect(await getLeague(leagueId)).toBeUndefined();
});

test('startLeagueSeason shares the limit of createLeague', async () => {
  const { organiser, league } = await createOrganiser();
  await writeAttemptCount('leagueCreation', organiser.userId, 20);

  const request = runCallable(functions.startLeagueSeason, { leagueId: league.id }, organiser);

  await expect(request).rejects.toMatchObject(RATE_LIMITED);
  expect(await getLeague(league.id)).toEqual(league);
});

test('generateRoundRobin writes no 21st schedule in a day', async () => {
  const { organiser, league } = await createOrganiser();
  await writeAttemptCount('roundRobin', organiser.userId, 20);
  const input = { leagueId: league.id, options: WEEKLY_ROUND_ROBIN };

  const request = runCallable(functions.generateRoundRobin, input, organiser);

  await expect(request).rejects.toMatchObject(RATE_LIMITED);
  expect(await listFixtures(league.id)).toEqual([]);
});

test('sendLeagueRequest sends no 101st request in a day', async () => {
  const { organiser, league } = await createOrganiser();
  const invitee = await createTestAccount();
  await writeAttemptCount('leagueRequest', organiser.userId, 100);
  const input = { type: 'invitation', leagueId: league.id, recipientId: invitee.userId };

  const request = runCallable(functions.sendLeagueRequest, input, organiser);

  await expect(request).rejects.toMatchObject(RATE_LIMITED);
  expect((await leagueRequests.where('leagueId', '==', league.id).get()).size).toBe(0);
});

test('findLeagues refuses a 61st search in a minute', async () => {
  const userId = createUniqueName();
  await writeAttemptCount('leagueSearch', userId, 60);

  const request = runCallable(functions.findLeagues, { by: 'text', text: 'Bristol' }, { userId });

  await expect(request).rejects.toMatchObject(RATE_LIMITED);
});

test('findLeagues refuses a 21st code, even a valid one', async () => {
  const { league } = await createOrganiser();
  const userId = createUniqueName();
  await writeAttemptCount('leagueCode', userId, 20);

  const request = runCallable(
    functions.findLeagues,
    { by: 'code', code: league.inviteCode },
    { userId },
  );

  await expect(request).rejects.toMatchObject(RATE_LIMITED);
});

test('verifyPurchase records no 61st transaction in an hour', async () => {
  const buyer = await createTestAccount();
  await writeAttemptCount('verifyPurchase', buyer.userId, 60);
  const signedTransaction = encodeFakeTransaction({
    originalTransactionId: randomUUID(),
    product: 'lifetime',
    expiresAt: null,
    isRevoked: false,
  });

  const request = runCallable(functions.verifyPurchase, { signedTransaction }, buyer);

  await expect(request).rejects.toMatchObject(RATE_LIMITED);
  expect(await hasActivePass(buyer.userId)).toBe(false);
});

describe('sendSignInCode', () => {
  const sendMail = jest.fn();
  const { sendSignInCode } = createTestFunctions({ mailer: { sendMail } });

  afterEach(() => sendMail.mockClear());

  test('sends no eleventh mail to an address in a day', async () => {
    const email = createUniqueEmail();
    await writeAttemptCount('signInCodeDaily', email, 10);

    const request = runCallable(sendSignInCode, { email, language: 'en' });

    await expect(request).rejects.toMatchObject(RATE_LIMITED);
    expect(sendMail).not.toHaveBeenCalled();
  });

  test('sends no 101st mail for a client in an hour', async () => {
    const clientAddress = createUniqueName();
    await writeAttemptCount('signInCodeClient', clientAddress, 100);
    const input = { email: createUniqueEmail(), language: 'en' };

    const request = runCallable(sendSignInCode, input, { clientAddress });

    await expect(request).rejects.toMatchObject(RATE_LIMITED);
    expect(sendMail).not.toHaveBeenCalled();
  });
});
