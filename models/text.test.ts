import { idSchema, nameSchema, normalizeSearchText } from './text';

test.each([
  [' Old   Town ', 'old town'],
  ['München', 'munchen'],
  ['İSTANBUL', 'istanbul'],
  ['Kadıköy', 'kadikoy'],
  ['Gießen', 'giessen'],
  ['Łódź', 'lodz'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('trims a name', () => {
  expect(nameSchema.parse('  Harbour VC ')).toBe('Harbour VC');
});

test.each(['   ', 'x'.repeat(41)])('refuses the name %j', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});

test.each(['', 'a/b', '..', '__name__'])('refuses the id %j', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});
