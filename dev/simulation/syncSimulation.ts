import assert from 'node:assert/strict';
import fc from 'fast-check';
import { SAMPLE_SETUP } from '../../models/matches/testing';
import { createLocalRecord } from '../../models/sync';
import { CO_SCORER, OWNER } from '../../models/sync/testing';
import { SimulatedPhone, type Journal } from './simulatedPhone';
import { SimulatedServer, type Message, type Request } from './simulatedServer';

const STEP_WEIGHTS = {
  scoreA: 90,
  scoreB: 90,
  undo: 25,
  persist: 100,
  upload: 100,
  takeOver: 70,
  deliverRequest: 100,
  duplicateRequest: 25,
  dropRequest: 15,
  takeSnapshot: 50,
  deliverMessage: 100,
  dropMessage: 25,
  exchange: 90,
  keepLocalScore: 70,
  takeServerScore: 20,
  restart: 20,
  toggleRole: 3,
  deleteMatch: 1,
};
type StepType = keyof typeof STEP_WEIGHTS;

interface Step {
  type: StepType;
  isOwner: boolean;
  /** Selects the request or message, so that the network reorders them. */
  index: number;
}

const SETTLE_ROUND_COUNT = 4;

const scheduleArbitrary = fc.array(
  fc.record({
    type: fc.oneof(
      ...Object.entries(STEP_WEIGHTS).map(([type, weight]) => ({
        weight,
        arbitrary: fc.constant(type as StepType),
      })),
    ),
    isOwner: fc.boolean(),
    index: fc.nat(7),
  }),
  { maxLength: 400, size: 'max' },
);

function createLink(phone: SimulatedPhone) {
  return { phone, requests: [] as Request[], messages: [] as Message[] };
}
type Link = ReturnType<typeof createLink>;

function takeItem<Item>(items: Item[], index: number): Item[] {
  return items.splice(index % Math.max(1, items.length), 1);
}

function runStep(
  server: SimulatedServer,
  { phone, requests, messages }: Link,
  type: StepType,
  index = 0,
): void {
  const send = (request: Request | null) => request && requests.push(request);
  const handle = (request: Request) =>
    messages.push(server.handleRequest(phone.scorer.userId, request));
  const steps: Record<StepType, () => unknown> = {
    scoreA: () => phone.enterCommand({ type: 'addRally', winner: 'A' }),
    scoreB: () => phone.enterCommand({ type: 'addRally', winner: 'B' }),
    undo: () => phone.enterCommand({ type: 'undoLastAction' }),
    persist: () => phone.persist(),
    upload: () => send(phone.createUploadRequest()),
    takeOver: () => send(phone.createTakeOverRequest()),
    deliverRequest: () => takeItem(requests, index).forEach(handle),
    duplicateRequest: () => send(requests[index % requests.length] ?? null),
    dropRequest: () => takeItem(requests, index),
    takeSnapshot: () =>
      messages.push(...[server.getSnapshot()].filter((message) => message !== null)),
    deliverMessage: () => takeItem(messages, index).forEach((message) => phone.receive(message)),
    dropMessage: () => takeItem(messages, index),
    // A moment of good network: the newest request and the newest snapshot get through.
    exchange() {
      phone.persist();
      send(phone.createUploadRequest());
      requests
        .splice(-1)
        .forEach((request) => phone.receive(server.handleRequest(phone.scorer.userId, request)));
      const snapshot = server.getSnapshot();
      if (snapshot) phone.receive(snapshot);
    },
    keepLocalScore: () => phone.chooseScore(true),
    takeServerScore: () => phone.chooseScore(false),
    restart() {
      // Requests already on the network outlive the process; their responses do not.
      messages.length = 0;
      phone.restart();
    },
    toggleRole: () => server.toggleCoScorerRole(),
    deleteMatch: () => phone.deleteMatch(),
  };
  steps[type]();
}

/** Ends the faults: everything in flight arrives, and open choices go to the server's score. */
function settle(server: SimulatedServer, links: Link[]): void {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    for (const link of links) {
      for (const type of ['takeServerScore', 'persist', 'upload'] as const)
        runStep(server, link, type);
      while (link.requests.length > 0) runStep(server, link, 'deliverRequest');
      runStep(server, link, 'takeSnapshot');
      while (link.messages.length > 0) runStep(server, link, 'deliverMessage');
    }
  }
}

function assertConvergence({ match, rallyWinners }: SimulatedServer, links: Link[]): void {
  const views = links.map(({ phone }) => phone.getView());
  if (!match) return assert.deepEqual(views, [null, null], 'a deleted match is still on a phone');
  for (const view of views) {
    assert.deepEqual(view?.log, match.log, 'a phone differs from the server');
    assert.equal(view?.sync.status, 'synced');
  }
  assert.equal(
    views.filter((view) => view?.isController).length,
    1,
    'exactly one phone is in control',
  );
  assert.equal(
    [...rallyWinners.values()].join(''),
    match.log.rallyWinners,
    'the rally documents differ from the log',
  );
}

function assertNothingLostOrDoubled(
  { history, hasTombstone }: SimulatedServer,
  journal: Journal,
): void {
  const appliedIds = history.flatMap(({ commands }) => commands.map(({ id }) => id));
  assert.equal(new Set(appliedIds).size, appliedIds.length, 'a command was applied twice');
  for (const {
    commands: [command],
    baseWinners,
  } of history) {
    if (command)
      assert.equal(
        journal.shownWinners.get(command.id),
        baseWinners,
        'a command was applied to a score that its scorer had not seen',
      );
  }
  assert.deepEqual(
    appliedIds.filter((id) => !journal.persistedIds.has(id)),
    [],
    'a command was sent before it was persisted',
  );
  if (hasTombstone) return;
  const lostIds = [...journal.persistedIds].filter(
    (id) => !appliedIds.includes(id) && !journal.waivedIds.has(id),
  );
  assert.deepEqual(lostIds, [], "a persisted command was lost without its scorer's choice");
}

/** Runs `scheduleCount` random schedules of two scorers, and throws the smallest one that fails. */
export function simulateSync(scheduleCount: number, seed: number) {
  const totals = {
    appliedCommandCount: 0,
    replacedLogCount: 0,
    waivedCommandCount: 0,
    deletedMatchCount: 0,
  };

  function runSchedule(schedule: Step[]): void {
    const journal: Journal = {
      shownWinners: new Map(),
      persistedIds: new Set(),
      waivedIds: new Set(),
    };
    const server = new SimulatedServer();
    const ownerLink = createLink(
      new SimulatedPhone(OWNER, createLocalRecord('match', OWNER, SAMPLE_SETUP), journal),
    );
    const coScorerLink = createLink(new SimulatedPhone(CO_SCORER, null, journal));

    for (const { type, isOwner, index } of schedule)
      runStep(server, isOwner ? ownerLink : coScorerLink, type, index);
    settle(server, [ownerLink, coScorerLink]);

    assertConvergence(server, [ownerLink, coScorerLink]);
    assertNothingLostOrDoubled(server, journal);
    const commands = server.history.flatMap((entry) => entry.commands);
    totals.appliedCommandCount += commands.length;
    totals.replacedLogCount += commands.filter(({ type }) => type === 'replaceLog').length;
    totals.waivedCommandCount += journal.waivedIds.size;
    totals.deletedMatchCount += Number(server.hasTombstone);
  }

  fc.assert(fc.property(scheduleArbitrary, runSchedule), {
    numRuns: scheduleCount,
    seed,
    unbiased: true,
  });
  return totals;
}
