import type { FunctionDependencies } from '../dependencies';
import { getMatchInvite } from './getMatchInvite';
import { joinMatch } from './joinMatch';
import { leaveMatch } from './leaveMatch';
import { removeParticipant } from './removeParticipant';
import { resetMatchInvite } from './resetMatchInvite';
import { createServeLinks } from './serveLinks';
import { setParticipantRole } from './setParticipantRole';

export function createSharingFunctions(dependencies: FunctionDependencies) {
  return {
    getMatchInvite,
    resetMatchInvite,
    joinMatch,
    setParticipantRole,
    removeParticipant,
    leaveMatch,
    serveLinks: createServeLinks(dependencies),
  };
}
