import { act, screen } from '@testing-library/react-native';
import { DEV_ENVIRONMENT } from '../../../dev/config';
import type { StandInServices } from '../../../dev/services';
import type { MatchDocument } from '../../../models/matches';
import { createLogAtScore } from '../../../models/scoring/testing';
import type { InviteRole } from '../../../models/sharing/invites';
import { buildLink, type AppLink } from '../../../models/sharing/links';
import { writeInvite, writeMatch } from '../../integration/sharing/sharedMatch';
import { createTestAccount } from '../../support/users';

export function buildTestLink(link: AppLink): string {
  return buildLink(DEV_ENVIRONMENT.linkOrigin, link);
}

/** Returns the link to another user's match, which stands at 10–8. */
export async function createInviteUrl(
  role: InviteRole = 'viewer',
  overrides: Partial<MatchDocument> = {},
): Promise<string> {
  const owner = await createTestAccount();
  const match = await writeMatch(owner.userId, { log: createLogAtScore(10, 8), ...overrides });
  return buildTestLink({ kind: 'matchInvite', token: await writeInvite(match, role) });
}

export async function tapLink(services: StandInServices, url: string): Promise<void> {
  await act(async () => services.incomingLinks.openUrl(url));
}

export function findJoinedBoard() {
  return screen.findByLabelText(/^Harbour VC: 10 points/);
}
