import { signInAsUser } from '../../../dev/emulatorBackend';
import { firestore } from '../../../functions/src/firebase';
import { readMatch } from '../../../functions/src/matches/matchDocuments';
import {
  closePhones,
  openOwnerPhone,
  openPhone,
  readServerWinners,
} from '../../support/matchPhone';
import { createTestAccount } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

afterEach(closePhones);

describe('a guest', () => {
  test('sends nothing', async () => {
    const phone = await openPhone();

    const matchId = phone.startMatch();
    await phone.getState().flushMatch(matchId);

    expect([phone.getMatch(matchId)?.sync.status, phone.proxy.getRequests('syncMatch')]).toEqual([
      'deviceOnly',
      [],
    ]);
  });

  test('has their match and its goals uploaded on signing in', async () => {
    const [phone, { userId }] = await Promise.all([openPhone(), createTestAccount()]);
    const matchId = phone.startMatch({ goals: 'Serve deep' });
    phone.scoreRallies(matchId, 'ABA');

    await phone.signIn(userId);

    expect(await phone.waitForSync(matchId)).toMatchObject({
      ownerId: userId,
      isController: true,
      goals: 'Serve deep',
    });
    expect(await readServerWinners(matchId)).toBe('ABA');
  });

  test('keeps the match on screen throughout signing in', async () => {
    const [phone, { userId }] = await Promise.all([openPhone(), createTestAccount()]);
    const matchId = phone.startMatch();
    const controlStates = new Set<boolean | undefined>();
    phone
      .getApp()
      .matches.subscribe(({ matches }) => controlStates.add(matches.get(matchId)?.isController));

    await phone.signIn(userId);

    expect([...controlStates]).toEqual([true]);
  });

  test('is not warned of a failed read after leaving the account that caused it', async () => {
    const [phone, { userId }] = await Promise.all([openPhone(), createTestAccount()]);
    jest
      .spyOn(phone.services.storage, 'getAllKeys')
      .mockRejectedValue(new Error('database is locked'));
    await signInAsUser(phone.services.backend, userId);
    await waitUntil(() => expect(phone.getState().storageFailure).toBe('read'));

    await phone.signOut();

    await waitUntil(() => expect(phone.getState().storageFailure).toBeNull());
  });

  test('no longer sees a match that an account has adopted', async () => {
    const [phone, { userId }] = await Promise.all([openPhone(), createTestAccount()]);
    phone.startMatch();
    await phone.signIn(userId);

    await phone.signOut();

    expect(phone.getState().matches.size).toBe(0);
  });
});

describe('a match over the free limit', () => {
  function grantPass(userId: string) {
    return firestore
      .doc(`entitlements/${userId}`)
      .set({ product: 'lifetime', expiresAt: null, sourceTransactionId: 'test' });
  }

  async function openRefusedMatch() {
    const { userId } = await createTestAccount({ matchesStarted: 2 });
    const phone = await openPhone({ userId });
    const matchId = phone.startMatch();
    phone.scoreRallies(matchId, 'AB');
    await phone.waitForSync(matchId, 'refused');
    return { phone, userId, matchId };
  }

  test('stays whole on the phone, with the reason', async () => {
    const { phone, matchId } = await openRefusedMatch();
    await phone.getState().flushMatch(matchId);

    await phone.restart();

    expect(phone.getMatch(matchId)).toMatchObject({
      log: { rallyWinners: 'AB' },
      isController: true,
      sync: { reason: 'free-limit' },
    });
  });

  test('is uploaded once the account has a pass', async () => {
    const { phone, userId, matchId } = await openRefusedMatch();

    await grantPass(userId);

    await phone.waitForSync(matchId);
    expect(await readServerWinners(matchId)).toBe('AB');
  });

  test('is uploaded on signing in with a pass that was bought on another phone', async () => {
    const { phone, userId, matchId } = await openRefusedMatch();
    await phone.signOut();
    await grantPass(userId);

    await phone.signIn(userId);

    await phone.waitForSync(matchId);
    expect(await readServerWinners(matchId)).toBe('AB');
  });
});

test('a response that arrives after an account switch changes nothing for the next account', async () => {
  const { owner: phone, matchId } = await openOwnerPhone();
  const { userId: nextUserId } = await createTestAccount();
  const accountSwitch = new Promise<void>((resolve) => {
    phone.proxy.interceptNext('syncMatch', async (forward) => {
      const response = await forward();
      await phone.signOut();
      await phone.signIn(nextUserId);
      resolve();
      return response;
    });
  });
  phone.scoreRallies(matchId, 'A');
  await accountSwitch;

  const nextMatchId = phone.startMatch();

  await phone.waitForSync(nextMatchId);
  expect([...phone.getState().matches.keys()]).toEqual([nextMatchId]);
});

describe('an account with a match that is not uploaded', () => {
  async function openUnsentMatch() {
    const { owner: phone, ownerId } = await openOwnerPhone();
    phone.setOnline(false);
    const matchId = phone.startMatch();
    phone.scoreRallies(matchId, 'AAB');
    return { phone, ownerId, matchId };
  }

  test('counts it for the sign-out warning', async () => {
    const { phone, ownerId } = await openUnsentMatch();

    expect(phone.getApp().deviceData.countUnsent(ownerId)).toBe(1);
  });

  test('hides it from the next account, which does not upload it', async () => {
    const { phone, matchId } = await openUnsentMatch();
    await phone.signOut();
    // Functions stay blocked until the first account's own request in flight has failed.
    phone.proxy.setBlocked({ firestore: false });

    await phone.signIn((await createTestAccount()).userId);
    phone.setOnline(true);
    const nextMatchId = phone.startMatch();
    await phone.waitForSync(nextMatchId);

    expect([[...phone.getState().matches.keys()], await readMatch(matchId)]).toEqual([
      [nextMatchId],
      null,
    ]);
  });

  test('uploads it on signing in again', async () => {
    const { phone, ownerId, matchId } = await openUnsentMatch();
    await phone.signOut();
    phone.setOnline(true);

    await phone.signIn(ownerId);

    await phone.waitForSync(matchId);
    expect(await readServerWinners(matchId)).toBe('AAB');
  });

  test('leaves no key on the phone once it is cleared', async () => {
    const { phone, ownerId } = await openUnsentMatch();

    await phone.getApp().deviceData.clear(ownerId);

    await waitUntil(async () =>
      expect(
        (await phone.services.storage.getAllKeys()).filter((key) => key.includes(ownerId)),
      ).toEqual([]),
    );
  });
});
