import { render, screen, userEvent, within } from '@testing-library/react-native';
import type { Backend } from '../../app/api/backend';
import type { DeviceStorage } from '../../app/services/core';
import { DevApp } from '../../dev/DevApp';
import { createStandInServices, type StandInServices } from '../../dev/services';
import { createCoreStandIns } from '../../dev/services/core';
import { createMemoryStorage } from '../../dev/services/memoryStorage';
import { createTestBackend } from './backend';

interface PhoneOptions {
  backend?: Backend;
  storage?: DeviceStorage;
  languageTags?: string[];
}

/** Creates the services of one phone: stand-ins, memory storage and a client of the emulators. */
export function createTestServices({
  backend = createTestBackend(),
  storage = createMemoryStorage(),
  languageTags = ['en-GB'],
}: PhoneOptions = {}): StandInServices {
  return createStandInServices(createCoreStandIns({ backend, storage, languageTags }));
}

export function renderApp(services = createTestServices()) {
  return {
    services,
    ...render(<DevApp services={services} standIns={services} hasDevTools={false} />),
  };
}

/** Closes the app and opens it again with the same storage and sign-in. */
export function restartApp(app: ReturnType<typeof renderApp>) {
  app.unmount();
  return renderApp(app.services);
}

export async function pressButton(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByTestId(`tab-${name}`));
}

export async function openAsGuest(app = renderApp()) {
  await pressButton('Score without an account');
  return app;
}

export async function answerDialog(name: string): Promise<void> {
  await userEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}
