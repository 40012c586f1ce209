import { addEventListener, getInitialURL } from 'expo-linking';

export interface IncomingLinks {
  /** Resolves to the URL that launched the app, or on Android the current activity. */
  getLaunchUrl(): Promise<string | null>;
  /** Reports URLs opened while the app runs; returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

export const incomingLinks: IncomingLinks = {
  getLaunchUrl: getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
