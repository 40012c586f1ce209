import { speak, stop } from 'expo-speech';

export interface Speech {
  /** Queues `text` behind whatever is being spoken. */
  speak(text: string, languageTag: string): void;
  /** Interrupts the current utterance and empties the queue. */
  stop(): Promise<void>;
}

export const speech: Speech = {
  // A separate audio session lets iOS duck other audio instead of stopping it.
  speak: (text, language) => speak(text, { language, useApplicationAudioSession: false }),
  stop,
};
