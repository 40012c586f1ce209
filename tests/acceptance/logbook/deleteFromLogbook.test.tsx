import { act, screen, waitFor } from '@testing-library/react-native';

import { callFunction } from '../../../app/api/callFunction';
import { listPostsCallable } from '../../../models/community';
import { LOST_LOG } from '../../../models/stats/testing';
import { writeFollow } from '../../support/community';
import { countMatchDocuments } from '../../support/logbook';
import { answerDialog, openTab, pressButton } from '../../support/renderApp';
import { createTestUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import {
  openAppWithMatches,
  openMatchDetail,
  openOwnMatchDetail,
  waitForRows,
} from './logbookActions';

async function deleteOpenMatch(): Promise<void> {
  await pressButton('Delete match');
  await answerDialog('Delete');
}

test('acceptance check 11: Delete from logbook', async () => {
  const follower = await createTestUser();
  const { user } = await openAppWithMatches([
    { opponent: 'Old Town', visibility: 'followers' },
    { opponent: 'Riverside', visibility: 'followers', log: LOST_LOG },
  ]);
  const countFeedPosts = async () =>
    (await callFunction(follower.backend, listPostsCallable, { cursor: null })).posts.length;
  await act(async () => {
    await writeFollow(follower, user);
    expect(await countFeedPosts()).toBe(2);
  });
  await openTab('Stats');
  await screen.findByLabelText('Win rate, 50%');
  await openMatchDetail('Old Town');

  await deleteOpenMatch();

  await waitForRows('Riverside');
  await openTab('Stats');
  expect(await screen.findByLabelText('Win rate, 0%')).toBeOnTheScreen();
  await act(() => waitUntil(async () => expect(await countFeedPosts()).toBe(1)));
});

test('deleting a match removes its photos from the phone and the server', async () => {
  const { services, matchId } = await openOwnMatchDetail();
  await pressButton('Add photos');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Photo 3 of 3' });

  await deleteOpenMatch();

  await waitFor(() => expect(services.photoFileContents.size).toBe(0));
  await act(() =>
    waitUntil(async () => expect(await countMatchDocuments(matchId, 'photoImages')).toBe(0)),
  );
});
