import { getLeague, writeFixtureLeague } from '../../support/leagues';
import { createTestAccount, createUniqueEmail } from '../../support/users';
import { createTestFunctions, runCallable } from './inProcess';

const functions = createTestFunctions();

async function createLeagueOfTwo() {
  const [organiser, member] = await Promise.all([createTestAccount(), createTestAccount()]);
  return { organiser, member, ...(await writeFixtureLeague(organiser, member)) };
}

test('removeLeagueMember refuses an outsider and keeps the member', async () => {
  const { member, league, leagueId } = await createLeagueOfTwo();
  const input = { leagueId, memberId: member.userId };

  const request = runCallable(functions.removeLeagueMember, input, await createTestAccount());

  await expect(request).rejects.toMatchObject({ details: { reason: 'league-not-organiser' } });
  expect(await getLeague(leagueId)).toEqual(league);
});

test('sendLeagueRequest refuses to invite a member', async () => {
  const { organiser, member, leagueId } = await createLeagueOfTwo();
  const input = { type: 'invitation', leagueId, recipientId: member.userId };

  const request = runCallable(functions.sendLeagueRequest, input, organiser);

  await expect(request).rejects.toMatchObject({ details: { reason: 'league-already-member' } });
});

test('answerFixtureResult refuses a fixture that does not exist', async () => {
  const { member, leagueId } = await createLeagueOfTwo();
  const input = { leagueId, fixtureId: 'missing', resultId: 'result', answer: 'confirm' };

  const request = runCallable(functions.answerFixtureResult, input, member);

  await expect(request).rejects.toMatchObject({ details: { reason: 'fixture-not-found' } });
});

test('sendSignInCode reports a mail that the SMTP server rejects', async () => {
  const { sendSignInCode } = createTestFunctions({
    mailer: { sendMail: () => Promise.reject(new Error('550 mailbox unavailable')) },
  });

  const request = runCallable(sendSignInCode, { email: createUniqueEmail(), language: 'en' });

  await expect(request).rejects.toMatchObject({ details: { reason: 'mail-failed' } });
});
