import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useVoiceUmpire } from './useVoiceUmpire';

export function useScoringLifecycle(): void {
  const { scoreboardDisplay } = useServices();
  // The config plugin's initialOrientation applies to iOS only.
  useEffect(() => void scoreboardDisplay.lockPortrait(), [scoreboardDisplay]);
  useVoiceUmpire();
}
