// Builders for tests, benchmarks and sample data. The app and the functions never import them.
import type { ResultSet } from './result';

/** Turns a score such as `'25-20 23-25'`, home points first, into sets. */
export function parseSets(score: string): ResultSet[] {
  return score.split(' ').map((set) => {
    const [home, away] = set.split('-');
    return { home: Number(home), away: Number(away) };
  });
}
