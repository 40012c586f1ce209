import { act, screen, waitFor } from '@testing-library/react-native';
import { callFunction } from '../../../app/api/callFunction';
import { DEV_ENVIRONMENT } from '../../../dev/config';
import type { StandInServices } from '../../../dev/services';
import { joinMatchCallable } from '../../../models/sharing/invites';
import { parseLink } from '../../../models/sharing/links';
import { answerDialog, pressButton } from '../../support/renderApp';
import { createTestUser } from '../../support/users';
import { openAsUser } from '../account/accountActions';
import { startGuestMatch, startMatch } from '../scoring/matchActions';

async function openShareLive(): Promise<StandInServices> {
  const { services } = await openAsUser();
  await startMatch();
  await pressButton('Share');
  await screen.findByRole('button', { name: 'Send link' });
  return services;
}

async function sendLink(services: StandInServices): Promise<string> {
  await pressButton('Send link');
  const link = parseLink(DEV_ENVIRONMENT.linkOrigin, services.calls.sharedTexts.at(-1) ?? '');
  if (link?.kind !== 'matchInvite')
    throw new Error('sendLink: the shared text has no match invite');
  return link.token;
}

async function addFriend(token: string): Promise<string> {
  const friend = await createTestUser();
  await act(() => callFunction(friend.backend, joinMatchCallable, { token }));
  await screen.findByText(`@${friend.username}`);
  return `@${friend.username}`;
}

test('sends an https link with the teams’ names', async () => {
  const services = await openShareLive();

  await pressButton('Send link');

  expect(services.calls.sharedTexts).toEqual([
    expect.stringMatching(/^Follow .+ – Away live on Rallyline:\nhttps:\/\/\S+\/join\/\w{32}$/),
  ]);
});

test('lists a viewer as soon as they join', async () => {
  const name = await addFriend(await sendLink(await openShareLive()));

  expect(screen.getByRole('button', { name: `Let them score, ${name}` })).toBeOnTheScreen();
});

test('grants co-scorer', async () => {
  const name = await addFriend(await sendLink(await openShareLive()));

  await pressButton(`Let them score, ${name}`);

  expect(await screen.findByRole('button', { name: `Make viewer, ${name}` })).toBeOnTheScreen();
});

test('removes a participant after a confirmation', async () => {
  const name = await addFriend(await sendLink(await openShareLive()));

  await pressButton(`Remove ${name}`);
  await answerDialog('Remove');

  await waitFor(() => expect(screen.queryByText(name)).not.toBeOnTheScreen());
});

test('shows a new co-scorer link once the last one is used', async () => {
  const services = await openShareLive();
  await pressButton('Co-scorer', 'radio');
  const usedToken = await sendLink(services);

  await addFriend(usedToken);

  expect(await sendLink(services)).not.toBe(usedToken);
});

test('shows a new link after a reset', async () => {
  const services = await openShareLive();
  const oldToken = await sendLink(services);

  await pressButton('Reset link');
  await answerDialog('Reset link');
  await screen.findByRole('button', { name: 'Reset link', busy: false });

  expect(await sendLink(services)).not.toBe(oldToken);
});

test('says that sharing needs a connection', async () => {
  const services = await openShareLive();

  await act(async () => services.network.setConnected(false));

  expect(screen.getByText(/^Sharing needs a connection/)).toBeOnTheScreen();
});

test('says that sharing needs an account', async () => {
  await startGuestMatch();

  await pressButton('Share');

  expect(
    await screen.findByText('Sign in to share this match with another phone.'),
  ).toBeOnTheScreen();
});
