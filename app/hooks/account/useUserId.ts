import { useAccount } from './useAccount';

/** For components below an `AccountGate` or on a route that exists only while signed in. */
export function useUserId(): string {
  const { userId, status } = useAccount();
  if (userId === null) throw new Error(`useUserId: no user is signed in, status=${status}`);
  return userId;
}
