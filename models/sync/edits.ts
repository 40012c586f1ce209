import {
  matchDetailsSchema,
  matchNotesSchema,
  type MatchDetails,
  type MatchNotes,
} from '../matches';
import type { MatchRecord } from './record';

function filterFields<Fields extends object>(
  fields: Partial<Fields>,
  isKept: (key: keyof Fields) => boolean,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(([key]) => isKept(key as keyof Fields));
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** Returns the defined fields of `changes` that differ from `current`. */
function getChangedFields<Fields extends object>(
  changes: Partial<Fields>,
  current: Partial<Fields>,
): Partial<Fields> {
  return filterFields(
    changes,
    (key) => changes[key] !== undefined && changes[key] !== current[key],
  );
}

/** Queues only the fields that changed, so that another phone's edit of other fields survives. */
export function editDetails(record: MatchRecord, changes: Partial<MatchDetails>): MatchRecord {
  const current = { ...record.info, ...record.unsentDetails };
  const changed = getChangedFields<MatchDetails>(
    matchDetailsSchema.partial().parse(changes),
    current,
  );
  return { ...record, unsentDetails: { ...record.unsentDetails, ...changed } };
}

export function editNotes(record: MatchRecord, changes: Partial<MatchNotes>): MatchRecord {
  const current = { ...record.notes, ...record.unsentNotes };
  const changed = getChangedFields<MatchNotes>(matchNotesSchema.partial().parse(changes), current);
  return { ...record, unsentNotes: { ...record.unsentNotes, ...changed } };
}

/** A field that was edited again while `sent` was in flight stays queued. */
export function acknowledgeDetails(record: MatchRecord, sent: Partial<MatchDetails>): MatchRecord {
  return {
    ...record,
    info: { ...record.info, ...sent },
    unsentDetails: getChangedFields<MatchDetails>(record.unsentDetails, sent),
  };
}

export function acknowledgeNotes(record: MatchRecord, sent: Partial<MatchNotes>): MatchRecord {
  return {
    ...record,
    notes: { ...record.notes, ...sent },
    unsentNotes: getChangedFields<MatchNotes>(record.unsentNotes, sent),
  };
}

/** Takes in the server's notes. Returns `record` itself if they are not news. */
export function receiveNotes(
  record: MatchRecord,
  { notes = '', goals = '' }: Partial<MatchNotes>,
): MatchRecord {
  if (notes === record.notes.notes && goals === record.notes.goals) return record;
  return { ...record, notes: { notes, goals } };
}
