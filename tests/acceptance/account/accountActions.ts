import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices, pressButton, renderApp } from '../../support/renderApp';
import { readSignInCode } from '../../support/signInMail';
import { createTestUser, createUniqueName } from '../../support/users';

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function findHome() {
  return screen.findByRole('button', { name: 'Courts' });
}

export async function openAsUser(options: Parameters<typeof createTestUser>[0] = {}) {
  const user = await createTestUser(options);
  const app = renderApp(createTestServices({ backend: user.backend }));
  await findHome();
  return { ...app, user };
}

export async function requestCode(email: string): Promise<string> {
  await pressButton('Continue with e-mail');
  await enterText('E-mail address', email);
  await pressButton('Send code');
  await screen.findByText('Check your mail');
  return readSignInCode(email);
}

export async function signInByEmail(email: string): Promise<void> {
  await enterText('Sign-in code', await requestCode(email));
}

export async function claimUsername(username = createUniqueName()): Promise<void> {
  await enterText('Username', username);
  await screen.findByText(`@${username} is available.`);
  await pressButton('Continue');
}

export async function openUserSettings(): Promise<void> {
  await pressButton('Your profile');
  await pressButton('Settings');
}
