import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeCredential } from '../../../dev/services/fakeCredential';
import { getUsernameRef } from '../../../functions/src/account/usernames';
import { firestore } from '../../../functions/src/firebase';
import { buildAppSchemeLink } from '../../../models/sharing/links';
import {
  createTestServices,
  openAsGuest,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { getWrongCode, readSignInCode } from '../../support/signInMail';
import { createTestAccount, createUniqueEmail, createUniqueName } from '../../support/users';
import { scoreTo, startGuestMatch } from '../scoring/matchActions';
import { claimUsername, enterText, findHome, requestCode, signInByEmail } from './accountActions';

async function openUsernameScreen() {
  const app = renderApp();
  app.services.platformSignIn.responses.credential = createFakeCredential(
    'apple',
    createUniqueEmail(),
  );
  await pressButton('Continue with Apple');
  await screen.findByText('Pick a username');
  return app;
}

describe('welcome', () => {
  test('starts in the device language', async () => {
    renderApp(createTestServices({ languageTags: ['tr-TR'] }));

    expect(await screen.findByRole('button', { name: 'Hesap açmadan skor tut' })).toBeOnTheScreen();
  });

  test('keeps a chosen language after a restart', async () => {
    const app = renderApp();
    await pressButton('Language, English');
    await pressButton('Deutsch', 'radio');

    restartApp(app);

    expect(await screen.findByRole('button', { name: 'Ohne Konto zählen' })).toBeOnTheScreen();
  });

  test('opens on Home for a returning guest', async () => {
    restartApp(await openAsGuest());

    expect(await findHome()).toBeOnTheScreen();
  });

  test('shows no error when the platform sign-in is cancelled', async () => {
    const { services } = renderApp();
    services.platformSignIn.responses.credential = null;

    await pressButton('Continue with Apple');

    expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeEnabled();
    expect(screen.queryByText(/didn’t work/)).toBeNull();
  });
});

describe('e-mail', () => {
  test('leads a new user through the username to Home', async () => {
    renderApp();

    await signInByEmail(createUniqueEmail());
    await claimUsername();

    expect(await screen.findByRole('button', { name: 'Your profile' })).toBeOnTheScreen();
  });

  test('leads an existing user straight to Home', async () => {
    const { email } = await createTestAccount();
    renderApp();

    await signInByEmail(email);

    expect(await screen.findByRole('button', { name: 'Your profile' })).toBeOnTheScreen();
  });

  test('explains a malformed address', async () => {
    renderApp();
    await pressButton('Continue with e-mail');
    await enterText('E-mail address', 'captain@');

    await pressButton('Send code');

    expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  });

  test('accepts a new code after a wrong one', async () => {
    const email = createUniqueEmail();
    renderApp();
    await enterText('Sign-in code', getWrongCode(await requestCode(email)));
    await screen.findByText(/That code isn’t right/);

    await pressButton('Send a new code');
    await screen.findByText(/A new code is on its way/);
    await enterText('Sign-in code', await readSignInCode(email));

    expect(await screen.findByText('Pick a username')).toBeOnTheScreen();
  });
});

describe('e-mail link', () => {
  test('signs in at once on the phone that asked for it', async () => {
    const { email } = await createTestAccount();
    const { services } = renderApp();
    const code = await requestCode(email);

    act(() =>
      services.incomingLinks.openUrl(buildAppSchemeLink({ kind: 'emailSignIn', email, code })),
    );

    expect(await findHome()).toBeOnTheScreen();
  });

  test('shows the address and waits for a tap after a cold start', async () => {
    const { email } = await createTestAccount();
    const firstApp = renderApp();
    const code = await requestCode(email);
    firstApp.unmount();
    const services = createTestServices();
    services.incomingLinks.openUrl(buildAppSchemeLink({ kind: 'emailSignIn', email, code }));

    renderApp(services);
    await screen.findByText('Only continue if this is your address:');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();

    await pressButton('Sign in');
    expect(await findHome()).toBeOnTheScreen();
  });
});

describe('username', () => {
  test('acceptance check 10: Username validation', async () => {
    const { username } = await createTestAccount();
    await openUsernameScreen();

    await enterText('Username', 'Ab');
    expect(await screen.findByText('Use 3 to 20 characters.')).toBeOnTheScreen();

    await enterText('Username', username.toUpperCase());
    expect(await screen.findByText(`@${username} is already taken.`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('blocks Continue while a name is being checked', async () => {
    await openUsernameScreen();

    await enterText('Username', 'harbour');

    expect(screen.getByText('Checking…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('reports a name that is claimed between the check and Continue', async () => {
    const username = createUniqueName();
    await openUsernameScreen();
    await enterText('Username', username);
    await screen.findByText(`@${username} is available.`);
    await getUsernameRef(username).set({ userId: 'another-user' });

    await pressButton('Continue');

    expect(await screen.findByText(`@${username} is already taken.`)).toBeOnTheScreen();
  });

  test('names the allowed characters', async () => {
    await openUsernameScreen();

    await enterText('Username', 'old town');

    expect(screen.getByText(/Use only a–z/)).toBeOnTheScreen();
  });

  test('asks again after a restart', async () => {
    restartApp(await openUsernameScreen());

    expect(await screen.findByText('Pick a username')).toBeOnTheScreen();
  });

  test('returns to Welcome for another account', async () => {
    await openUsernameScreen();

    await pressButton('Use another account');

    expect(
      await screen.findByRole('button', { name: 'Score without an account' }),
    ).toBeOnTheScreen();
  });
});

test('uploads a guest’s match after sign-in', async () => {
  const { email, userId } = await createTestAccount();
  const app = await startGuestMatch();
  scoreTo(3, 1);
  restartApp(app);

  await pressButton('Settings');
  await pressButton('Sign in');
  await signInByEmail(email);

  await waitFor(async () => {
    const { docs } = await firestore.collection('matches').where('ownerId', '==', userId).get();
    expect(docs.map((match) => match.get('sets'))).toMatchObject([[{ pointsA: 3, pointsB: 1 }]]);
  });
});
