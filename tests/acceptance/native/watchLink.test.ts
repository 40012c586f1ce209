import { watchLink } from '../../../app/services/native/watchLink.ios';
import { waitUntil } from '../../support/waitUntil';

const mockSession = { isPaired: true, isInstalled: true, isReachable: true };
const mockListeners = new Set<{ event: string; listener(payload: unknown): void }>();

jest.mock('react-native-watch-connectivity', () => ({
  getIsPaired: async () => mockSession.isPaired,
  getIsWatchAppInstalled: async () => mockSession.isInstalled,
  getReachability: async () => mockSession.isReachable,
  watchEvents: {
    addListener(event: string, listener: (payload: unknown) => void) {
      const subscription = { event, listener };
      mockListeners.add(subscription);
      return () => mockListeners.delete(subscription);
    },
  },
}));

function emitEvent(name: string, payload: unknown): void {
  mockListeners.forEach(({ event, listener }) => event === name && listener(payload));
}

beforeEach(() => {
  mockListeners.clear();
  Object.assign(mockSession, { isPaired: true, isInstalled: true, isReachable: true });
});

test.each([
  ['connected', {}],
  ['outOfRange', { isReachable: false }],
  ['notInstalled', { isReachable: false, isInstalled: false }],
  ['notPaired', { isReachable: false, isInstalled: false, isPaired: false }],
])('reports the status %s', async (expectedStatus, session) => {
  Object.assign(mockSession, session);

  const status = await new Promise((resolve) => watchLink.subscribeToStatus(resolve));

  expect(status).toBe(expectedStatus);
});

test('corrects a status that was read before the session was activated', async () => {
  const listener = jest.fn();
  mockSession.isPaired = false;
  watchLink.subscribeToStatus(listener);
  mockSession.isPaired = true;

  emitEvent('message', { json: '{}' });

  await waitUntil(() => expect(listener.mock.calls).toEqual([['notPaired'], ['connected']]));
});

test('delivers both immediate and queued reports', () => {
  const listener = jest.fn();
  watchLink.subscribeToReports(listener);

  emitEvent('message', { json: 'first' });
  emitEvent('user-info', [{ json: 'second' }, { json: 'third' }]);

  expect(listener.mock.calls).toEqual([['first'], ['second'], ['third']]);
});
