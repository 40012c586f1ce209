import { createCommand } from '../../../models/scoring/testing';
import { createRallyCommands } from '../../../models/sync/testing';
import {
  closePhones,
  openOwnerPhone,
  openPhone,
  readServerWinners,
  type Phone,
} from '../../support/matchPhone';
import { waitUntil } from '../../support/waitUntil';

afterEach(closePhones);

function failWrites({ services }: Phone) {
  return jest
    .spyOn(services.storage, 'multiSet')
    .mockRejectedValue(new Error('database or disk is full'));
}

describe("a guest's match", () => {
  let phone: Phone;
  let matchId: string;

  beforeEach(async () => {
    phone = await openPhone();
    matchId = phone.startMatch();
    await phone.getState().flushMatch(matchId);
  });

  test('shows a rally before anything is awaited', () => {
    phone.scoreRallies(matchId, 'A');

    expect(phone.getMatch(matchId)?.sets).toMatchObject([{ pointsA: 1, pointsB: 0 }]);
  });

  test('is stored in one key for each rally', async () => {
    const multiSet = jest.spyOn(phone.services.storage, 'multiSet');

    phone.scoreRallies(matchId, 'A');

    await phone.getState().flushMatch(matchId);
    expect(multiSet.mock.calls).toEqual([
      [[[`matches/guest/records/${matchId}`, expect.any(String)]]],
    ]);
  });

  test('takes all of a list of commands or none', () => {
    const commands = [
      ...createRallyCommands('AA'),
      createCommand({ type: 'correctRally', seq: 9, winner: 'B' }),
    ];

    expect(() => phone.getState().applyCommands(matchId, commands)).toThrow();
    expect(phone.getMatch(matchId)?.log.rallyWinners).toBe('');
  });

  test('has the time of each rally', () => {
    phone
      .getState()
      .applyCommands(matchId, [
        createCommand({ type: 'addRally', winner: 'A' }, { createdAt: 1234 }),
      ]);

    expect([...phone.getState().getUnsentRallyTimes(matchId)]).toEqual([[1, 1234]]);
  });

  test('keeps its view while another match changes', () => {
    const view = phone.getMatch(matchId);

    phone.scoreRallies(phone.startMatch(), 'A');

    expect(phone.getMatch(matchId)).toBe(view);
  });

  test('leaves nothing in storage when it is deleted', async () => {
    phone.getState().deleteMatch(matchId);

    await phone.getState().flushMatch(matchId);
    expect(
      (await phone.services.storage.getAllKeys()).filter((key) => key.includes(matchId)),
    ).toEqual([]);
  });

  test('keeps its score, and reports the failure, when a write fails', async () => {
    failWrites(phone);

    phone.scoreRallies(matchId, 'AB');

    await expect(phone.getState().flushMatch(matchId)).rejects.toThrow('disk is full');
    expect([phone.getState().storageFailure, phone.getMatch(matchId)?.log.rallyWinners]).toEqual([
      'write',
      'AB',
    ]);
  });

  test('is written once storage works again', async () => {
    const multiSet = failWrites(phone);
    phone.scoreRallies(matchId, 'AB');
    await waitUntil(() => expect(phone.getState().storageFailure).toBe('write'));

    multiSet.mockRestore();

    await waitUntil(() => expect(phone.getState().storageFailure).toBeNull());
    await phone.restart();
    expect(phone.getMatch(matchId)?.log.rallyWinners).toBe('AB');
  });

  test('loads after a failed read is retried', async () => {
    jest
      .spyOn(phone.services.storage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('database is locked'));

    await phone.restart();

    expect([phone.getState().storageFailure, phone.getMatch(matchId)?.id]).toEqual([null, matchId]);
  });

  test('can still be scored after the device id is lost', async () => {
    await phone.services.storage.removeItem('matchDevice');

    await phone.restart();

    expect(phone.getMatch(matchId)?.isController).toBe(true);
  });

  test.each(['{"truncated', '{"schemaVersion":2}', 'null'])(
    'loads beside the unreadable record %s, which is kept',
    async (text) => {
      await phone.services.storage.setItem('matches/guest/records/other', text);

      await phone.restart();

      expect([[...phone.getState().matches.keys()], phone.getState().unreadableCount]).toEqual([
        [matchId],
        1,
      ]);
      expect(await phone.services.storage.getItem('matches/guest/records/other')).toBe(text);
    },
  );
});

test('a rally is not sent before it is persisted', async () => {
  const { owner, matchId } = await openOwnerPhone();
  failWrites(owner);
  owner.scoreRallies(matchId, 'A');

  await owner.getState().refresh();

  expect([
    owner.proxy.getRequests('syncMatch').flatMap(({ commands }) => commands),
    await readServerWinners(matchId),
  ]).toEqual([[], '']);
});
