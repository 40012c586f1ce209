import type { MatchDetails, MatchNotes, MatchView, NewMatch } from '../../../models/matches';
import type { MatchCommand, MatchCommandInput } from '../../../models/scoring';

export type WatchError = 'unavailable' | 'error';

export interface MatchData {
  /** The account whose matches these are; null for a guest. */
  userId: string | null;
  /** True once the account's records have been read from device storage. */
  isLoaded: boolean;
  /** True once the server has delivered the account's matches at least once on this phone. */
  isDownloaded: boolean;
  /** A view keeps its identity while its match is unchanged. */
  matches: ReadonlyMap<string, MatchView>;
  /** The matches on screen, once for each screen that shows them. */
  watchedMatchIds: readonly string[];
  watchErrors: ReadonlyMap<string, WatchError>;
  /** True while the network is gone or the server does not answer. Always false for a guest. */
  isOffline: boolean;
  /** The storage operation that failed and is being retried. */
  storageFailure: 'read' | 'write' | null;
  /** Records and documents that do not fit their schema. They are kept as they are. */
  unreadableCount: number;
}

type RequiredSetupField = 'teamAName' | 'teamBName' | 'opponent' | 'format' | 'firstServer';

export interface StartMatchInput
  extends Pick<NewMatch, RequiredSetupField>, Partial<Omit<NewMatch, RequiredSetupField>> {
  id?: string;
  goals?: string;
  /** Applied before the first rally, such as the line-ups. */
  commands?: MatchCommandInput[];
}

/** Only `takeOver` and `refresh` wait for the network. Invalid input throws and changes nothing. */
export interface MatchActions {
  /** Returns the match's id. The caller checks the free limit; the server enforces it. */
  startMatch(input: StartMatchInput): string;
  /** Throws `MatchRuleError` if the rules of the game refuse the command. */
  applyCommand(matchId: string, input: MatchCommandInput): void;
  /** Applies all of the commands or none. They may come from another device, such as the watch. */
  applyCommands(matchId: string, commands: MatchCommand[]): void;
  /** Resolves once the match's current state is persisted, and rejects if storage fails. */
  flushMatch(matchId: string): Promise<void>;
  updateDetails(matchId: string, changes: Partial<MatchDetails>): void;
  updateNotes(matchId: string, changes: Partial<MatchNotes>): void;
  deleteMatch(matchId: string): void;
  /** Rejects with an `ApiError`; its reason is `score-changed` if this phone was behind. */
  takeOver(matchId: string): Promise<void>;
  keepLocalScore(matchId: string, shownVersion: number): void;
  discardLocalScore(matchId: string): void;
  retryUpload(matchId: string): void;
  dismissLostControl(matchId: string): void;
  dismissUnreadable(): void;
  /** Follows a match until the returned function is called. */
  watchMatch(matchId: string): () => void;
  /** Retries storage, uploads and listeners at once. Never rejects. */
  refresh(): Promise<void>;
  /** Reports each own match that is deleted, on this phone or on another. */
  subscribeToDeletions(listener: (matchId: string) => void): () => void;
  /** Returns the time of each rally that is not uploaded yet, by its seq. */
  getUnsentRallyTimes(matchId: string): Map<number, number>;
  getDeviceId(): string;
  /** Returns the device's time, corrected by its offset from the server's clock. */
  getServerTime(): number;
  /** Loads the current account's matches and syncs them until the returned function is called. */
  start(): () => void;
}

export type MatchState = MatchData & MatchActions;

export const EMPTY_ACCOUNT_DATA = {
  userId: null,
  isLoaded: false,
  isDownloaded: false,
  matches: new Map(),
  watchErrors: new Map(),
  isOffline: false,
  unreadableCount: 0,
} satisfies Partial<MatchData>;
