import { applyAccountDocuments, countMatchStart, deriveAccount, type Session } from './session';

const GUEST_SESSION: Session = {
  isGuest: true,
  guestMatchesStarted: 1,
  deletingUserId: null,
  user: null,
};

function receiveProfile(session: Session, userId: string, matchesStarted: number): Session {
  return applyAccountDocuments(
    session,
    { id: userId, email: null },
    {
      profile: { username: userId, locale: 'en', matchesStarted, createdAt: 0 },
      publicProfile: null,
      entitlement: null,
    },
  );
}

test('keeps counting a match that the server has not received', () => {
  const session = countMatchStart(receiveProfile(GUEST_SESSION, 'harbour', 1));

  expect(deriveAccount(receiveProfile(session, 'harbour', 1)).matchesStarted).toBe(2);
});

test('does not count an uploaded match twice', () => {
  const session = countMatchStart(receiveProfile(GUEST_SESSION, 'harbour', 0));

  expect(deriveAccount(receiveProfile(session, 'harbour', 1)).matchesStarted).toBe(1);
});

test('does not carry one account’s count to the next', () => {
  const session = receiveProfile(GUEST_SESSION, 'harbour', 2);

  expect(deriveAccount(receiveProfile(session, 'riverside', 0)).matchesStarted).toBe(0);
});

test('keeps the guest’s count through a sign-in and sign-out', () => {
  const session = receiveProfile(GUEST_SESSION, 'harbour', 0);

  expect(deriveAccount({ ...session, user: null })).toMatchObject({
    status: 'signedOut',
    matchesStarted: 1,
  });
});

test('gives no userId until the user has a username', () => {
  const documents = { profile: null, publicProfile: null, entitlement: null };

  const session = applyAccountDocuments(GUEST_SESSION, { id: 'harbour', email: null }, documents);

  expect(deriveAccount(session)).toMatchObject({ status: 'needsUsername', userId: null });
});
