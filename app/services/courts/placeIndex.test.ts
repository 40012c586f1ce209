import { isSearchableQuery, searchPlaces } from '../../../models/courts/places';
import { loadPlaceIndex } from './placeIndex';

function findPlaces(query: string, language = 'en') {
  return searchPlaces(loadPlaceIndex(), query, language);
}

test.each([
  ['munchen', 'Munich'],
  ['München', 'Munich'],
  ['muenchen', 'Munich'],
  ['Münih', 'Munich'],
  ['ISTANBUL', 'Istanbul'],
  ['İstanbul', 'Istanbul'],
  ['ıstanbul', 'Istanbul'],
  ['  sao   paulo ', 'São Paulo'],
  ['saint etienne', 'Saint-Étienne'],
  ['Den Haag', 'The Hague'],
  ['cologne', 'Köln'],
  ['hamb', 'Hamburg'],
  ['paris', 'Paris'],
])('ranks %p as %s first', (query, expectedName) => {
  expect(findPlaces(query)[0].name).toBe(expectedName);
});

test('ranks an exact name above a larger place that only starts with it', () => {
  const names = findPlaces('Bari').map(({ name }) => name);

  expect(names[0]).toBe('Bari');
  expect(names).toContain('Barinas');
});

test('names the country in the given language', () => {
  expect(findPlaces('Hamburg', 'tr')[0]).toEqual({
    name: 'Hamburg',
    region: 'Almanya',
    lat: 53.55,
    lon: 9.99,
  });
});

test('distinguishes US places by state', () => {
  const regions = findPlaces('Portland').map(({ region }) => region);

  expect(regions).toEqual(expect.arrayContaining(['OR, United States', 'ME, United States']));
});

test('returns at most six places', () => {
  expect(findPlaces('sa')).toHaveLength(6);
});

test('returns no place for an unknown name', () => {
  expect(findPlaces('qqqzzz')).toEqual([]);
});

test.each(['', ' a ', '||', '--'])('treats %p as too short to search', (query) => {
  expect(isSearchableQuery(query)).toBe(false);
});
