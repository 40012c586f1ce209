import { createLaunchUrlStore } from './launchUrl';

const LAUNCH_URL = 'rallyline://join/abc';
const incomingLinks = { getLaunchUrl: async () => LAUNCH_URL };

test('returns the launch URL only on the first call', async () => {
  const store = createLaunchUrlStore(incomingLinks);

  expect([await store.takeUrl(), await store.takeUrl()]).toEqual([LAUNCH_URL, null]);
});

test('returns the launch URL to a second App instance in the same process', async () => {
  await createLaunchUrlStore(incomingLinks).takeUrl();

  expect(await createLaunchUrlStore(incomingLinks).takeUrl()).toBe(LAUNCH_URL);
});
