import { signInAsUser } from '../../../dev/emulatorBackend';
import { firestore } from '../../../functions/src/firebase';
import { createTestBackend } from '../../support/backend';
import { createTestServices } from '../../support/renderApp';
import { createTestUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { startMatchOnWatch, startPhone, stopPhones, type Phone } from './phone';

async function startSignedInMatch(winners: string) {
  const { backend, userId } = await createTestUser();
  const phone = await startMatchOnWatch(winners, createTestServices({ backend }));
  await waitForUpload(phone);
  return { phone, userId };
}

function waitForUpload(phone: Phone): Promise<void> {
  return waitUntil(() => expect(phone.getMatch().sync.status).toBe('synced'));
}

/** Takes the match over from a second phone of the same user. */
async function takeOverOnSecondPhone(userId: string, matchId: string): Promise<void> {
  const backend = createTestBackend();
  await signInAsUser(backend, userId);
  const { stores, listMatches } = await startPhone(createTestServices({ backend }));
  await waitUntil(() => expect(listMatches()).toHaveLength(1));
  await stores.matches.getState().takeOver(matchId);
}

afterEach(stopPhones);

test('records the device that scored each rally, with the phone as the one controller', async () => {
  const { phone } = await startSignedInMatch('AB');
  phone.takeBackControl();
  phone.scoreRallies('A');
  await waitForUpload(phone);

  const rallies = await firestore
    .collection(`matches/${phone.getMatch().id}/rallies`)
    .orderBy('seq')
    .get();

  expect(rallies.docs.map((rally) => rally.get('deviceId'))).toEqual([
    'simulated-watch',
    'simulated-watch',
    phone.stores.matches.getState().getDeviceId(),
  ]);
});

test('stops the watch from scoring once another phone takes over', async () => {
  const { phone, userId } = await startSignedInMatch('A');
  phone.stores.matches.getState().watchMatch(phone.getMatch().id);

  await takeOverOnSecondPhone(userId, phone.getMatch().id);

  await phone.waitForWatch({ scorer: 'otherPhone' });
  expect(phone.stores.watch.getState().record.receipts).toMatchObject([{ hasWatchControl: false }]);
});

test('takes control back from another phone when the watch’s score is chosen', async () => {
  const { phone, userId } = await startSignedInMatch('A');
  phone.watch.setStatus('outOfRange');
  phone.watch.scoreRallies('BB');
  await takeOverOnSecondPhone(userId, phone.getMatch().id);
  await waitUntil(() => expect(phone.getMatch().isController).toBe(false));
  phone.watch.setStatus('connected');

  await phone.stores.watch.getState().keepWatchScore(await phone.waitForConflict());

  await waitForUpload(phone);
  expect(
    (await firestore.doc(`matches/${phone.getMatch().id}`).get()).get('log.rallyWinners'),
  ).toBe('ABB');
});
