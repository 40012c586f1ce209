import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { StandInServices } from '../../../dev/services';
import { buildNotification, type NotificationInput } from '../../../models/notifications';
import { readNotifications, writeNotification, writeSharedMatch } from '../../support/community';
import { answerDialog, createTestServices, pressButton, renderApp } from '../../support/renderApp';
import {
  createTestAccount,
  createTestUser,
  type TestAccount,
  type TestUser,
} from '../../support/users';
import { findButton } from '../community/communityActions';

let user: TestUser;
let actor: TestAccount;
let services: StandInServices;

beforeEach(async () => {
  [user, actor] = await Promise.all([
    createTestUser(),
    createTestAccount({ displayName: 'Riverside' }),
  ]);
  services = createTestServices({ backend: user.backend });
});

const getUsers = () => ({ userId: user.userId, actorId: actor.userId });
const getPushState = () => services.push.store.getState();

/** Opens the app with one unread notification, which shows that the listener has started. */
async function openWithNotification(input: NotificationInput = { ...getUsers(), type: 'follow' }) {
  await writeNotification(input);
  const app = renderApp(services);
  await findButton('Notifications, 1 unread');
  return app;
}

/** Taps an alert that is marked as read, so that it needs no document. */
function tapAlert(input: NotificationInput) {
  act(() => services.push.open({ ...buildNotification(input, 1), read: true }));
}

describe('the list', () => {
  test('opens a follower and marks the notification as read', async () => {
    await openWithNotification();

    await pressButton(/^Notifications/);
    await pressButton(/^Unread, Riverside started following you/);

    expect(await screen.findByText(`@${actor.username}`)).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await readNotifications(user)).toMatchObject([{ read: true }]),
    );
  });

  test('says that a deleted match is gone', async () => {
    await openWithNotification({ ...getUsers(), type: 'like', matchId: 'deleted' });

    await pressButton(/^Notifications/);
    await pressButton(/Riverside liked your match/);

    expect(await screen.findByText('This match is gone')).toBeOnTheScreen();
  });

  test.each([
    ['leagueHandedOver', 'This league isn’t available'],
    ['resultReported', 'This fixture isn’t available'],
    ['leagueInvite', 'No leagues yet'],
  ] as const)('opens %s of a deleted league with "%s"', async (type, expectedText) => {
    await openWithNotification({
      ...getUsers(),
      type,
      leagueId: 'deleted',
      leagueName: 'City League',
      fixtureId: 'deleted',
    });

    await pressButton(/^Notifications/);
    await pressButton(/^Unread, Riverside .*City League/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('drops the notifications of a player who is blocked from it', async () => {
    await openWithNotification();
    await pressButton(/^Notifications/);
    await pressButton(/Riverside started following you/);

    await pressButton('More');
    await pressButton('Block Riverside');
    await answerDialog('Block');
    await screen.findByText('You blocked this player');
    await pressButton('Back');

    expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
  });

  test('clears the badge when all are marked as read', async () => {
    await openWithNotification();
    await pressButton(/^Notifications/);

    await pressButton('Mark all as read');
    await findButton(/^Riverside started following you/);
    await pressButton('Back');

    expect(await findButton('Notifications')).toBeOnTheScreen();
  });

  test('shows a new notification while permission is refused', async () => {
    services.push.store.setState({ permission: 'denied' });
    await openWithNotification();
    await pressButton(/^Notifications/);
    await screen.findByText('Alerts are off');

    await writeNotification({
      ...getUsers(),
      type: 'challenge',
      leagueId: 'world',
      leagueName: null,
    });

    expect(
      await findButton(/Riverside challenged you to a match, World ranking/),
    ).toBeOnTheScreen();
    expect(getPushState().shownMessages).toEqual([]);
  });
});

describe('alerts', () => {
  test('permission is asked for at the first follow, not at start-up', async () => {
    await openWithNotification();
    await pressButton(/^Notifications/);
    await pressButton(/started following you/);
    await findButton('Follow Riverside');
    expect(getPushState().promptCount).toBe(0);

    await pressButton('Follow Riverside');

    await waitFor(() =>
      expect(getPushState()).toMatchObject({ promptCount: 1, isRegistered: true }),
    );
  });

  test('a new notification raises an alert that opens its subject', async () => {
    services.push.store.setState({ permission: 'granted' });
    const matchId = await writeSharedMatch(user);
    await openWithNotification();

    await writeNotification({ ...getUsers(), type: 'like', matchId });
    await waitFor(() =>
      expect(getPushState().shownMessages).toMatchObject([{ title: 'Riverside liked your match' }]),
    );
    act(() =>
      getPushState().shownMessages.forEach(({ notification }) => services.push.open(notification)),
    );

    expect(await screen.findByLabelText('Add a comment')).toBeOnTheScreen();
  });

  test('an alert that launches the app opens its subject', async () => {
    const app = await openWithNotification();
    app.unmount();

    services.push.open(buildNotification({ ...getUsers(), type: 'follow' }, 1));
    renderApp(services);

    expect(await screen.findByText(`@${actor.username}`)).toBeOnTheScreen();
  });

  test('an alert for another match leaves an unsent comment on its own match', async () => {
    const firstMatchId = await writeSharedMatch(user);
    const secondMatchId = await writeSharedMatch(user, { teamBName: 'Eastgate' });
    await openWithNotification();
    tapAlert({ ...getUsers(), type: 'like', matchId: firstMatchId });
    fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'Great set');

    tapAlert({ ...getUsers(), type: 'like', matchId: secondMatchId });
    await waitFor(() => expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(''));
    await pressButton('Back');

    expect(await screen.findByLabelText('Add a comment')).toHaveDisplayValue('Great set');
  });

  test("another account's alert opens nothing", async () => {
    await openWithNotification();

    tapAlert({ type: 'follow', userId: 'other-user', actorId: actor.userId });

    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });

  test('signing out stops the background check', async () => {
    services.push.store.setState({ permission: 'granted' });
    await openWithNotification();
    await waitFor(() => expect(getPushState().isRegistered).toBe(true));

    await pressButton('Your profile');
    await pressButton('Settings');
    await pressButton('Sign out');
    await answerDialog('Sign out');

    await findButton('Score without an account');
    await waitFor(() => expect(getPushState().isRegistered).toBe(false));
  });
});
