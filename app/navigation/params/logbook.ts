import type { Period } from '../../../models/stats';

export type LogbookParams = {
  MatchDetail: { matchId: string };
  EditMatch: { matchId: string };
  MatchNotes: { matchId: string; field: 'notes' | 'goals' };
  PhotoCamera: { matchId: string };
  PhotoViewer: { matchId: string; photoId: string };
  ShareCard: { matchId: string; format: 'square' | 'story' };
  Rivalry: { opponentKey: string; period: Period };
};
