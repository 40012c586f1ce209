import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from '../../context/StoresContext';

export function useAccount() {
  return useStore(
    useStores().account,
    useShallow(({ status, userId, username, displayName, email }) => ({
      status,
      userId,
      username,
      displayName,
      email,
      isSignedIn: status === 'signedIn',
    })),
  );
}
