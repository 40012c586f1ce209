import { scoreboardDisplay, type ScoreboardDisplay } from './scoreboardDisplay';
import { speech, type Speech } from './speech';

export interface ScoringServices {
  speech: Speech;
  scoreboardDisplay: ScoreboardDisplay;
}

export function createScoringServices(): ScoringServices {
  return { speech, scoreboardDisplay };
}
