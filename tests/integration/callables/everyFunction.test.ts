import { createUniqueName } from '../../support/users';
import { createTestFunctions, runCallable } from './inProcess';

const PUBLIC_CALLABLES = ['redeemSignInCode', 'sendSignInCode'];
const PUBLIC_HTTP_FUNCTIONS = ['handleStoreNotification', 'serveLinks'];
/** These have no required field, so an empty object is a valid request. */
const CALLABLES_WITHOUT_REQUIRED_INPUT = [
  'deleteAccount',
  'exportAccount',
  'getServerTime',
  'listPosts',
];

const functions = Object.entries(createTestFunctions());
const callables = functions.filter(([, { __endpoint }]) => __endpoint.callableTrigger);

function omitCallables(names: string[]) {
  return callables.filter(([name]) => !names.includes(name));
}

test('only the listed HTTP functions are reachable without the callable protocol', () => {
  const httpFunctions = functions.filter(([, { __endpoint }]) => __endpoint.httpsTrigger);

  expect(httpFunctions.map(([name]) => name).sort()).toEqual(PUBLIC_HTTP_FUNCTIONS);
});

test.each(omitCallables(PUBLIC_CALLABLES))(
  '%s refuses a signed-out caller',
  async (_name, callable) => {
    await expect(runCallable(callable, {})).rejects.toMatchObject({
      code: 'unauthenticated',
      details: { reason: 'signed-out' },
    });
  },
);

// The message starts with the definition's name, so this also checks the name that the app calls.
async function expectInvalidInput(name: string, request: Promise<unknown>): Promise<void> {
  await expect(request).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringMatching(new RegExp(`^${name}: .`)),
    details: { reason: 'invalid-input' },
  });
}

describe.each([[null], ['text'], [[]]])('with the request %j', (data) => {
  test.each(callables)('%s reports invalid input', (name, callable) =>
    expectInvalidInput(name, runCallable(callable, data, { userId: createUniqueName() })),
  );
});

test.each(omitCallables(CALLABLES_WITHOUT_REQUIRED_INPUT))(
  '%s reports a request without its fields',
  (name, callable) =>
    expectInvalidInput(name, runCallable(callable, {}, { userId: createUniqueName() })),
);
