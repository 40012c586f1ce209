import type { CoreServices } from '../../app/services/core';
import type { ScoreboardDisplay } from '../../app/services/scoring/scoreboardDisplay';
import type { Speech } from '../../app/services/scoring/speech';

/** Records what would have been spoken. */
function createFakeSpeech() {
  const utterances: { text: string; languageTag: string }[] = [];
  const speech: Speech = {
    speak: (text, languageTag) => void utterances.push({ text, languageTag }),
    stop: () => Promise.resolve(),
  };
  return { ...speech, utterances };
}

function createFakeScoreboardDisplay() {
  let isActive = false;
  const display: ScoreboardDisplay = {
    activate: async () => {
      isActive = true;
    },
    deactivate: async () => {
      isActive = false;
    },
  };
  return { ...display, getIsActive: () => isActive };
}

export function createScoringStandIns(_core: CoreServices) {
  return { speech: createFakeSpeech(), scoreboardDisplay: createFakeScoreboardDisplay() };
}
