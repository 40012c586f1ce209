import { randomUUID } from 'node:crypto';
import { callFunction } from '../../../app/api/callFunction';
import { reports } from '../../../functions/src/community/collections';
import { firestore } from '../../../functions/src/firebase';
import {
  MAX_REPORT_DETAILS_LENGTH,
  submitReportCallable,
  type ReportSubject,
} from '../../../models/community';
import { writeComment, writeSharedMatch } from '../../support/community';
import {
  createTestAccount,
  createTestUser,
  type TestAccount,
  type TestUser,
} from '../../support/users';

const MAX_REPORTS_PER_DAY = 20;

let reporter: TestUser;
let author: TestAccount;

beforeEach(async () => {
  [reporter, author] = await Promise.all([createTestUser(), createTestAccount()]);
});

function submitReport(subject: ReportSubject, details = '') {
  return callFunction(reporter.backend, submitReportCallable, { subject, reason: 'spam', details });
}

async function readReports() {
  return (await reports.where('reporterId', '==', reporter.userId).get()).docs.map((snapshot) =>
    snapshot.data(),
  );
}

test('a report of a player keeps their names and the trimmed details', async () => {
  await submitReport({ kind: 'player', userId: author.userId }, ' Sells tickets ');

  expect(await readReports()).toMatchObject([
    {
      reason: 'spam',
      details: 'Sells tickets',
      authorId: author.userId,
      text: `@${author.username} ${author.displayName}`,
    },
  ]);
});

test('a report of a comment keeps its text', async () => {
  const matchId = await writeSharedMatch(reporter);
  const comment = await writeComment(author, matchId, 'Buy now');

  await submitReport({ kind: 'comment', matchId, commentId: comment.id });

  expect(await readReports()).toMatchObject([{ authorId: author.userId, text: 'Buy now' }]);
});

test('a report of a court keeps its name', async () => {
  const courtId = randomUUID();
  await firestore.doc(`courts/${courtId}`).set({ name: 'Car park', createdBy: author.userId });

  await submitReport({ kind: 'court', courtId });

  expect(await readReports()).toMatchObject([{ authorId: author.userId, text: 'Car park' }]);
});

test('reporting a match twice keeps one report', async () => {
  const matchId = await writeSharedMatch(author);

  await submitReport({ kind: 'match', matchId });
  await submitReport({ kind: 'match', matchId }, 'Again');

  expect(await readReports()).toMatchObject([{ refId: matchId, details: 'Again' }]);
});

test('refuses a comment on a match that the reporter cannot see', async () => {
  const matchId = await writeSharedMatch(author, { visibility: 'private' });
  const comment = await writeComment(author, matchId);

  await expect(
    submitReport({ kind: 'comment', matchId, commentId: comment.id }),
  ).rejects.toMatchObject({ reason: 'subject-gone' });

  expect(await readReports()).toEqual([]);
});

test('refuses details past the limit', async () => {
  const details = 'a'.repeat(MAX_REPORT_DETAILS_LENGTH + 1);

  await expect(
    submitReport({ kind: 'player', userId: author.userId }, details),
  ).rejects.toMatchObject({ reason: 'invalid-input' });

  expect(await readReports()).toEqual([]);
});

test('refuses the 21st report of a day', async () => {
  const subject: ReportSubject = { kind: 'player', userId: author.userId };
  for (let count = 0; count < MAX_REPORTS_PER_DAY; count += 1) await submitReport(subject);

  await expect(submitReport(subject, 'One more')).rejects.toMatchObject({ reason: 'rate-limited' });

  expect(await readReports()).toMatchObject([{ details: '' }]);
});
