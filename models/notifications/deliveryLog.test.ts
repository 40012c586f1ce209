import { addDelivery, isDelivered } from './deliveryLog';

const HOUR_MS = 3_600_000;
const FIRST = { id: 'first', createdAt: 10 * HOUR_MS };

test('an empty log has delivered nothing', () => {
  expect(isDelivered([], FIRST)).toBe(false);
});

test('a notification is delivered once it is added', () => {
  expect(isDelivered(addDelivery([], FIRST), FIRST)).toBe(true);
});

test('a notification that commits a second late is still undelivered', () => {
  expect(isDelivered([FIRST], { id: 'late', createdAt: FIRST.createdAt - 1000 })).toBe(false);
});

test('a replaced notification is undelivered again', () => {
  expect(isDelivered([FIRST], { ...FIRST, createdAt: FIRST.createdAt + 1000 })).toBe(false);
});

test('a notification stays delivered after the log drops it', () => {
  const second = { id: 'second', createdAt: 11 * HOUR_MS };

  const log = addDelivery([FIRST], second);

  expect(log).toEqual([second]);
  expect(isDelivered(log, FIRST)).toBe(true);
});
