import fc from 'fast-check';
import {
  applyCommand,
  createMatchLog,
  deriveRallies,
  MatchRuleError,
  type MatchCommand,
  type MatchCommandInput,
} from '../scoring';
import { addRallies, createCommand } from '../scoring/testing';
import { getRallyChanges } from './rallies';

const EMPTY_LOG = createMatchLog({ format: 'bo3', firstServer: 'A' });

function getChanges(storedWinners: string, ...inputs: MatchCommandInput[]) {
  const commands = inputs.map((input, index) =>
    createCommand(input, { id: `command-${index}`, deviceId: 'watch', createdAt: 7 }),
  );
  return getRallyChanges('match', addRallies(EMPTY_LOG, storedWinners), commands);
}

test('writes one whole document for a new rally', () => {
  expect(getChanges('AAB', { type: 'addRally', winner: 'A' })).toEqual({
    writes: [
      {
        id: 'command-0',
        matchId: 'match',
        seq: 4,
        setIndex: 1,
        winner: 'A',
        servingTeam: 'B',
        serverSlot: 2,
        createdAt: 7,
        deviceId: 'watch',
      },
    ],
    deletedSeqs: [],
  });
});

test('deletes an undone rally', () => {
  expect(getChanges('AAB', { type: 'undoLastAction' })).toEqual({ writes: [], deletedSeqs: [3] });
});

test('records the new command for a rally that is undone and entered again', () => {
  const { writes } = getChanges(
    'AAB',
    { type: 'undoLastAction' },
    { type: 'addRally', winner: 'B' },
  );

  expect(writes).toMatchObject([{ seq: 3, id: 'command-1' }]);
});

test('keeps the time and device of a corrected rally', () => {
  const { writes } = getChanges('AA', { type: 'correctRally', seq: 2, winner: 'B' });

  expect(writes).toEqual([{ seq: 2, setIndex: 1, winner: 'B', servingTeam: 'A', serverSlot: 1 }]);
});

test('records replaceLog for the rallies from the first difference on', () => {
  const { writes } = getChanges('AAB', { type: 'replaceLog', log: addRallies(EMPTY_LOG, 'AAAB') });

  expect(writes).toMatchObject([
    { seq: 3, id: 'command-0' },
    { seq: 4, id: 'command-0' },
  ]);
});

test('changes no rally for a timeout', () => {
  expect(getChanges('AAB', { type: 'callTimeout', team: 'A' })).toEqual({
    writes: [],
    deletedSeqs: [],
  });
});

test('keeps the documents equal to the log over any batches of commands', () => {
  const team = fc.constantFrom('A' as const, 'B' as const);
  const input = fc.oneof(
    { weight: 6, arbitrary: fc.record({ type: fc.constant('addRally' as const), winner: team }) },
    fc.constant({ type: 'undoLastAction' as const }),
    fc.record({
      type: fc.constant('correctRally' as const),
      seq: fc.integer({ min: 1, max: 10 }),
      winner: team,
    }),
    fc.record({ type: fc.constant('setFirstServer' as const), setIndex: fc.constant(1), team }),
    fc
      .stringMatching(/^[AB]{0,12}$/)
      .map((winners) => ({ type: 'replaceLog' as const, log: addRallies(EMPTY_LOG, winners) })),
  );

  const property = fc.property(fc.array(fc.array(input)), (batches) => {
    const documents = new Map<number, object>();
    let log = EMPTY_LOG;
    for (const batch of batches) {
      const baseLog = log;
      const commands: MatchCommand[] = [];
      for (const command of batch.map((item) => createCommand(item))) {
        try {
          log = applyCommand(log, command);
          commands.push(command);
        } catch (error) {
          if (!(error instanceof MatchRuleError)) throw error;
        }
      }
      const { writes, deletedSeqs } = getRallyChanges('match', baseLog, commands);
      writes.forEach((rally) =>
        documents.set(rally.seq, { ...documents.get(rally.seq), ...rally }),
      );
      deletedSeqs.forEach((seq) => documents.delete(seq));
    }

    const expectedDocuments = deriveRallies(log).map(
      ({ seq, winner, servingTeam, serverSlot }) => ({
        seq,
        winner,
        servingTeam,
        serverSlot,
        id: expect.any(String),
      }),
    );
    expect([...documents.values()]).toMatchObject(expectedDocuments);
  });

  fc.assert(property, { seed: 1 });
});
