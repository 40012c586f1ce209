import type { AppLink } from '../../../models/sharing/links';

/** Returns the screen that accepts `link`, or null if `link` is not an invite. */
export function getInviteRoute(link: AppLink | null) {
  if (link?.kind === 'matchInvite')
    return { name: 'JoinMatch', params: { token: link.token } } as const;
  if (link?.kind === 'leagueInvite')
    return { name: 'JoinLeague', params: { code: link.code } } as const;
  return null;
}
