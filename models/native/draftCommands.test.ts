import fc from 'fast-check';
import { applyCommand, type MatchLog } from '../scoring';
import { addRallies, applyInputs, createLogWithSets } from '../scoring/testing';
import { createDraftCommands } from './draftCommands';
import { createLogWithRallies } from './testing';
import { toWatchLog } from './watchLog';

const NOW = 9000;

function createCommands(phoneLog: MatchLog, watchLog: MatchLog, rallyTimes: number[] = []) {
  return createDraftCommands(
    phoneLog,
    { log: toWatchLog(watchLog), rallyTimes },
    { deviceId: 'watch', now: NOW, createId: () => 'command' },
  );
}

function mergeLogs(phoneLog: MatchLog, watchLog: MatchLog): MatchLog {
  return createCommands(phoneLog, watchLog).reduce(applyCommand, phoneLog);
}

test('stamps each rally with the watch’s id and the time of its tap', () => {
  const commands = createCommands(
    createLogWithRallies('AB'),
    createLogWithRallies('ABBA'),
    [100, 200, 300],
  );

  expect(commands).toMatchObject([
    { type: 'addRally', winner: 'B', deviceId: 'watch', createdAt: 200 },
    { type: 'addRally', winner: 'A', deviceId: 'watch', createdAt: 300 },
  ]);
});

test('returns no command for equal logs', () => {
  expect(createCommands(createLogWithRallies('AB'), createLogWithRallies('AB'))).toEqual([]);
});

test('keeps the timeouts of the common rallies', () => {
  const phoneLog = addRallies(
    applyInputs(createLogWithRallies('A'), { type: 'callTimeout', team: 'B' }),
    'A',
  );

  expect(mergeLogs(phoneLog, createLogWithRallies('AB')).interruptions).toEqual(
    phoneLog.interruptions,
  );
});

test('undoes a rally that a timeout followed', () => {
  const phoneLog = applyInputs(createLogWithRallies('AA'), { type: 'callTimeout', team: 'B' });

  expect(mergeLogs(phoneLog, createLogWithRallies('A'))).toEqual(createLogWithRallies('A'));
});

test('skips the break that the watch skipped', () => {
  const phoneLog = createLogWithSets([[25, 0]]);

  expect(mergeLogs(phoneLog, applyInputs(phoneLog, { type: 'skipBreak' })).timer).toBeNull();
});

test('reaches the watch’s score and status from any phone log', () => {
  const logArbitrary = fc
    .record({
      sets: fc.subarray<[number, number]>(
        [
          [25, 20],
          [23, 25],
          [27, 25],
        ],
        { maxLength: 2 },
      ),
      winners: fc.stringMatching(/^[AB]{0,10}$/),
      suspension: fc.constantFrom(null, 'pauseMatch', 'abandonMatch'),
    })
    .map(({ sets, winners, suspension }) => {
      const log = createLogWithSets(sets);
      const isFinished = sets.filter(([pointsA, pointsB]) => pointsA > pointsB).length === 2;
      if (isFinished) return log;
      const liveLog = addRallies(
        applyInputs(log, { type: 'setFirstServer', setIndex: 3, team: 'B' }),
        winners,
      );
      return suspension ? applyInputs(liveLog, { type: suspension }) : liveLog;
    });

  fc.assert(
    fc.property(logArbitrary, logArbitrary, (phoneLog, watchLog) => {
      expect(mergeLogs(phoneLog, watchLog)).toMatchObject({
        rallyWinners: watchLog.rallyWinners,
        suspension: watchLog.suspension,
      });
    }),
    { seed: 7, numRuns: 100 },
  );
});
