import { screen } from '@testing-library/react-native';
import { readLatestMail } from '../../../dev/mail/mailCatcher';
import { buildAppSchemeLink } from '../../../models/sharing/links';
import { FINISHED_LOG, writeMatch } from '../../integration/sharing/sharedMatch';
import { createLogAtScore } from '../../../models/scoring/testing';
import {
  createTestServices,
  openAsGuest,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { createTestAccount, createTestUser, createUniqueEmail } from '../../support/users';
import {
  claimUsername,
  findHome,
  openAsUser,
  requestCode,
  signInByEmail,
} from '../account/accountActions';
import { buildTestLink, createInviteUrl, findJoinedBoard, tapLink } from './sharingActions';

const SIGN_IN_HINT = 'Sign in and your invite will open.';

async function launchSignedOutWithInvite() {
  const services = createTestServices();
  await tapLink(services, await createInviteUrl());
  const app = renderApp(services);
  await screen.findByText(SIGN_IN_HINT);
  return app;
}

test('opens a match invite while the app runs', async () => {
  const { services } = await openAsUser();

  await tapLink(services, await createInviteUrl());

  expect(await findJoinedBoard()).toBeOnTheScreen();
});

test('closes an open sheet before it opens an invite', async () => {
  const { services } = await openAsUser();
  await pressButton('Scan QR');
  await screen.findByLabelText('Invite link');

  await tapLink(services, await createInviteUrl());
  await findJoinedBoard();

  expect(screen.queryByLabelText('Invite link', { includeHiddenElements: true })).toBeNull();
});

test('keeps one board when the same invite is opened twice', async () => {
  const { services } = await openAsUser();
  const url = await createInviteUrl();
  await tapLink(services, url);
  await findJoinedBoard();

  await tapLink(services, url);
  await findJoinedBoard();

  expect(
    screen.getAllByLabelText(/^Harbour VC: 10 points/, { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test('opens a match invite from a cold start', async () => {
  const services = createTestServices({ backend: (await createTestUser()).backend });
  await tapLink(services, await createInviteUrl());

  renderApp(services);

  expect(await findJoinedBoard()).toBeOnTheScreen();
});

test('opens an invite once, and not again after a restart', async () => {
  const app = await openAsUser();
  await tapLink(app.services, await createInviteUrl());
  await findJoinedBoard();

  restartApp(app);

  expect(await screen.findByText('Joined matches')).toBeOnTheScreen();
  expect(screen.queryByText('Join match')).toBeNull();
});

test('holds an invite through sign-up and the username', async () => {
  await launchSignedOutWithInvite();

  await signInByEmail(createUniqueEmail());
  await claimUsername();

  expect(await findJoinedBoard()).toBeOnTheScreen();
});

test('holds an invite across a restart before sign-in', async () => {
  restartApp(await launchSignedOutWithInvite());

  await signInByEmail((await createTestAccount()).email);

  expect(await findJoinedBoard()).toBeOnTheScreen();
});

test('drops a held invite after 24 hours', async () => {
  const services = createTestServices({ backend: (await createTestUser()).backend });
  const value = { url: await createInviteUrl(), receivedAt: Date.now() - 25 * 60 * 60_000 };
  await services.storage.setItem('heldInvite', JSON.stringify({ schemaVersion: 1, value }));

  renderApp(services);

  expect(await findHome()).toBeOnTheScreen();
  expect(await services.storage.getItem('heldInvite')).not.toContain(value.url);
});

test('asks a guest to sign in and then opens the invite', async () => {
  const { services } = await openAsGuest();
  await findHome();

  await tapLink(services, await createInviteUrl());
  await signInByEmail((await createTestAccount()).email);

  expect(await findJoinedBoard()).toBeOnTheScreen();
});

test('signs in with the link from the mail', async () => {
  const { email } = await createTestAccount();
  const { services } = renderApp();
  await requestCode(email);

  await tapLink(services, (await readLatestMail(email)).text);

  expect(await findHome()).toBeOnTheScreen();
});

test('fills in the sign-in link’s code after a cold start', async () => {
  const services = createTestServices();
  await tapLink(
    services,
    buildTestLink({ kind: 'emailSignIn', email: 'club@example.com', code: '012345' }),
  );

  renderApp(services);

  expect(await screen.findByLabelText('Sign-in code')).toHaveDisplayValue('012345');
});

test('ignores a sign-in link while signed in', async () => {
  const { services } = await openAsUser();

  await tapLink(
    services,
    buildTestLink({ kind: 'emailSignIn', email: 'club@example.com', code: '012345' }),
  );

  expect(await screen.findByText('You’re already signed in.')).toBeOnTheScreen();
});

test('opens a league invite with its code', async () => {
  const { services } = await openAsUser();

  await tapLink(services, buildTestLink({ kind: 'leagueInvite', code: 'ABCD2345' }));

  expect(await screen.findByDisplayValue(/^ABCD.?2345$/)).toBeOnTheScreen();
});

test('opens the lock screen’s match', async () => {
  const { services, user } = await openAsUser();
  const match = await writeMatch(user.userId, { log: createLogAtScore(10, 8) });

  await tapLink(services, buildAppSchemeLink({ kind: 'openMatch', matchId: match.id }));

  expect(await findJoinedBoard()).toBeOnTheScreen();
});

test('lists a match sent by a friend under Shared with me', async () => {
  const { services } = await openAsUser();
  await tapLink(services, await createInviteUrl('recipient', { log: FINISHED_LOG }));
  await screen.findAllByText('North Stars');

  await pressButton('Back');
  await openTab('Logbook');

  expect(await screen.findByText(/Shared with me/)).toBeOnTheScreen();
});

test('reports a truncated link', async () => {
  const { services } = await openAsUser();

  await tapLink(services, buildTestLink({ kind: 'matchInvite', token: '' }));

  expect(await screen.findByText('That link is incomplete. Ask for a new one.')).toBeOnTheScreen();
});
