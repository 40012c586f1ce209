import { fireEvent, screen } from '@testing-library/react-native';
import { signInAsUser } from '../../../dev/emulatorBackend';
import { createTestServices, openTab, pressButton, renderApp } from '../../support/renderApp';
import type { TestAccount } from '../../support/users';

export async function openApp({ userId }: TestAccount): Promise<void> {
  const services = createTestServices();
  await signInAsUser(services.backend, userId);
  renderApp(services);
}

export async function openLeaguesTab(user: TestAccount): Promise<void> {
  await openApp(user);
  await openTab('Leagues');
}

export async function openCityLeague(user: TestAccount): Promise<void> {
  await openLeaguesTab(user);
  await pressButton(/^City League/);
  await screen.findByRole('radio', { name: 'Standings' });
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseMenuAction(name: string): Promise<void> {
  await pressButton('More');
  await pressButton(name);
}
