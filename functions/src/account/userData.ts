import { auth, firestore } from '../firebase';
import { deleteRateLimits } from '../rateLimit';
import { allowMissingUser } from './authUsers';
import { getSignInCodeRef } from './signInCodes';

export async function exportAccountData(userId: string): Promise<Record<string, unknown>> {
  const [user, profile, publicProfile] = await Promise.all([
    auth.getUser(userId),
    firestore.doc(`profiles/${userId}`).get(),
    firestore.doc(`publicProfiles/${userId}`).get(),
  ]);
  return {
    userId,
    email: user.email ?? null,
    signInProviders: user.providerData.map(({ providerId, email, displayName, photoURL }) => ({
      providerId,
      email: email ?? null,
      displayName: displayName ?? null,
      photoUrl: photoURL ?? null,
    })),
    profile: profile.data() ?? null,
    publicProfile: publicProfile.data() ?? null,
  };
}

/** Deletes the sign-in account last, so that the user can repeat an interrupted deletion. */
export async function deleteAccountData(userId: string): Promise<void> {
  const email = (await allowMissingUser(auth.getUser(userId)))?.email;
  if (email) {
    await getSignInCodeRef(email).delete();
    await deleteRateLimits(email);
  }
  await deleteRateLimits(userId);

  const claims = await firestore.collection('usernames').where('userId', '==', userId).get();
  await firestore.recursiveDelete(firestore.doc(`profiles/${userId}`));
  await firestore.doc(`publicProfiles/${userId}`).delete();
  await Promise.all(claims.docs.map((claim) => claim.ref.delete()));
  await allowMissingUser(auth.deleteUser(userId));
}
