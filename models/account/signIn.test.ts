import { emailSchema, signInCodeSchema } from './signIn';

test.each([
  [' Captain@Example.COM ', 'captain@example.com'],
  ['İNFO@example.com', 'info@example.com'],
  ['captain+club@example.com', 'captain+club@example.com'],
])('normalizes the address %j', (text, expected) => {
  expect(emailSchema.parse(text)).toBe(expected);
});

test.each(['', 'captain', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
  'refuses the address %j',
  (text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  },
);

test.each(['012345', '012 345', ' 012-345 '])('accepts the code %j', (text) => {
  expect(signInCodeSchema.parse(text)).toBe('012345');
});

test.each(['12345', '1234567', 'abcdef'])('refuses the code %j', (text) => {
  expect(signInCodeSchema.safeParse(text).success).toBe(false);
});
