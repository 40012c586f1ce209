import type { MatchDocument, Scorer } from '../matches';
import type { MatchCommand } from '../scoring';
import { createCommand, createLogAtScore } from '../scoring/testing';
import { decideSync, decideTakeOver } from './server';
import {
  applyDecision,
  buildSharedMatch,
  CO_SCORER,
  createRallyCommands,
  OWNER,
  VIEWER,
} from './testing';

function sync(
  match: MatchDocument,
  { userId, deviceId }: Scorer,
  baseVersion: number,
  commands: MatchCommand[],
) {
  return decideSync(match, userId, { matchId: match.id, deviceId, baseVersion, commands });
}

function takeOver(match: MatchDocument, { userId, deviceId }: Scorer, baseVersion: number) {
  return decideTakeOver(match, userId, { matchId: match.id, deviceId, baseVersion });
}

const createReplaceLog = () => createCommand({ type: 'replaceLog', log: createLogAtScore(3, 0) });
const refusal = (reason: string) => expect.objectContaining({ reason });

describe('decideSync', () => {
  test('raises the version by one for each command', () => {
    const { score } = sync(buildSharedMatch(), OWNER, 0, createRallyCommands('AAB'));

    expect(score).toMatchObject({
      version: 3,
      log: { rallyWinners: 'AAB' },
      sets: [{ pointsA: 2, pointsB: 1 }],
    });
  });

  test('applies nothing for a repeated request', () => {
    const commands = createRallyCommands('AB');
    const match = applyDecision(buildSharedMatch(), sync(buildSharedMatch(), OWNER, 0, commands));

    expect(sync(match, OWNER, 0, commands)).toMatchObject({
      outcome: 'applied',
      appliedCommands: [],
      score: { version: 2 },
    });
  });

  test('applies only the new commands of a request that overlaps an earlier one', () => {
    const commands = createRallyCommands('ABB');
    const match = applyDecision(
      buildSharedMatch(),
      sync(buildSharedMatch(), OWNER, 0, commands.slice(0, 2)),
    );

    expect(sync(match, OWNER, 0, commands).score.log.rallyWinners).toBe('ABB');
  });

  test('applies nothing for a request that a later one overtook', () => {
    const commands = createRallyCommands('ABB');
    const match = applyDecision(buildSharedMatch(), sync(buildSharedMatch(), OWNER, 0, commands));

    expect(sync(match, OWNER, 0, commands.slice(0, 1)).appliedCommands).toEqual([]);
  });

  test.each([4, 6])('answers baseVersion %i at version 5 with a conflict', (baseVersion) => {
    const decision = sync(
      buildSharedMatch({ version: 5 }),
      OWNER,
      baseVersion,
      createRallyCommands('A'),
    );

    expect(decision).toMatchObject({ outcome: 'conflict', score: { version: 5 } });
  });

  test.each([
    ["the owner's second phone", { ...OWNER, deviceId: 'second-phone' }],
    [
      "a co-scorer who sends the controller's device id",
      { ...CO_SCORER, deviceId: OWNER.deviceId },
    ],
  ])('answers %s with a conflict', (_description, scorer) => {
    expect(sync(buildSharedMatch(), scorer, 0, createRallyCommands('A')).outcome).toBe('conflict');
  });

  test('gives control to a co-scorer whose outbox starts with replaceLog', () => {
    const { score } = sync(buildSharedMatch(), CO_SCORER, 0, [createReplaceLog()]);

    expect(score).toMatchObject({
      controllerDeviceId: CO_SCORER.deviceId,
      log: { rallyWinners: 'AAA' },
    });
  });

  test('answers replaceLog for an older version with a conflict', () => {
    expect(sync(buildSharedMatch({ version: 2 }), CO_SCORER, 1, [createReplaceLog()]).outcome).toBe(
      'conflict',
    );
  });

  test("refuses a viewer's replaceLog", () => {
    expect(() => sync(buildSharedMatch(), VIEWER, 0, [createReplaceLog()])).toThrow(
      refusal('not-scorer'),
    );
  });

  test('refuses the owner of a league copy', () => {
    expect(() =>
      sync(buildSharedMatch({ origin: 'league' }), OWNER, 0, [createReplaceLog()]),
    ).toThrow(refusal('not-scorer'));
  });

  test('refuses a request in which any command breaks the rules', () => {
    const commands = [
      ...createRallyCommands('A'),
      createCommand({ type: 'correctRally', seq: 9, winner: 'B' }),
    ];

    expect(() => sync(buildSharedMatch(), OWNER, 0, commands)).toThrow(refusal('invalid-command'));
  });
});

describe('decideTakeOver', () => {
  test('moves control and raises the version', () => {
    expect(takeOver(buildSharedMatch(), CO_SCORER, 0).score).toMatchObject({
      version: 1,
      controllerUserId: CO_SCORER.userId,
    });
  });

  test('answers a phone that is behind with a conflict', () => {
    expect(takeOver(buildSharedMatch({ version: 3 }), CO_SCORER, 2).outcome).toBe('conflict');
  });

  test('succeeds without a change when it is repeated', () => {
    const match = applyDecision(buildSharedMatch(), takeOver(buildSharedMatch(), CO_SCORER, 0));

    expect(takeOver(match, CO_SCORER, 0)).toMatchObject({
      outcome: 'applied',
      score: { version: 1 },
    });
  });

  test('refuses a viewer', () => {
    expect(() => takeOver(buildSharedMatch(), VIEWER, 0)).toThrow(refusal('not-scorer'));
  });
});
