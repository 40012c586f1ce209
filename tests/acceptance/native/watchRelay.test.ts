import fc from 'fast-check';
import { canStartWatchMatch } from '../../../dev/watch/watchState';
import { waitUntil } from '../../support/waitUntil';
import { restartPhone, startMatchOnWatch, startPhone, stopPhones, type Phone } from './phone';

/** Both devices score from 1–0 while they are apart: the watch B, and the phone A. */
async function createConflict(): Promise<Phone> {
  const phone = await startMatchOnWatch('A');
  phone.watch.setStatus('outOfRange');
  phone.watch.scoreRallies('BB');
  phone.takeBackControl();
  phone.scoreRallies('A');
  phone.watch.setStatus('connected');
  return phone;
}

afterEach(stopPhones);

describe('starting on the watch', () => {
  test('creates the match on the phone', async () => {
    const phone = await startMatchOnWatch('AAB');

    expect(phone.listMatches()).toMatchObject([
      { teamAName: 'Home', opponent: 'Away', log: { rallyWinners: 'AAB' } },
    ]);
  });

  test('counts the match against the free limit', async () => {
    const phone = await startMatchOnWatch();

    expect(phone.watch.store.getState().watch.snapshot?.newMatch?.remainingCount).toBe(1);
  });

  test('stops at the free limit while out of range', async () => {
    const { watch } = await startMatchOnWatch();
    watch.setStatus('outOfRange');

    watch.startMatch();

    expect(canStartWatchMatch(watch.store.getState().watch)).toBe(false);
  });

  test('delivers two matches that were played out of range', async () => {
    const phone = await startPhone();
    await phone.waitForWatch(null);
    phone.watch.setStatus('outOfRange');
    for (const winners of ['A'.repeat(50), 'BB']) {
      phone.watch.startMatch();
      phone.watch.scoreRallies(winners);
    }

    phone.watch.setStatus('connected');

    await phone.waitForWatch({ log: { rallyWinners: 'BB' }, scorer: 'watch' });
    expect(phone.listMatches().map(({ status }) => status)).toEqual(['finished', 'live']);
  });
});

describe('handover', () => {
  test('the watch cannot score the phone’s match before taking over', async () => {
    const phone = await startPhone();
    phone.startMatch();
    await phone.waitForWatch({ scorer: 'phone' });

    phone.watch.scoreRallies('A');

    expect(phone.watch.getMatch()?.log.rallyWinners).toBe('');
  });

  test('the watch takes over and continues the phone’s score', async () => {
    const phone = await startPhone();
    phone.startMatch();
    phone.scoreRallies('AB');
    await phone.waitForWatch({ log: { rallyWinners: 'AB' } });

    phone.watch.takeOver();
    phone.watch.scoreRallies('B');

    await phone.waitForWatch({ scorer: 'watch' });
    expect(phone.getMatch().log.rallyWinners).toBe('ABB');
  });

  test('the phone takes the match back', async () => {
    const phone = await startMatchOnWatch('A');

    phone.takeBackControl();
    phone.scoreRallies('B');

    await phone.waitForWatch({ scorer: 'phone', log: { rallyWinners: 'AB' } });
    expect(phone.watch.getMatch()?.scorer).toBe('phone');
  });
});

describe('delivery', () => {
  test('delivers 30 rallies scored out of range in order', async () => {
    const phone = await startMatchOnWatch();
    const winners = 'AAB'.repeat(10);
    phone.watch.setStatus('outOfRange');
    phone.watch.scoreRallies(winners);

    phone.watch.setStatus('connected');

    await phone.waitForWatch({});
    expect(phone.getMatch().log.rallyWinners).toBe(winners);
  });

  test('reaches the same score however reports are repeated and reordered', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.nat(), { minLength: 20, maxLength: 40 }),
        async (reportIndexes) => {
          const phone = await startMatchOnWatch('A');
          const { watch } = phone;
          watch.setStatus('outOfRange');
          watch.scoreRallies('BBA');
          watch.performAction({ type: 'undoLastAction' });
          watch.scoreRallies('BA');

          reportIndexes.forEach((index) =>
            watch.deliverReport(watch.reportHistory[index % watch.reportHistory.length]),
          );
          watch.setStatus('connected');

          await phone.waitForWatch({});
          expect(phone.listMatches()).toMatchObject([{ log: { rallyWinners: 'ABBBA' } }]);
        },
      ),
      { seed: 11, numRuns: 10 },
    );
  });

  test('does not recreate a deleted match from a later report', async () => {
    const phone = await startPhone();
    await phone.waitForWatch(null);
    phone.watch.setStatus('outOfRange');
    phone.watch.startMatch();
    phone.watch.reportHistory.forEach(phone.watch.deliverReport);
    await waitUntil(() => phone.stores.matches.getState().deleteMatch(phone.getMatch().id));

    phone.watch.scoreRallies('A');
    phone.watch.setStatus('connected');

    await phone.waitForWatch(null);
    expect(phone.listMatches()).toEqual([]);
  });

  test('refuses a malformed report', async () => {
    const phone = await startMatchOnWatch('A');

    phone.watch.deliverReport('{"protocolVersion":');

    await waitUntil(() => expect(phone.stores.watch.getState().hasRefusedReport).toBe(true));
  });
});

describe('restart', () => {
  test('receives the rallies scored while the phone app was closed', async () => {
    const closedPhone = await startMatchOnWatch('A');
    closedPhone.stop();
    closedPhone.watch.scoreRallies('BB');

    const phone = await restartPhone(closedPhone);

    await phone.waitForWatch({ scorer: 'watch' });
    expect(phone.getMatch().log.rallyWinners).toBe('ABB');
  });

  test('asks again about an open conflict', async () => {
    const closedPhone = await createConflict();
    await closedPhone.waitForConflict();
    await closedPhone.stores.matches.getState().flushMatch(closedPhone.getMatch().id);

    const phone = await restartPhone(closedPhone);

    expect((await phone.waitForConflict()).draft.log.rallyWinners).toBe('ABB');
  });
});

describe('storage failure on the phone', () => {
  async function scoreWhileStorageFails() {
    const phone = await startMatchOnWatch('A');
    const multiSet = jest
      .spyOn(phone.services.storage, 'multiSet')
      .mockRejectedValue(new Error('disk full'));
    phone.watch.scoreRallies('BB');
    await waitUntil(() => expect(phone.stores.watch.getState().hasStorageFailure).toBe(true));
    return { phone, repairStorage: () => multiSet.mockRestore() };
  }

  test('leaves the rallies on the watch', async () => {
    const { phone, repairStorage } = await scoreWhileStorageFails();

    expect(phone.watch.store.getState().watch.drafts).toMatchObject([
      { log: { rallyWinners: 'ABB' } },
    ]);
    repairStorage();
  });

  test('acknowledges them once storage works again', async () => {
    const { phone, repairStorage } = await scoreWhileStorageFails();

    repairStorage();

    await phone.waitForWatch({ log: { rallyWinners: 'ABB' } });
    expect(phone.stores.watch.getState().hasStorageFailure).toBe(false);
  });
});

describe('conflict', () => {
  test('keeps both scores until the scorer chooses', async () => {
    const phone = await createConflict();

    await phone.waitForConflict();

    expect([phone.getMatch().log.rallyWinners, phone.watch.getMatch()?.log.rallyWinners]).toEqual([
      'AA',
      'ABB',
    ]);
  });

  test('choosing the watch’s score replaces the phone’s', async () => {
    const phone = await createConflict();

    await phone.stores.watch.getState().keepWatchScore(await phone.waitForConflict());

    await phone.waitForWatch({ scorer: 'watch' });
    expect(phone.getMatch().log.rallyWinners).toBe('ABB');
  });

  test('choosing the phone’s score replaces the watch’s', async () => {
    const phone = await createConflict();

    phone.stores.watch.getState().keepPhoneScore(await phone.waitForConflict());

    await phone.waitForWatch({ scorer: 'phone' });
    expect(phone.watch.getMatch()?.log.rallyWinners).toBe('AA');
  });

  test('asks again if the watch scored on before it learned of the choice', async () => {
    const phone = await createConflict();
    const conflict = await phone.waitForConflict();
    phone.watch.setStatus('outOfRange');
    phone.watch.takeOver();
    phone.stores.watch.getState().keepPhoneScore(conflict);

    phone.watch.scoreRallies('B');
    phone.watch.setStatus('connected');

    expect((await phone.waitForConflict()).draft.log.rallyWinners).toBe('ABBB');
  });
});
