import { estimateClockOffset } from './clock';

test.each([300_000, -300_000])('finds a server clock that is %i ms away', (offsetMs) => {
  expect(
    estimateClockOffset(0, { sentAt: 1000, receivedAt: 1100, serverTime: 1100 + offsetMs }),
  ).toBe(offsetMs);
});

test('keeps the offset after a slow request that agrees with it', () => {
  expect(estimateClockOffset(0, { sentAt: 1000, receivedAt: 7000, serverTime: 1500 })).toBe(0);
});
