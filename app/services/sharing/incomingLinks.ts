import { addEventListener, getInitialURL } from 'expo-linking';

export interface IncomingLinks {
  /** Resolves to the URL that launched the app on the first call, and to null afterwards. */
  takeLaunchUrl(): Promise<string | null>;
  /** Reports URLs opened while the app runs; returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

export function createIncomingLinks(): IncomingLinks {
  let isLaunchUrlTaken = false;
  return {
    async takeLaunchUrl() {
      if (isLaunchUrlTaken) return null;
      isLaunchUrlTaken = true;
      return getInitialURL();
    },
    subscribe(listener) {
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
