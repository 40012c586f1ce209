import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useLanguage } from '../common/useLanguage';
import { createAnnouncement } from './announcement';
import { useVoiceSetting } from './useVoiceSetting';

/** The app's Portuguese is Brazilian, and a bare `pt` may select a European voice. */
const VOICE_LANGUAGE_TAGS: Record<string, string> = { pt: 'pt-BR' };

/**
 * Runs the voice umpire. It follows the logs that this phone controls rather than taps, so it
 * also calls a point from the watch and an undo on the summary.
 */
export function useVoiceUmpire(): void {
  const { t } = useTranslation('scoring');
  const { language } = useLanguage();
  const { speech } = useServices();
  const { matches: matchStore } = useStores();
  const { isVoiceEnabled } = useVoiceSetting();

  useEffect(() => {
    if (!isVoiceEnabled) return;
    let latestCallId = 0;

    async function speakLatest(text: string): Promise<void> {
      latestCallId += 1;
      const callId = latestCallId;
      await speech.stop();
      if (callId === latestCallId) speech.speak(text, VOICE_LANGUAGE_TAGS[language] ?? language);
    }

    const unsubscribe = matchStore.subscribe(({ matches }, { matches: previousMatches }) => {
      if (matches === previousMatches) return;
      matches.forEach((match) => {
        const previousMatch = previousMatches.get(match.id);
        if (match === previousMatch || !match.isController || !previousMatch?.isController) return;
        const text = createAnnouncement(t, match, previousMatch.log);
        if (text !== null) void speakLatest(text);
      });
    });

    return () => {
      unsubscribe();
      latestCallId += 1;
      void speech.stop();
    };
  }, [isVoiceEnabled, language, matchStore, speech, t]);
}
