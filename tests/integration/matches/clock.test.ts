import { getMatchReference, readMatch } from '../../../functions/src/matches/matchDocuments';
import { deriveMatchState, getRemainingMs } from '../../../models/scoring';
import {
  closePhones,
  openOwnerPhone,
  openParticipantPhone,
  readRallies,
  type Phone,
} from '../../support/matchPhone';
import { waitUntil } from '../../support/waitUntil';

const MINUTE_MS = 60_000;

let owner: Phone;
let matchId: string;

beforeEach(async () => {
  ({ owner, matchId } = await openOwnerPhone());
});
afterEach(() => {
  closePhones();
  jest.useRealTimers();
});

/** Moves this process's `Date` away from the emulators' and leaves its timers real. */
function shiftClock(offsetMs: number): void {
  jest.useFakeTimers({
    now: Date.now() + offsetMs,
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

describe.each([5, -5])('with a clock %i minutes off', (minutes) => {
  test("a viewer's break timer counts down from the scorer's start", async () => {
    owner.scoreRallies(matchId, 'A'.repeat(25));
    await owner.waitForSync(matchId);

    shiftClock(minutes * MINUTE_MS);
    const viewer = await openParticipantPhone(matchId, 'viewer');

    // Uncorrected, the timer would show 0:00 or stand at 3:00.
    const { timer } = deriveMatchState(viewer.getMatch(matchId)!.log);
    await waitUntil(() => {
      const remainingMs = getRemainingMs(timer!, viewer.getState().getServerTime());
      expect(remainingMs).toBeGreaterThan(MINUTE_MS);
      expect(remainingMs).toBeLessThan(3 * MINUTE_MS);
    });
  });

  test("a scorer's rallies carry the server's time", async () => {
    shiftClock(minutes * MINUTE_MS);
    await owner.getState().refresh();

    owner.scoreRallies(matchId, 'A');

    await owner.waitForSync(matchId);
    const [rally] = await readRallies(matchId);
    expect(Math.abs(rally!.createdAt - jest.getRealSystemTime())).toBeLessThan(2 * MINUTE_MS);
  });

  test('an edit is accepted', async () => {
    shiftClock(minutes * MINUTE_MS);

    owner.getState().updateDetails(matchId, { opponent: 'Old Town' });

    await owner.waitForSync(matchId);
    expect(await readMatch(matchId)).toMatchObject({ opponent: 'Old Town' });
  });
});

test('an edit made with a clock an hour ahead does not hide later changes', async () => {
  shiftClock(60 * MINUTE_MS);
  owner.getState().updateDetails(matchId, { opponent: 'Old Town' });
  await owner.waitForSync(matchId);
  await owner.restart();

  await getMatchReference(matchId).update({ venueText: 'Main Hall' });

  expect((await owner.waitForMatch(matchId, ({ venueText }) => !!venueText)).venueText).toBe(
    'Main Hall',
  );
});
