import { httpsCallable } from 'firebase/functions';
import {
  blockPlayerCallable,
  deleteCommentCallable,
  getPlayerProfileCallable,
  getPostCallable,
  listPostsCallable,
  removeFollowerCallable,
  submitReportCallable,
} from '../../../models/community';
import { createTestBackend } from '../../support/backend';
import { createTestUser } from '../../support/users';

describe.each([
  [listPostsCallable.name, { cursor: { startedAt: 'yesterday', id: 'match' } }],
  [getPostCallable.name, { matchId: 'match/likes' }],
  [getPlayerProfileCallable.name, { userId: '' }],
  [removeFollowerCallable.name, {}],
  [blockPlayerCallable.name, { userId: 7 }],
  [deleteCommentCallable.name, { matchId: 'match' }],
  [submitReportCallable.name, { subject: { kind: 'league' }, reason: 'spam', details: '' }],
])('%s', (name, malformedInput) => {
  test('refuses a signed-out caller', async () => {
    const request = httpsCallable(createTestBackend().functions, name)({});

    await expect(request).rejects.toMatchObject({ details: { reason: 'signed-out' } });
  });

  test('refuses malformed input', async () => {
    const { backend } = await createTestUser();

    await expect(httpsCallable(backend.functions, name)(malformedInput)).rejects.toMatchObject({
      details: { reason: 'invalid-input' },
    });
  });
});
