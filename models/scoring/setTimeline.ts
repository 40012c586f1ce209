import { applySubstitutions, getSetInterruptions, getStartingLineup } from './lineups';
import type { Interruption, MatchLog } from './matchLog';
import { deriveRallies, type Rally } from './rallies';
import { replayMatch } from './sets';

export type TimelineEntry =
  | (Rally & { type: 'rally'; serverNumber: number | null })
  | Extract<Interruption, { type: 'timeout' }>
  | (Extract<Interruption, { type: 'substitution' }> & { replacedNumber: number | null });

/** Returns the rallies, timeouts and substitutions of `setIndex` in the order that they happened. */
export function deriveSetTimeline(log: MatchLog, setIndex: number): TimelineEntry[] {
  const set = replayMatch(log).sets[setIndex - 1];
  if (!set) return [];
  const interruptions = getSetInterruptions(log, set);
  const lineups = {
    A: getStartingLineup(log, setIndex, 'A'),
    B: getStartingLineup(log, setIndex, 'B'),
  };
  const timeline: TimelineEntry[] = [];

  function addInterruptionsAt(rallyCount: number): void {
    for (const interruption of interruptions.filter((item) => item.rallyCount === rallyCount)) {
      if (interruption.type === 'timeout') {
        timeline.push(interruption);
      } else {
        const { team, slot } = interruption;
        timeline.push({ ...interruption, replacedNumber: lineups[team][slot - 1] ?? null });
        lineups[team] = applySubstitutions(lineups[team], [interruption], team);
      }
    }
  }

  addInterruptionsAt(set.rallyOffset);
  for (const rally of deriveRallies(log).filter((item) => item.setIndex === setIndex)) {
    const serverNumber = lineups[rally.servingTeam][rally.serverSlot - 1] ?? null;
    timeline.push({ ...rally, type: 'rally', serverNumber });
    addInterruptionsAt(rally.seq);
  }
  return timeline;
}
