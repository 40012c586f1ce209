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
  // Android starts with rotation unlocked.
  let canRotate = true;
  const display: ScoreboardDisplay = {
    lockPortrait: async () => {
      canRotate = false;
    },
    activate: async () => {
      isActive = true;
      canRotate = true;
    },
    deactivate: async () => {
      isActive = false;
      canRotate = false;
    },
  };
  return { ...display, getIsActive: () => isActive, getCanRotate: () => canRotate };
}

export function createScoringStandIns() {
  return { speech: createFakeSpeech(), scoreboardDisplay: createFakeScoreboardDisplay() };
}
