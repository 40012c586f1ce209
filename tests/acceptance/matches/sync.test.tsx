import { act, screen, waitFor } from '@testing-library/react-native';
import { callFunction } from '../../../app/api/callFunction';
import { signInAsUser } from '../../../dev/emulatorBackend';
import { DEV_ENVIRONMENT } from '../../../dev/config';
import { firestore } from '../../../functions/src/firebase';
import {
  getMatchInviteCallable,
  removeParticipantCallable,
  setParticipantRoleCallable,
} from '../../../models/sharing/invites';
import { buildLink } from '../../../models/sharing/links';
import { createTestBackend } from '../../support/backend';
import { startFaultProxy, type FaultProxy } from '../../support/faultProxy';
import {
  addParticipant,
  closePhones,
  openOwnerPhone,
  openParticipantPhone,
  readServerWinners,
} from '../../support/matchPhone';
import {
  answerDialog,
  createTestServices,
  openAsGuest,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { createTestAccount } from '../../support/users';
import {
  chooseMenuItem,
  getScore,
  scoreRallies,
  startGuestMatch,
  startMatch,
} from '../scoring/matchActions';

const OFFLINE_TEXT = 'Offline – saved on device';

let proxy: FaultProxy;

beforeEach(async () => {
  proxy = await startFaultProxy();
});
afterEach(() => {
  closePhones();
  proxy.close();
});

async function renderSignedInApp(userId: string) {
  const backend = createTestBackend({ ports: proxy.ports });
  await signInAsUser(backend, userId);
  const { services } = renderApp(createTestServices({ backend }));
  function setOnline(isOnline: boolean): void {
    proxy.setBlocked({ functions: !isOnline, firestore: !isOnline });
    act(() => services.network.setConnected(isOnline));
  }
  return { services, setOnline };
}

async function startUploadedMatch() {
  const { userId } = await createTestAccount();
  const app = await renderSignedInApp(userId);
  await startMatch();
  const matchId = await waitFor(
    async () =>
      (await firestore.collection('matches').where('ownerId', '==', userId).get()).docs[0].id,
  );
  return { ...app, matchId };
}

test('acceptance check 7: Two phones in sync', async () => {
  const { owner, matchId } = await openOwnerPhone();
  const { token } = await callFunction(owner.services.backend, getMatchInviteCallable, {
    matchId,
    role: 'viewer',
  });
  const { services } = await renderSignedInApp((await createTestAccount()).userId);
  await pressButton('Scan QR');
  await waitFor(() =>
    act(() =>
      services.qrScanner.emitScan(
        buildLink(DEV_ENVIRONMENT.linkOrigin, { kind: 'matchInvite', token }),
      ),
    ),
  );
  await screen.findByLabelText(/^Harbour VC: 0 points/);

  owner.scoreRallies(matchId, 'A');

  expect(await screen.findByLabelText(/^Harbour VC: 1 point/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Point for/)).not.toBeOnTheScreen();
});

test('acceptance check 8: Offline rallies upload in order', async () => {
  const { setOnline, matchId } = await startUploadedMatch();
  setOnline(false);
  scoreRallies('ABBAB');
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('5 points to upload')).toBeOnTheScreen();

  setOnline(true);

  await waitFor(() => expect(screen.queryByText(OFFLINE_TEXT)).not.toBeOnTheScreen());
  expect(await readServerWinners(matchId)).toBe('ABBAB');
});

test('tells a viewer the age of the score when the connection drops', async () => {
  const { matchId } = await openOwnerPhone();
  const { userId } = await createTestAccount();
  await addParticipant(matchId, userId, 'viewer');
  const { setOnline } = await renderSignedInApp(userId);
  await pressButton(/^Harbour VC.*North Stars/);

  setOnline(false);

  expect(await screen.findByText(/^Updated: /)).toBeOnTheScreen();
});

test('tells the scorer of a takeover and removes the score buttons', async () => {
  const { matchId } = await startUploadedMatch();
  const coScorer = await openParticipantPhone(matchId, 'coScorer');

  await coScorer.getState().takeOver(matchId);

  expect(await screen.findByText('Another phone took over scoring')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Point for/)).not.toBeOnTheScreen();
});

test("shows the time of another phone's rally in the rally log", async () => {
  const { owner, matchId } = await openOwnerPhone();
  owner.scoreRallies(matchId, 'A');
  const { userId } = await createTestAccount();
  await addParticipant(matchId, userId, 'viewer');
  await renderSignedInApp(userId);
  await pressButton(/^Harbour VC.*North Stars/);

  await chooseMenuItem('Rally log');

  expect(await screen.findByText(/\d:\d\d/)).toBeOnTheScreen();
});

describe('after a takeover while this phone scored offline', () => {
  let matchId: string;

  beforeEach(async () => {
    const app = await startUploadedMatch();
    ({ matchId } = app);
    app.setOnline(false);
    scoreRallies('AAB');
    const coScorer = await openParticipantPhone(matchId, 'coScorer');
    await coScorer.getState().takeOver(matchId);
    coScorer.scoreRallies(matchId, 'BB');
    await coScorer.waitForSync(matchId);
    app.setOnline(true);
    await screen.findByRole('radio', { name: /^Other phone. Set 1: 0 to 2/ });
  });

  test('chooses nothing until a score is selected', () => {
    expect(screen.getByRole('button', { name: 'Choose a score' })).toBeDisabled();
  });

  test("uploads this phone's score when it is chosen", async () => {
    await pressButton(/^This phone. Set 1: 2 to 1/, 'radio');
    await pressButton('Use this phone’s score');

    expect(getScore()).toBe('2–1');
    await waitFor(async () => expect(await readServerWinners(matchId)).toBe('AAB'));
  });

  test("follows the other phone's score when it is chosen", async () => {
    await pressButton(/^Other phone/, 'radio');
    await pressButton('Use the other phone’s score');

    expect(screen.getByLabelText(/^Away: 2 points/)).toBeOnTheScreen();
  });

  test('offers the choice again after the sheet is closed', async () => {
    await pressButton('Close');

    await pressButton('Choose');

    expect(screen.getByRole('radio', { name: /^This phone. Set 1: 2 to 1/ })).toBeOnTheScreen();
  });
});

describe('a co-scorer who scored offline', () => {
  async function scoreOfflineAsCoScorer() {
    const { owner, matchId } = await openOwnerPhone();
    const { userId } = await createTestAccount();
    await addParticipant(matchId, userId, 'coScorer');
    const { setOnline } = await renderSignedInApp(userId);
    await pressButton(/^Harbour VC.*North Stars/);
    await pressButton('Take over');
    await screen.findByLabelText(/^Point for Harbour VC/);
    setOnline(false);
    await pressButton(/^Point for Harbour VC/);
    return {
      setOnline,
      backend: owner.services.backend,
      request: { matchId, userId, deviceId: owner.getState().getDeviceId() },
    };
  }

  test("can choose only the other phone's score once the role is withdrawn", async () => {
    const { setOnline, backend, request } = await scoreOfflineAsCoScorer();
    await callFunction(backend, setParticipantRoleCallable, { ...request, role: 'viewer' });

    setOnline(true);

    await screen.findByText(/^You’re no longer a co-scorer/);
    expect(screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel)).toEqual([
      expect.stringMatching(/^Other phone/),
    ]);
  });

  test('is asked before the points are discarded once removed from the match', async () => {
    const { setOnline, backend, request } = await scoreOfflineAsCoScorer();
    await callFunction(backend, removeParticipantCallable, request);
    setOnline(true);
    await screen.findByText('You’re no longer in this match.');

    await pressButton('Discard');
    await answerDialog('Discard');

    expect(await screen.findByText('This match isn’t available')).toBeOnTheScreen();
  });
});

test('keeps scoring a match that the server refuses for the free limit, and says why', async () => {
  const { userId } = await createTestAccount();
  const { setOnline } = await renderSignedInApp(userId);
  await screen.findByRole('button', { name: 'New match' });
  setOnline(false);
  await startMatch();
  await firestore.doc(`profiles/${userId}`).update({ matchesStarted: 2 });

  setOnline(true);

  await screen.findByText(/^Your free matches are used up/);
  scoreRallies('A');
  expect(getScore()).toBe('1–0');
});

test('shows a failed storage write until a retry succeeds', async () => {
  const { services } = await startGuestMatch();
  const multiSet = jest
    .spyOn(services.storage, 'multiSet')
    .mockRejectedValue(new Error('database or disk is full'));
  scoreRallies('A');
  await screen.findByText('Not saved yet');

  multiSet.mockRestore();

  await waitFor(() => expect(screen.queryByText('Not saved yet')).not.toBeOnTheScreen());
  expect(getScore()).toBe('1–0');
});

test('reports an unreadable record on Home', async () => {
  const app = await openAsGuest();
  await app.services.storage.setItem('matches/guest/records/broken', '{"truncated');

  restartApp(app);

  expect(await screen.findByText('1 match can’t be read')).toBeOnTheScreen();
});
