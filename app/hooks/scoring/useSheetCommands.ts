import { useState } from 'react';
import type { MatchCommandInput } from '../../../models/scoring';
import { useMatchActions } from '../matches/useMatchActions';

/** Applies commands from a sheet, which stays open and shows a refusal beside the input. */
export function useSheetCommands(matchId: string) {
  const { applyCommand } = useMatchActions();
  const [error, setError] = useState<unknown>(null);

  /** Returns whether every one of `inputs` was applied. */
  function sendCommands(...inputs: MatchCommandInput[]): boolean {
    try {
      for (const input of inputs) applyCommand(matchId, input);
      setError(null);
      return true;
    } catch (commandError) {
      setError(commandError);
      return false;
    }
  }

  return { error, sendCommands };
}
