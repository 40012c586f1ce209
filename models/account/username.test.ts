import { usernameSchema } from './username';

test.each([
  [' Harbour_VC ', 'harbour_vc'],
  ['@harbour', 'harbour'],
  ['İZMIR', 'izmir'],
  ['abc', 'abc'],
  ['a'.repeat(20), 'a'.repeat(20)],
])('normalizes %j to %j', (text, expected) => {
  expect(usernameSchema.parse(text)).toBe(expected);
});

test.each([
  ['Ab', 'username-length'],
  ['a'.repeat(21), 'username-length'],
  ['old town', 'username-characters'],
  ['müller', 'username-characters'],
  ['a/b/c', 'username-characters'],
])('refuses %j with %s', (text, expected) => {
  expect(usernameSchema.safeParse(text).error?.issues[0]?.message).toBe(expected);
});
