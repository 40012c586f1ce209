import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { createAnnouncement } from './announcement';
import { useVoiceSetting } from './useVoiceSetting';

/** Gives screen readers each call that the voice umpire does not speak on this phone. */
export function useScreenReaderScore(match: MatchView): void {
  const { t } = useTranslation('scoring');
  const isSpoken = useVoiceSetting().isVoiceEnabled && match.isController;
  const previousLog = useRef(match.log);

  useEffect(() => {
    const text = isSpoken ? null : createAnnouncement(t, match, previousLog.current);
    previousLog.current = match.log;
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  }, [isSpoken, match, t]);
}
