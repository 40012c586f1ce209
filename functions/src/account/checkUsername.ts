import { checkUsernameCallable } from '../../../models/account';
import { createCallable } from '../callable';
import { getUsernameRef } from './usernames';

export const checkUsername = createCallable(checkUsernameCallable, async ({ username }, userId) => {
  const claim = await getUsernameRef(username).get();
  return { isAvailable: !claim.exists || claim.get('userId') === userId };
});
