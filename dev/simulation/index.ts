// `npx tsx dev/simulation [scheduleCount] [seed]` runs the sync simulation at length.
import { simulateSync } from './syncSimulation';

const [scheduleCount = 10_000, seed = 1] = process.argv.slice(2).map(Number);

console.log({ scheduleCount, seed, ...simulateSync(scheduleCount, seed) });
