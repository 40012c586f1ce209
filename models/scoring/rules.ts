export const REGULAR_SET_TARGET = 25;
export const DECIDING_SET_TARGET = 15;
export const MIN_WINNING_LEAD = 2;
/** The leader's score at which the teams change sides in the deciding set (FIVB 18.2.2). */
export const SIDE_CHANGE_POINTS = 8;
export const SLOT_COUNT = 6;
export const TIMEOUTS_PER_SET = 2;
export const TIMEOUT_DURATION_MS = 30_000;
export const BREAK_DURATION_MS = 180_000;

export const MAX_SET_COUNT = 5;
export const MAX_RALLY_COUNT = 1000;
export const MAX_PLAYER_NUMBER = 99;
/** Bounds the log's size only. Competitions differ, so the FIVB limit is not enforced. */
export const MAX_SUBSTITUTIONS_PER_SET = 30;
