import { claimUsernameCallable, type Profile, type PublicProfile } from '../../../models/account';
import { createCallable, createRequestError } from '../callable';
import { auth, firestore } from '../firebase';
import { allowMissingUser } from './authUsers';
import { getUsernameRef } from './usernames';

/** Reserves the username and creates the account's profiles. Repeating a request is harmless. */
export const claimUsername = createCallable(
  claimUsernameCallable,
  async ({ username, language }, userId) => {
    // An ID token stays valid for up to an hour after its account is deleted.
    if (!(await allowMissingUser(auth.getUser(userId)))) {
      throw createRequestError(
        'unauthenticated',
        'signed-out',
        `claimUsername: userId=${userId} does not exist`,
      );
    }
    const claimRef = getUsernameRef(username);
    const profileRef = firestore.doc(`profiles/${userId}`);

    await firestore.runTransaction(async (transaction) => {
      const claim = await transaction.get(claimRef);
      if (claim.get('userId') === userId) return;
      if (claim.exists) {
        throw createRequestError(
          'already-exists',
          'username-taken',
          `claimUsername: username=${username} is taken`,
        );
      }
      if ((await transaction.get(profileRef)).exists) {
        throw createRequestError(
          'failed-precondition',
          'username-already-set',
          `claimUsername: userId=${userId} has a username`,
        );
      }
      const profile: Profile = {
        username,
        locale: language,
        matchesStarted: 0,
        createdAt: Date.now(),
      };
      const publicProfile: PublicProfile = { username, displayName: username };
      transaction.create(claimRef, { userId });
      transaction.create(profileRef, profile);
      transaction.set(firestore.doc(`publicProfiles/${userId}`), publicProfile);
    });
    return {};
  },
);
