import { fireEvent, screen } from '@testing-library/react-native';
import { getCommentCollection, reports } from '../../../functions/src/community/collections';
import { getMatchReference } from '../../../functions/src/matches/matchDocuments';
import { writeComment, writeFollow, writeSharedMatch } from '../../support/community';
import { answerDialog, openTab, pressButton } from '../../support/renderApp';
import { createTestAccount, createTestUser, type TestUser } from '../../support/users';
import { findButton, openApp, POST_LABEL, waitForNoText } from './communityActions';

let owner: TestUser;
let fan: TestUser;
let matchId: string;

beforeEach(async () => {
  [owner, fan] = await Promise.all([
    createTestUser(),
    createTestUser({ displayName: 'Riverside' }),
  ]);
  matchId = await writeSharedMatch(owner);
  await writeFollow(fan, owner);
});

async function openPost(user: TestUser) {
  openApp(user);
  await openTab('Feed');
  await pressButton(POST_LABEL);
}

async function enterComment(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), text);
}

async function sendComment(text: string) {
  await enterComment(text);
  fireEvent.press(await screen.findByRole('button', { name: 'Send comment', disabled: false }));
}

test('a sent comment appears and the field is cleared', async () => {
  await openPost(fan);

  await sendComment('  Great set ');

  expect(await screen.findByText('Great set')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

test('a comment of 501 characters shows the limit and cannot be sent', async () => {
  await openPost(fan);

  await enterComment('a'.repeat(501));

  expect(await screen.findByText(/Use at most 500 characters/)).toBeOnTheScreen();
  expect(await findButton('Send comment')).toBeDisabled();
});

test('a refused comment stays in the field', async () => {
  await openPost(fan);
  await screen.findByText('No comments yet. Be the first.');
  await getMatchReference(matchId).update({ visibility: 'private' });

  await sendComment('Great set');

  expect(await screen.findByText('You don’t have access to this.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Great set');
});

test('leaving with an unsent comment asks first', async () => {
  await openPost(fan);
  await enterComment('Great set');

  await pressButton('Back');
  await answerDialog('Keep editing');

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Great set');
});

test("the match's owner deletes another player's comment", async () => {
  await writeComment(fan, matchId, 'Great set');
  await openPost(owner);

  await pressButton('Options for the comment by Riverside');
  await pressButton('Delete comment');
  await answerDialog('Delete');

  await waitForNoText('Great set');
  expect((await getCommentCollection(matchId).get()).empty).toBe(true);
});

describe("another player's comment", () => {
  beforeEach(async () => {
    await writeComment(await createTestAccount({ displayName: 'Eastgate' }), matchId, 'Buy now');
    await openPost(fan);
    await pressButton('Options for the comment by Eastgate');
    await findButton('Report comment');
  });

  test('offers no deletion', () => {
    expect(screen.queryByRole('button', { name: 'Delete comment' })).not.toBeOnTheScreen();
  });

  test('is reported with a reason', async () => {
    await pressButton('Report comment');
    await pressButton('Spam or advertising', 'radio');
    await pressButton('Send report');

    await screen.findByText('Thanks, your report was sent');
    const { docs } = await reports.where('reporterId', '==', fan.userId).get();
    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
      { reason: 'spam', text: 'Buy now' },
    ]);
  });

  test('is hidden once its author is blocked', async () => {
    await pressButton('Block Eastgate');
    await answerDialog('Block');

    expect(await screen.findByText('Hidden because you blocked this player.')).toBeOnTheScreen();
    expect(screen.queryByText('Buy now')).not.toBeOnTheScreen();
  });
});
