import { allowMissingUser } from '../../functions/src/account/authUsers';
import { getUsernameRef } from '../../functions/src/account/usernames';
import { auth, firestore } from '../../functions/src/firebase';
import { getEntitlementRef } from '../../functions/src/pass/entitlements';
import type { Profile, PublicProfile } from '../../models/account';
import type { Entitlement } from '../../models/pass';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';

interface AccountSeed {
  userId: string;
  username: string;
  displayName: string;
  hasPass: boolean;
  matchesStarted?: number;
}

/** Writes what signing in and claiming a username would. The address is `<username>@example.com`. */
export async function writeAccount({
  userId,
  username,
  displayName,
  hasPass,
  matchesStarted = 0,
}: AccountSeed): Promise<void> {
  if (!(await allowMissingUser(auth.getUser(userId)))) {
    await auth.createUser({ uid: userId, email: `${username}@example.com`, emailVerified: true });
  }
  const profile: Profile = { username, locale: 'en', matchesStarted, createdAt: Date.now() };
  const publicProfile: PublicProfile = { username, displayName };
  const entitlement: Entitlement = {
    product: 'lifetime',
    expiresAt: null,
    sourceTransactionId: 'sample',
  };

  const batch = firestore.batch();
  batch.set(getUsernameRef(username), { userId });
  batch.set(firestore.doc(`profiles/${userId}`), profile);
  batch.set(firestore.doc(`publicProfiles/${userId}`), publicProfile);
  if (hasPass) batch.set(getEntitlementRef(userId), entitlement);
  await batch.commit();
}

export async function seedAccount(): Promise<void> {
  for (const account of Object.values(SAMPLE_ACCOUNTS)) {
    if (!(await getUsernameRef(account.username).get()).exists) await writeAccount(account);
  }
}
