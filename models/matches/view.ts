import type { MatchNotes } from './details';
import type { MatchInfo, MatchRole } from './document';
import type { MatchScore } from './score';

/** Why the server did not accept an upload. The match stays whole on the phone. */
export const REFUSAL_REASONS = [
  'free-limit',
  'not-scorer',
  'not-participant',
  'invalid-command',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** Returns whether `reason` means that the user may no longer score the match. */
export function isAccessRefusal(reason: RefusalReason | null): boolean {
  return reason === 'not-scorer' || reason === 'not-participant';
}

export type SyncState =
  /** A guest's match. */
  | { status: 'deviceOnly' }
  | { status: 'synced' }
  /** `rallyCount` may be 0 while other commands or edits are waiting. */
  | { status: 'pending'; rallyCount: number }
  | { status: 'refused'; reason: RefusalReason }
  /** The server's score moved on while this phone held unsent commands. */
  | { status: 'conflict'; serverLog: MatchScore['log']; serverVersion: number };

/** A match as this phone shows it: the server's state with every unsent change applied. */
export interface MatchView extends Omit<MatchInfo, 'ownerId'>, MatchScore, MatchNotes {
  id: string;
  /** Null for a guest's match. */
  ownerId: string | null;
  role: MatchRole;
  /** True for the owner and co-scorers, who may take over. */
  canScore: boolean;
  /** True while this phone may apply commands. */
  isController: boolean;
  controllerUserId: string;
  /** True from another phone's takeover until the notice is dismissed or control returns. */
  hasLostControl: boolean;
  /** True once the match document exists on the server. */
  isUploaded: boolean;
  sync: SyncState;
}
