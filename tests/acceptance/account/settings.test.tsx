import { act, screen, waitFor } from '@testing-library/react-native';
import { signInWithPlatform } from '../../../app/api/account/authentication';
import { callFunction } from '../../../app/api/callFunction';
import { DEV_ENVIRONMENT } from '../../../dev/config';
import { signInAsUser } from '../../../dev/emulatorBackend';
import { REFUSED_AUTHORIZATION_CODE } from '../../../dev/functions/fakeAppleTokenRevoker';
import type { StandInServices } from '../../../dev/services';
import { createFakeCredential } from '../../../dev/services/fakeCredential';
import { firestore } from '../../../functions/src/firebase';
import { deleteAccountCallable } from '../../../models/account';
import { createTestBackend } from '../../support/backend';
import { answerDialog, openAsGuest, pressButton, restartApp } from '../../support/renderApp';
import { scoreTo, startGuestMatch, startMatch } from '../scoring/matchActions';
import { enterText, openAsUser, openUserSettings } from './accountActions';

const findWelcome = () => screen.findByRole('button', { name: 'Score without an account' });
const readDocument = async (path: string) => (await firestore.doc(path).get()).data();

async function readStorage({ storage }: StandInServices): Promise<string> {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

async function exportFile({ fileExporter }: StandInServices, buttonName: string): Promise<string> {
  await pressButton('Export');
  await waitFor(() => expect(screen.getByRole('button', { name: buttonName })).toBeEnabled());
  await pressButton(buttonName);
  await waitFor(() => expect(fileExporter.files).toHaveLength(1));
  return fileExporter.files[0]!.content;
}

async function requestDeletion(answer = 'Delete for good'): Promise<void> {
  await openUserSettings();
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await answerDialog(answer);
}

describe('profile', () => {
  test('saves a trimmed display name', async () => {
    const { user } = await openAsUser();
    await openUserSettings();

    await pressButton('Edit name');
    await enterText('Your name or your team’s', '  Beşiktaş U19 ');
    await pressButton('Save');

    await screen.findByText('Beşiktaş U19');
    expect(await readDocument(`publicProfiles/${user.userId}`)).toMatchObject({
      displayName: 'Beşiktaş U19',
    });
  });

  test('refuses a blank display name', async () => {
    await openAsUser();
    await openUserSettings();

    await pressButton('Edit name');
    await enterText('Your name or your team’s', ' ');
    await pressButton('Save');

    expect(await screen.findByText('Enter a name of up to 40 characters.')).toBeOnTheScreen();
  });

  test('stores the chosen language in the profile', async () => {
    const { user } = await openAsUser();
    await openUserSettings();

    await pressButton('Language, English');
    await pressButton('Nederlands', 'radio');

    await waitFor(async () =>
      expect(await readDocument(`profiles/${user.userId}`)).toMatchObject({ locale: 'nl' }),
    );
  });
});

describe('export', () => {
  async function openGuestSettingsAfterMatch() {
    const app = await startGuestMatch();
    scoreTo(3, 1);
    restartApp(app);
    await pressButton('Settings');
    return app.services;
  }

  test('gives a guest their matches as CSV', async () => {
    const services = await openGuestSettingsAfterMatch();

    expect(await exportFile(services, 'Export CSV')).toContain('Home,Away,Unfinished,0,0,3,1');
  });

  test('gives a guest their matches as JSON', async () => {
    const services = await openGuestSettingsAfterMatch();

    expect(JSON.parse(await exportFile(services, 'Export JSON'))).toMatchObject({
      server: null,
      phone: { matches: [{ sets: [{ pointsA: 3, pointsB: 1 }] }] },
    });
  });

  test('gives a user the server’s data as JSON', async () => {
    const { services, user } = await openAsUser();
    await openUserSettings();

    expect(JSON.parse(await exportFile(services, 'Export JSON'))).toMatchObject({
      server: { account: { email: user.email } },
    });
  });
});

test.each([
  ['Help and contact', DEV_ENVIRONMENT.supportUrl],
  ['Terms of use', DEV_ENVIRONMENT.termsUrl],
])('opens "%s" in the browser', async (name, url) => {
  const { services } = await openAsGuest();
  await pressButton('Settings');

  await pressButton(name, 'link');

  expect(services.calls.openedUrls).toEqual([url]);
});

test('opens the privacy policy from Privacy', async () => {
  const { services } = await openAsGuest();
  await pressButton('Settings');
  await pressButton('Privacy');

  await pressButton('Full privacy policy', 'link');

  expect(services.calls.openedUrls).toEqual([DEV_ENVIRONMENT.privacyPolicyUrl]);
});

test('signs out to Welcome after a confirmation', async () => {
  await openAsUser();
  await openUserSettings();

  await pressButton(/^Sign out/);
  await answerDialog('Sign out');

  expect(await findWelcome()).toBeOnTheScreen();
});

describe('deletion', () => {
  test('leaves nothing of the user on the phone', async () => {
    const app = await openAsUser();
    await startMatch();
    scoreTo(3, 1);
    restartApp(app);

    await requestDeletion();

    await findWelcome();
    await waitFor(async () =>
      expect(await readStorage(app.services)).not.toMatch(
        new RegExp(`${app.user.userId}|${app.user.username}|teamAName`),
      ),
    );
  });

  test('keeps the account when the confirmation is cancelled', async () => {
    const { user } = await openAsUser();

    await requestDeletion('Cancel');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
    expect(await readDocument(`profiles/${user.userId}`)).toBeDefined();
  });

  test('sends an Apple user’s authorization code, and shows its refusal', async () => {
    const { services, user } = await openAsUser();
    await act(() =>
      signInWithPlatform(services.backend, createFakeCredential('apple', user.email)),
    );
    services.platformSignIn.responses.authorizationCode = REFUSED_AUTHORIZATION_CODE;

    await requestDeletion();

    expect(await screen.findByText(/Apple didn’t confirm the request/)).toBeOnTheScreen();
  });

  test('clears this phone when the account is deleted on another', async () => {
    const { services, user } = await openAsUser();
    const otherPhone = createTestBackend();
    await signInAsUser(otherPhone, user.userId);

    await act(() => callFunction(otherPhone, deleteAccountCallable, {}));

    await findWelcome();
    await waitFor(async () => expect(await readStorage(services)).not.toContain(user.userId));
  });
});
