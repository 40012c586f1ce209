import type { Team } from '../../../models/scoring';

export type WatchStatus = 'unsupported' | 'notPaired' | 'notInstalled' | 'outOfRange' | 'connected';

/** Carries the JSON of models/native/protocol.ts. It may drop, repeat or reorder messages. */
export interface WatchLink {
  /** Calls `listener` with the current status and after each change; returns the unsubscribe function. */
  subscribeToStatus(listener: (status: WatchStatus) => void): () => void;
  subscribeToReports(listener: (json: string) => void): () => void;
  sendSnapshot(json: string): void;
}

export interface LiveScoreSide {
  name: string;
  points: number;
  setsWon: number;
  isServing: boolean;
}

/** The lock screen's content, with all text translated. Times are on the device's clock. */
export interface LiveScore {
  /** Opens the match. */
  link: string;
  sides: Record<Team, LiveScoreSide>;
  setsToWin: number;
  /** Such as "Set 2". */
  title: string;
  /** Such as "Set point" or "Set break". */
  phase: string | null;
  countdown: { startsAt: number; endsAt: number } | null;
  /** The time after which the score may be out of date. */
  staleAt: number;
  staleLabel: string;
  /** The same content as text, for Android's notification and for screen readers. */
  notification: { channelName: string; title: string; body: string };
}

/** The score on the lock screen and in the live status area. Calls must not overlap. */
export interface LiveStatus {
  /** Starts or updates the display. Rejects if the system does not allow it. */
  show(score: LiveScore): Promise<void>;
  /** Removes the display, also one that an earlier process left behind. */
  hide(): Promise<void>;
}
