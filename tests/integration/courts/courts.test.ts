import { randomUUID } from 'node:crypto';
import { createTestUser, type TestUser } from '../../support/users';
import { deleteWrittenCourts, moveNorth, writeCourt } from './testCourts';
import { addCourt, deleteCourt, fetchNearbyCourts } from '../../../app/api/courts/courts';
import { fetchSavedCourts, writeSavedCourt } from '../../../app/api/courts/savedCourts';
import { deleteCourtsData, exportCourtsData } from '../../../functions/src/courts/userData';
import type { Coordinates, Court } from '../../../models/courts/court';

const CENTER = { lat: -40, lon: -120 };

let user: TestUser;

beforeAll(async () => {
  user = await createTestUser();
});
afterEach(deleteWrittenCourts);

async function fetchNearbyNames(center: Coordinates): Promise<string[]> {
  return (await fetchNearbyCourts(user.backend, center)).map(({ name }) => name);
}

describe('fetchNearbyCourts', () => {
  test('orders courts by distance', async () => {
    await Promise.all(
      [30, -0.5, 5].map((distanceKm) =>
        writeCourt({ ...moveNorth(CENTER, distanceKm), name: `${distanceKm} km` }),
      ),
    );

    expect(await fetchNearbyNames(CENTER)).toEqual(['-0.5 km', '5 km', '30 km']);
  });

  test('excludes a court just beyond 50 km', async () => {
    await writeCourt({ ...moveNorth(CENTER, 49.9), name: 'inside' });
    await writeCourt({ ...moveNorth(CENTER, 50.1), name: 'outside' });

    expect(await fetchNearbyNames(CENTER)).toEqual(['inside']);
  });

  test('finds courts in all four top-level geohash cells around 0°, 0°', async () => {
    const corners = [-0.005, 0.005].flatMap((lat) => [-0.005, 0.005].map((lon) => ({ lat, lon })));
    await Promise.all(corners.map((corner) => writeCourt(corner)));

    expect(await fetchNearbyNames({ lat: 0.001, lon: 0.001 })).toHaveLength(4);
  });

  test('finds a court across the antimeridian', async () => {
    await writeCourt({ lat: -16.8, lon: -179.99, name: 'east' });

    expect(await fetchNearbyNames({ lat: -16.8, lon: 179.99 })).toEqual(['east']);
  });

  test('returns the nearest 50 in a dense area', async () => {
    const names = Array.from({ length: 60 }, (_, index) => `Court ${index}`);
    await Promise.all(
      names.map((name, index) => writeCourt({ ...moveNorth(CENTER, index * 0.02), name })),
    );

    expect(await fetchNearbyNames(CENTER)).toEqual(names.slice(0, 50));
  });

  test('skips a court that fails the schema', async () => {
    await writeCourt({ ...CENTER, name: '' });
    await writeCourt({ ...CENTER, name: 'valid' });

    expect(await fetchNearbyNames(CENTER)).toEqual(['valid']);
  });
});

test('adds one court when the same request is sent twice', async () => {
  const court: Court = { id: randomUUID(), name: ' Pier 9 ', surface: 'beach', ...CENTER };

  await addCourt(user.backend, court, user.userId);
  await addCourt(user.backend, court, user.userId);

  const names = await fetchNearbyNames(CENTER);
  await deleteCourt(user.backend, court.id);
  expect(names).toEqual(['Pier 9']);
});

describe('user data', () => {
  async function createUserWithCourt() {
    const creator = await createTestUser();
    const court = await writeCourt(CENTER, creator.userId);
    await writeSavedCourt(creator.backend, creator.userId, court.id, court);
    return { creator, court };
  }

  test('exports added and saved courts', async () => {
    const { creator, court } = await createUserWithCourt();

    expect(await exportCourtsData(creator.userId)).toMatchObject({
      addedCourts: [court],
      savedCourts: [{ id: court.id, name: court.name }],
    });
  });

  test('deletes added and saved courts', async () => {
    const { creator } = await createUserWithCourt();

    await deleteCourtsData(creator.userId);

    expect(await exportCourtsData(creator.userId)).toEqual({ addedCourts: [], savedCourts: [] });
  });

  test('keeps the creator’s id out of another user’s saved copy', async () => {
    const { creator, court } = await createUserWithCourt();

    await writeSavedCourt(user.backend, user.userId, court.id, court);

    expect(JSON.stringify(await fetchSavedCourts(user.backend, user.userId))).not.toContain(
      creator.userId,
    );
  });
});
