import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { sendSignInCodeCallable } from '../../../models/account';
import { signInWithCode, signInWithPlatform } from '../../api/account/authentication';
import { getErrorReason } from '../../api/apiError';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useLanguage } from '../common/useLanguage';

function useIsProfileLoading(): boolean {
  return useStore(useStores().account, (state) => state.isProfileLoading);
}

export function usePlatformSignIn() {
  const { backend, platformSignIn } = useServices();
  const isProfileLoading = useIsProfileLoading();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const credential = await platformSignIn.requestCredential();
      if (credential) await signInWithPlatform(backend, credential);
    },
  });
  return { signIn: () => mutate(), isSigningIn: isPending || isProfileLoading, error };
}

export function useSendSignInCode() {
  const { backend } = useServices();
  const { language } = useLanguage();
  return useMutation({
    mutationFn: (email: string) =>
      callFunction(backend, sendSignInCodeCallable, { email, language }),
  });
}

export function useCodeSignIn(email: string, onCodeRefused: () => void) {
  const { backend } = useServices();
  const isProfileLoading = useIsProfileLoading();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (code: string) => signInWithCode(backend, { email, code }),
    onError(cause) {
      if (getErrorReason(cause).startsWith('sign-in-code-')) onCodeRefused();
    },
  });
  return { signIn: mutate, reset, isSigningIn: isPending || isProfileLoading, error };
}

export function useContinueAsGuest(): () => void {
  return useStore(useStores().account, (state) => state.continueAsGuest);
}
