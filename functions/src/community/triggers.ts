import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { commentSchema, followSchema } from '../../../models/community';
import { handleCommentChange, handleFollowCreation, handleLikeChange } from './activityHandlers';

export const onFollowCreated = onDocumentCreated(
  { document: 'follows/{followId}', retry: true },
  ({ data }) => handleFollowCreation(followSchema.parse(data?.data())),
);

export const onLikeWritten = onDocumentWritten(
  { document: 'matches/{matchId}/likes/{userId}', retry: true },
  ({ params }) => handleLikeChange(params),
);

export const onCommentWritten = onDocumentWritten(
  { document: 'matches/{matchId}/comments/{commentId}', retry: true },
  ({ data }) => handleCommentChange(commentSchema.parse(data?.after.data() ?? data?.before.data())),
);
