import { geohashForLocation, type GeohashRange } from 'geofire-common';
import { sortCourtsByDistance } from './distance';
import { searchNearbyCourts } from './nearbySearch';

const CENTER = { lat: 48.14, lon: 11.58 };
const COLUMN_COUNT = 100;

/** Returns 10,000 courts in a square grid that is `spanDegrees` wide around CENTER. */
function createCourtGrid(spanDegrees: number) {
  const getOffset = (index: number) => ((index + 0.3) / COLUMN_COUNT - 0.5) * spanDegrees;
  return Array.from({ length: COLUMN_COUNT ** 2 }, (_, index) => {
    const lat = CENTER.lat + getOffset(Math.floor(index / COLUMN_COUNT));
    const lon = CENTER.lon + getOffset(index % COLUMN_COUNT);
    const geohash = geohashForLocation([lat, lon]);
    return { id: String(index), name: 'Hall', surface: 'indoor' as const, lat, lon, geohash };
  });
}

async function searchGrid(spanDegrees: number) {
  const grid = createCourtGrid(spanDegrees);
  let readCount = 0;
  async function fetchRange([start, end]: GeohashRange) {
    const courts = grid.filter(({ geohash }) => geohash >= start && geohash <= end);
    readCount += courts.length;
    return courts;
  }
  const courts = await searchNearbyCourts(fetchRange, CENTER);
  return { grid, courts, readCount };
}

describe.each([1, 1.5, 3, 10])('among 10,000 courts across %p degrees', (spanDegrees) => {
  test('returns the nearest ten first', async () => {
    const { grid, courts } = await searchGrid(spanDegrees);

    expect(courts.slice(0, 10)).toEqual(sortCourtsByDistance(grid, CENTER).slice(0, 10));
  });

  test('reads fewer than 400 courts', async () => {
    const { readCount } = await searchGrid(spanDegrees);

    expect(readCount).toBeLessThan(400);
  });
});
