// The emulator raises an event without a document when a missing one is deleted, as blockPlayer does.
// Such an event is ignored, because a trigger that throws is retried.
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { commentSchema, followSchema } from '../../../models/community';
import { handleCommentChange, handleFollowCreation, handleLikeChange } from './activityHandlers';

export const onFollowCreated = onDocumentCreated(
  { document: 'follows/{followId}', retry: true },
  async ({ data }) => {
    const follow = data?.data();
    if (follow) await handleFollowCreation(followSchema.parse(follow));
  },
);

export const onLikeWritten = onDocumentWritten(
  { document: 'matches/{matchId}/likes/{userId}', retry: true },
  ({ params }) => handleLikeChange(params),
);

export const onCommentWritten = onDocumentWritten(
  { document: 'matches/{matchId}/comments/{commentId}', retry: true },
  async ({ data }) => {
    const comment = data?.after.data() ?? data?.before.data();
    if (comment) await handleCommentChange(commentSchema.parse(comment));
  },
);
