import { runWith } from 'firebase-functions/v1';
import { deleteUserData } from './dataAreas';

/**
 * Removes the data of a user whom an operator deletes in the console. After `deleteAccount` it
 * removes what the user's phones wrote during that request. It uses the first-generation API,
 * because the Firebase CLI 14 deploys no other trigger for this event.
 */
export const onUserDeleted = runWith({ memory: '512MB', timeoutSeconds: 540, failurePolicy: true })
  .auth.user()
  .onDelete((user) => deleteUserData(user.uid));
