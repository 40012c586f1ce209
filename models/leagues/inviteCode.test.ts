import { formatInviteCode, INVITE_CODE_ALPHABET, inviteCodeSchema } from './inviteCode';

test.each(['ACDE3467', 'acde3467', ' ACDE-3467 ', 'ac de–34 67', formatInviteCode('ACDE3467')])(
  'reads "%s" as ACDE3467',
  (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('ACDE3467');
  },
);

test.each(['', 'ACDE346', 'ACDE34679', 'ACDE346O', 'ACDE/467'])('refuses "%s"', (text) => {
  expect(inviteCodeSchema.safeParse(text).success).toBe(false);
});

test('uses no look-alike characters', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL2Z5S8BUV]/);
});
