import { deleteMatch } from './deleteMatch';
import { getServerTime } from './getServerTime';
import { syncMatch } from './syncMatch';
import { takeOver } from './takeOver';

export function createMatchesFunctions() {
  return { syncMatch, takeOver, deleteMatch, getServerTime };
}
