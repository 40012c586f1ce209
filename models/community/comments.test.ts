import { commentInputSchema, MAX_COMMENT_LENGTH } from './comments';

test('trims a comment before checking its length', () => {
  const body = 'a'.repeat(MAX_COMMENT_LENGTH);

  expect(commentInputSchema.parse({ body: ` ${body}\n` })).toEqual({ body });
});

test.each([
  ['blank', ' \n '],
  ['501-character', 'a'.repeat(MAX_COMMENT_LENGTH + 1)],
])('refuses a %s comment', (_, body) => {
  expect(commentInputSchema.safeParse({ body }).success).toBe(false);
});
