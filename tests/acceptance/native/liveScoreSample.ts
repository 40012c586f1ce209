import type { LiveScore } from '../../../app/services/native/types';

export const SAMPLE_LIVE_SCORE: LiveScore = {
  link: 'rallyline://match/first',
  sides: {
    A: { name: 'Harbour VC', points: 24, setsWon: 1, isServing: true },
    B: { name: 'North Stars', points: 22, setsWon: 0, isServing: false },
  },
  setsToWin: 3,
  title: 'Set 2',
  phase: 'Set point',
  countdown: null,
  staleAt: 5000,
  staleLabel: 'Not updating',
  notification: { channelName: 'Live score', title: '24–22', body: 'Set 2' },
};
