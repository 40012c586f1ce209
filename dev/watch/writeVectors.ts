// Writes the test vectors that `swift test` replays. Usage: tsx dev/watch/writeVectors.ts <directory>
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {
  toMatchLog,
  toWatchLog,
  WATCH_PROTOCOL_VERSION,
  type PhoneSnapshot,
  type WatchLog,
} from '../../models/native';
import { createMatchLog, deriveMatchState, TEAMS, type MatchSetup } from '../../models/scoring';
import { applyWatchAction, type WatchAction } from './watchActions';
import {
  applyWatchEvent,
  canStartWatchMatch,
  createReport,
  createWatchState,
  getCurrentMatch,
  type WatchEvent,
  type WatchState,
} from './watchState';

const SEED = 20_270_111;
const START_TIME = 1_800_000_000_000;
const STEP_DURATION_MS = 15_000;

const teamArbitrary = fc.constantFrom(...TEAMS);
const setupArbitrary = fc.record<MatchSetup>({
  format: fc.constantFrom('bo3', 'bo5'),
  firstServer: teamArbitrary,
});
const actionArbitrary = fc.oneof<fc.WeightedArbitrary<WatchAction>[]>(
  { weight: 60, arbitrary: fc.record({ type: fc.constant('addRally'), team: teamArbitrary }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('setToss'), team: teamArbitrary }) },
  {
    weight: 15,
    arbitrary: fc.record({ type: fc.constantFrom('undoLastAction', 'skipBreak', 'resumeMatch') }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('pauseMatch', 'abandonMatch') }) },
);

function sampleCases<Value>(arbitrary: fc.Arbitrary<Value>, caseCount: number): Value[] {
  return fc.sample(arbitrary, { seed: SEED, numRuns: caseCount, unbiased: true });
}

function createScoreboard(log: WatchLog) {
  const state = deriveMatchState(toMatchLog(log));
  const {
    status,
    sets,
    setsWon,
    winner,
    servingTeam,
    leftTeam,
    isAwaitingToss,
    isSetBreak,
    pointToWin,
  } = state;
  const breakEndsAt = state.timer?.endsAt;
  return {
    status,
    sets,
    setsWonA: setsWon.A,
    setsWonB: setsWon.B,
    winner,
    servingTeam,
    leftTeam,
    isAwaitingToss,
    isSetBreak,
    pointToWin,
    breakEndsAt,
  };
}

function createScoringVectors() {
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 400, maxLength: 400 });
  return sampleCases(fc.tuple(setupArbitrary, actionsArbitrary), 60).map(([setup, actions]) => {
    const initialLog = toWatchLog(createMatchLog(setup));
    let log = initialLog;
    const steps = actions.map((action, index) => {
      const now = START_TIME + index * STEP_DURATION_MS;
      const expectedLog = applyWatchAction(log, action, now);
      log = expectedLog ?? log;
      return { action, now, expectedLog, expectedScoreboard: createScoreboard(log) };
    });
    return { initialLog, steps };
  });
}

/** How an arbitrary phone answers. Its snapshot is built from the watch's state at that step. */
const replyArbitrary = fc.record({
  type: fc.constant('reply'),
  sequenceStep: fc.integer({ min: -1, max: 3 }),
  acknowledgement: fc.constantFrom('none', 'claim', 'all'),
  scorer: fc.constantFrom('watch', 'watch', 'phone', 'phone', 'otherPhone', null),
  remainingCount: fc.constantFrom(null, 0, 1, 2),
  isOtherMatch: fc.constantFrom(false, false, false, true),
});
type Reply = typeof replyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createSnapshot(state: WatchState, reply: Reply): PhoneSnapshot {
  const { scorer, remainingCount, acknowledgement } = reply;
  const names = { teamAName: 'Harbour VC', teamBName: 'Fenerbahçe' };
  const phoneMatch = {
    ...names,
    id: 'phone-match',
    log: toWatchLog(createMatchLog({ format: 'bo3', firstServer: 'B' })),
  };
  const match = (reply.isOtherMatch ? null : getCurrentMatch(state)) ?? phoneMatch;
  const revisions = (acknowledgement === 'none' ? [] : state.drafts).map((draft) => [
    draft.matchId,
    acknowledgement === 'all' ? draft.revision : draft.claimRevision,
  ]);
  return {
    protocolVersion: WATCH_PROTOCOL_VERSION,
    sequence: (state.snapshot?.sequence ?? START_TIME) + reply.sequenceStep,
    clockOffsetMs: 0,
    language: 'en',
    isHealthEnabled: true,
    newMatch: scorer && { ...names, remainingCount },
    match: scorer && { ...match, scorer },
    acknowledgedRevisions: {
      ...state.snapshot?.acknowledgedRevisions,
      ...Object.fromEntries(revisions),
    },
    conflictMatchIds: [],
  };
}

function createProtocolVectors() {
  const inputArbitrary = fc.oneof<fc.WeightedArbitrary<WatchEvent | Reply>[]>(
    { weight: 10, arbitrary: fc.record({ type: fc.constant('score'), action: actionArbitrary }) },
    { weight: 5, arbitrary: replyArbitrary },
    { weight: 3, arbitrary: fc.constant({ type: 'takeOver' }) },
    {
      weight: 2,
      arbitrary: fc.record({
        type: fc.constant('startMatch'),
        matchId: fc.uuid(),
        setup: setupArbitrary,
      }),
    },
    {
      weight: 1,
      arbitrary: fc.record({ type: fc.constant('setHealthDenied'), isHealthDenied: fc.boolean() }),
    },
  );
  return sampleCases(fc.array(inputArbitrary, { minLength: 60, maxLength: 60 }), 100).map(
    (inputs) => {
      let state = createWatchState('watch');
      return inputs.map((input, index) => {
        // Two steps share each timestamp, so that revisions also rise within one millisecond.
        const now = START_TIME + Math.floor(index / 2) * STEP_DURATION_MS;
        const event: WatchEvent =
          input.type === 'reply'
            ? { type: 'receiveSnapshot', snapshot: createSnapshot(state, input) }
            : input;
        state = applyWatchEvent(state, event, now);
        return {
          event,
          now,
          expectedReportJson: JSON.stringify(
            createReport(state),
            (_key, value: unknown) => value ?? undefined,
          ),
          expectedMatch: getCurrentMatch(state),
          expectedCanStartMatch: canStartWatchMatch(state),
        };
      });
    },
  );
}

const outputDirectory = process.argv[2];
if (!outputDirectory) throw new Error('writeVectors: the output directory argument is missing');
mkdirSync(outputDirectory, { recursive: true });
writeFileSync(path.join(outputDirectory, 'scoring.json'), JSON.stringify(createScoringVectors()));
writeFileSync(path.join(outputDirectory, 'protocol.json'), JSON.stringify(createProtocolVectors()));
