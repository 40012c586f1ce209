import { act, screen } from '@testing-library/react-native';
import { callFunction } from '../../../app/api/callFunction';
import type { FakeStoreMode } from '../../../dev/services/fakeStore';
import { firestore } from '../../../functions/src/firebase';
import { getEntitlementRef } from '../../../functions/src/pass/entitlements';
import { hasActivePass } from '../../../functions/src/pass/hasActivePass';
import { createLeagueCallable } from '../../../models/leagues';
import { FREE_MATCH_LIMIT } from '../../../models/pass';
import { openTab, pressButton, restartApp } from '../../support/renderApp';
import {
  createTestAccount,
  createTestUser,
  createUniqueEmail,
  createUniqueName,
} from '../../support/users';
import {
  claimUsername,
  enterText,
  findHome,
  openAsUser,
  signInByEmail,
} from '../account/accountActions';
import { startGuestMatch, startMatch } from '../scoring/matchActions';

const BUY_YEARLY = 'Subscribe for €19.99 a year';

const findNewMatchForm = () => screen.findByRole('button', { name: 'Start match' });

async function openPaywall(mode: FakeStoreMode = 'succeed') {
  const app = await openAsUser({ matchesStarted: FREE_MATCH_LIMIT });
  app.services.fakeStore.setMode(mode);
  await pressButton('New match');
  return { ...app, fakeStore: app.services.fakeStore };
}

async function openGuestPaywall(): Promise<void> {
  const app = restartApp(await startGuestMatch());
  await startMatch();
  restartApp(app);
  await pressButton('New match');
}

async function createLeagueCode(): Promise<string> {
  const { backend } = await createTestUser({ hasPass: true });
  const { leagueId } = await callFunction(backend, createLeagueCallable, {
    leagueId: createUniqueName(),
    setup: {
      name: 'City League',
      kind: 'friends',
      town: '',
      format: 'bo3',
      teamName: 'Riverside',
      pointsSystem: 'winLoss',
      pointsWin: 3,
      pointsLoss: 0,
    },
  });
  return (await firestore.doc(`leagues/${leagueId}`).get()).get('inviteCode');
}

describe('free limit', () => {
  test('acceptance check 5: Free match limit', async () => {
    const leagueCode = await createLeagueCode();
    await openAsUser({ matchesStarted: 2 });

    await pressButton('New match');
    expect(await screen.findByText('You’ve played your 2 free matches')).toBeOnTheScreen();

    await pressButton('Close');
    await openTab('Leagues');
    await pressButton('Join with code');
    await enterText('League code', leagueCode);
    await pressButton('Join league');
    expect(await screen.findByRole('radio', { name: 'Standings' })).toBeOnTheScreen();
  });

  test('applies again once the pass has expired', async () => {
    const { user } = await openAsUser({ hasPass: true, matchesStarted: 50 });

    await act(() => getEntitlementRef(user.userId).update({ product: 'monthly', expiresAt: 1 }));

    expect(await screen.findByText('No free matches left')).toBeOnTheScreen();
  });

  test('counts a started match on Home', async () => {
    const app = await openAsUser();
    await screen.findByText('2 free matches left');

    await startMatch();
    restartApp(app);

    expect(await screen.findByText('1 free match left')).toBeOnTheScreen();
  });

  test('does not apply to a pass holder', async () => {
    await openAsUser({ hasPass: true, matchesStarted: 50 });

    await pressButton('New match');

    expect(await findNewMatchForm()).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('shows three offers with the store’s prices', async () => {
    await openPaywall();

    const offers = await screen.findAllByRole('radio');

    expect(offers.map((offer) => offer.props.accessibilityLabel)).toEqual([
      'Monthly, €2.99, per month',
      'Yearly, €19.99, per year, Save 44%',
      'Lifetime, €49.99, once',
    ]);
  });

  test('continues to the new match afterwards', async () => {
    const { user } = await openPaywall();

    await pressButton(/^Lifetime/, 'radio');
    await pressButton('Buy for €49.99');

    expect(await findNewMatchForm()).toBeOnTheScreen();
    expect(await hasActivePass(user.userId)).toBe(true);
  });

  test.each([
    ['fail', 'The purchase didn’t go through. Please try again.'],
    ['cancel', 'Cancelled. You haven’t been charged.'],
    ['pending', /^Waiting for approval/],
  ] as const)('keeps the limit when the store answers %s', async (mode, message) => {
    const { user } = await openPaywall(mode);

    await pressButton(BUY_YEARLY);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await hasActivePass(user.userId)).toBe(false);
  });

  test('continues when a pending purchase is approved', async () => {
    const { fakeStore } = await openPaywall('pending');
    await pressButton(BUY_YEARLY);
    await screen.findByText(/^Waiting for approval/);

    act(() => fakeStore.approvePendingPurchase());

    expect(await findNewMatchForm()).toBeOnTheScreen();
  });

  test('forgets the new match once the paywall is closed', async () => {
    await openPaywall();
    await pressButton('Close');

    await pressButton('See the pass');
    await pressButton(BUY_YEARLY);

    expect(await findHome()).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('activates an earlier purchase', async () => {
    const { fakeStore } = await openPaywall();
    fakeStore.addTransaction('lifetime');

    await pressButton('Restore');

    expect(await findNewMatchForm()).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(await screen.findByText(/^No active pass was found/)).toBeOnTheScreen();
  });
});

describe('store', () => {
  test('offers nothing to buy where it is unavailable', async () => {
    await openPaywall('unavailable');

    expect(await screen.findByText('The pass isn’t on sale on this phone')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe|^Restore/ })).toBeNull();
  });

  test('loads the prices on Retry', async () => {
    const { fakeStore } = await openPaywall('unreachable');
    await screen.findByText('Couldn’t load the prices');
    fakeStore.setMode('succeed');

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: BUY_YEARLY })).toBeOnTheScreen();
  });
});

describe('guest', () => {
  test('creates an account, buys and continues to the new match', async () => {
    await openGuestPaywall();

    await pressButton('Sign in to continue');
    await signInByEmail(createUniqueEmail());
    await claimUsername();
    await pressButton(BUY_YEARLY);

    expect(await findNewMatchForm()).toBeOnTheScreen();
  });

  test('continues without buying when the account has a pass', async () => {
    const { email } = await createTestAccount({ hasPass: true });
    await openGuestPaywall();

    await pressButton('Sign in to continue');
    await signInByEmail(email);

    expect(await findNewMatchForm()).toBeOnTheScreen();
  });
});
