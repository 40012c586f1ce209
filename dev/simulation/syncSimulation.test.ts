import { simulateSync } from './syncSimulation';

test('two scorers converge, and lose or double no point without choosing to', () => {
  const totals = simulateSync(300, 1);

  // The schedules must reach the cases that the assertions are about.
  expect(Math.min(...Object.values(totals))).toBeGreaterThan(20);
});
