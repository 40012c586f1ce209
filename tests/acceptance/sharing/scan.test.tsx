import { act, screen, waitFor } from '@testing-library/react-native';
import type { StandInServices } from '../../../dev/services';
import { FINISHED_LOG } from '../../integration/sharing/sharedMatch';
import { answerDialog, openAsGuest, pressButton } from '../../support/renderApp';
import { enterText, openAsUser } from '../account/accountActions';
import { buildTestLink, createInviteUrl, findJoinedBoard } from './sharingActions';

const FOREIGN_CODE_MESSAGE = 'That isn’t a Rallyline invite. Try another code.';

async function openScanner(): Promise<StandInServices> {
  const { services } = await openAsUser();
  await pressButton('Scan QR');
  await screen.findByText('Point at a match or league code');
  return services;
}

async function scanCode(services: StandInServices, text: string): Promise<void> {
  await act(async () => services.qrScanner.emitScan(text));
}

test('joins as a viewer, without score buttons', async () => {
  await scanCode(await openScanner(), await createInviteUrl());

  await findJoinedBoard();

  expect(screen.queryByRole('button', { name: /^(Point for|Take over)/ })).toBeNull();
});

test('joins as a co-scorer who can take over', async () => {
  await scanCode(await openScanner(), await createInviteUrl('coScorer'));

  await pressButton('Take over');

  expect(await screen.findAllByLabelText(/^Point for/)).toHaveLength(2);
});

test('keeps scanning after a foreign code', async () => {
  const services = await openScanner();
  await scanCode(services, 'https://club.example');
  await screen.findByText(FOREIGN_CODE_MESSAGE);

  await scanCode(services, await createInviteUrl());

  expect(await findJoinedBoard()).toBeOnTheScreen();
});

test('warns once while a foreign code stays in view', async () => {
  const services = await openScanner();

  await scanCode(services, 'https://club.example');
  await scanCode(services, 'https://club.example');

  expect(services.calls.haptics).toEqual(['warning']);
});

test('treats a sign-in link as foreign', async () => {
  await scanCode(
    await openScanner(),
    buildTestLink({ kind: 'emailSignIn', email: 'club@example.com', code: '012345' }),
  );

  expect(screen.getByText(FOREIGN_CODE_MESSAGE)).toBeOnTheScreen();
});

test('says that a revoked link no longer works', async () => {
  await scanCode(
    await openScanner(),
    buildTestLink({ kind: 'matchInvite', token: 'f'.repeat(32) }),
  );

  expect(
    await screen.findByText('This link no longer works. Ask for a new one.'),
  ).toBeOnTheScreen();
});

test('says that the match is over', async () => {
  await scanCode(await openScanner(), await createInviteUrl('viewer', { log: FINISHED_LOG }));

  expect(await screen.findByText(/^This match is over/)).toBeOnTheScreen();
});

test('joins with a chat message from the clipboard', async () => {
  const services = await openScanner();
  services.clipboard.text = `Follow us live:\n${await createInviteUrl()} `;

  await pressButton('Paste');

  expect(await findJoinedBoard()).toBeOnTheScreen();
});

test('keeps typed text that is not an invite', async () => {
  await openScanner();

  await enterText('Invite link', 'hello');
  await pressButton('Join');

  expect(screen.getByText('That isn’t a Rallyline invite link.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite link')).toHaveDisplayValue('hello');
});

test('hides the camera and links to Settings when it is denied', async () => {
  const { services } = await openAsUser();
  services.qrScanner.setGranted(false);

  await pressButton('Scan QR');
  await pressButton('Open Settings');

  expect(services.calls.openedUrls).toEqual(['app-settings:']);
  expect(screen.queryByText('Point at a match or league code')).toBeNull();
});

test('reports a camera that fails to start', async () => {
  const services = await openScanner();

  act(() => services.qrScanner.emitError());

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});

test('says that joining needs a connection', async () => {
  const services = await openScanner();

  await act(async () => services.network.setConnected(false));

  expect(screen.getByText('You’re offline. Joining needs a connection.')).toBeOnTheScreen();
});

test('asks a guest to sign in', async () => {
  await openAsGuest();

  await pressButton('Scan QR');

  expect(await screen.findByText('Sign in to join a match or a league.')).toBeOnTheScreen();
});

test('reopens a joined match from Home', async () => {
  await scanCode(await openScanner(), await createInviteUrl());
  await findJoinedBoard();
  await pressButton(/^(Close|Minimi[sz]e|Back)/);

  await pressButton(/^Harbour VC 10–8 North Stars/);

  expect(await findJoinedBoard()).toBeOnTheScreen();
});

test('removes a match from Home after leaving it', async () => {
  await scanCode(await openScanner(), await createInviteUrl());
  await findJoinedBoard();
  await pressButton(/^(Close|Minimi[sz]e|Back)/);

  await pressButton(/^Leave match/);
  await answerDialog('Leave match');

  await waitFor(() => expect(screen.queryByText('Joined matches')).not.toBeOnTheScreen());
});
