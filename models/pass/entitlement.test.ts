import {
  canStartMatch,
  getRemainingFreeMatchCount,
  isPassActive,
  selectLongestEntitlement,
  type Entitlement,
} from './entitlement';

const NOW = 1000;

function buildEntitlement(expiresAt: number | null): Entitlement {
  return {
    product: expiresAt === null ? 'lifetime' : 'monthly',
    expiresAt,
    sourceTransactionId: '1',
  };
}

test.each([
  [null, true],
  [NOW + 1, true],
  [NOW, false],
])('a pass with expiresAt=%s is active: %s', (expiresAt, expected) => {
  expect(isPassActive(buildEntitlement(expiresAt), NOW)).toBe(expected);
});

test.each([
  [1, null, true],
  [2, null, false],
  [2, buildEntitlement(NOW - 1), false],
  [50, buildEntitlement(NOW + 1), true],
])(
  'after %i matches with entitlement %j a match can start: %s',
  (matchesStarted, entitlement, expected) => {
    expect(canStartMatch({ matchesStarted, entitlement }, NOW)).toBe(expected);
  },
);

test('leaves no free matches after a pass expires', () => {
  expect(getRemainingFreeMatchCount(50)).toBe(0);
});

test('prefers lifetime to any expiry', () => {
  expect(selectLongestEntitlement([NOW, null, NOW + 1].map(buildEntitlement))?.product).toBe(
    'lifetime',
  );
});
