import { AppState } from 'react-native';
import { createLiveActivityStatus } from '../../../app/services/native/liveActivity';
import { createMemoryStorage } from '../../../dev/services/memoryStorage';
import { SAMPLE_LIVE_SCORE } from './liveScoreSample';

interface FakeActivity {
  link: string;
  title: string;
  staleDate: Date;
}

/** The activities that the system shows. They outlive the app's process. */
const mockActivities = new Set<FakeActivity>();

jest.mock('expo-widgets', () => ({
  createLiveActivity: () => ({
    start: ({ score }, link, staleDate) =>
      mockActivities.add({ link, title: score.title, staleDate }),
    getInstances: () =>
      [...mockActivities].map((activity) => ({
        update: async ({ score }, staleDate) =>
          Object.assign(activity, { title: score.title, staleDate }),
        end: async () => mockActivities.delete(activity),
      })),
  }),
}));

function createServices() {
  return { storage: createMemoryStorage() };
}

beforeEach(() => {
  mockActivities.clear();
  AppState.currentState = 'active';
});

test('starts an activity with the match’s link and stale date', async () => {
  await createLiveActivityStatus(createServices()).show(SAMPLE_LIVE_SCORE);

  expect([...mockActivities]).toEqual([
    { link: SAMPLE_LIVE_SCORE.link, title: 'Set 2', staleDate: new Date(5000) },
  ]);
});

test('updates the running activity after a relaunch in the background', async () => {
  const services = createServices();
  await createLiveActivityStatus(services).show(SAMPLE_LIVE_SCORE);
  AppState.currentState = 'background';

  await createLiveActivityStatus(services).show({ ...SAMPLE_LIVE_SCORE, title: 'Set 3' });

  expect([...mockActivities]).toMatchObject([{ title: 'Set 3' }]);
});

test('replaces the activity of another match', async () => {
  const liveStatus = createLiveActivityStatus(createServices());
  await liveStatus.show(SAMPLE_LIVE_SCORE);

  await liveStatus.show({ ...SAMPLE_LIVE_SCORE, link: 'rallyline://match/second' });

  expect([...mockActivities]).toMatchObject([{ link: 'rallyline://match/second' }]);
});

test('starts no activity in the background', async () => {
  AppState.currentState = 'background';

  await createLiveActivityStatus(createServices()).show(SAMPLE_LIVE_SCORE);

  expect(mockActivities.size).toBe(0);
});

test('ends an activity that an earlier process started', async () => {
  await createLiveActivityStatus(createServices()).show(SAMPLE_LIVE_SCORE);

  await createLiveActivityStatus(createServices()).hide();

  expect(mockActivities.size).toBe(0);
});
