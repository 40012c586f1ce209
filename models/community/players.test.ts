import { getUsernamePrefix } from './players';

test.each([
  ['@harbour', 'harbour'],
  ['  Harbour VC ', 'harbour_vc'],
  ['İZMİR', 'izmir'],
  ['Müller', 'muller'],
  [' @ ', ''],
])('searches %j as the username prefix %j', (searchText, expected) => {
  expect(getUsernamePrefix(searchText)).toBe(expected);
});
