import { firestore } from '../firebase';

/** The "@" keeps a username such as `__ace__` from forming an id that Firestore reserves. */
export function getUsernameRef(username: string) {
  return firestore.doc(`usernames/@${username}`);
}
