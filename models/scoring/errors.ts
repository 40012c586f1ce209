export type MatchRuleCode =
  | 'invalid-command'
  | 'invalid-log'
  | 'invalid-set'
  | 'match-finished'
  | 'match-suspended'
  | 'nothing-to-undo'
  | 'player-on-court'
  | 'rally-limit'
  | 'rally-not-in-current-set'
  | 'set-would-end-early'
  | 'substitution-limit'
  | 'timeout-limit'
  | 'toss-required';

/** A command that the rules refuse. The log that it was applied to is unchanged. */
export class MatchRuleError extends Error {
  readonly code: MatchRuleCode;

  constructor(code: MatchRuleCode, message: string) {
    super(message);
    this.name = 'MatchRuleError';
    this.code = code;
  }
}
