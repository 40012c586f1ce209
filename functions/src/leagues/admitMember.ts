import type { Transaction } from 'firebase-admin/firestore';

import { buildMember, type League } from '../../../models/leagues';
import { getMemberReference, leagues } from './documents';
import { requireProfile, requireUnusedTeamName, requireVacancy } from './guards';
import { deleteRequest, getRequestId, readRequest } from './requests';

/** Adds a member and closes their invitation and join request. Does nothing for a member. */
export async function admitMember(
  transaction: Transaction,
  league: League,
  applicant: { userId: string; teamName: string },
): Promise<void> {
  const { userId } = applicant;
  if (league.memberIds.includes(userId)) return;
  requireVacancy(league);
  await requireProfile(transaction, userId);
  await requireUnusedTeamName(transaction, league.id, applicant);
  const requests = await Promise.all([
    readRequest(transaction, getRequestId('invitation', league.id, [userId])),
    readRequest(transaction, getRequestId('joinRequest', league.id, [userId])),
  ]);

  transaction.update(leagues.doc(league.id), { memberIds: [...league.memberIds, userId] });
  transaction.create(
    getMemberReference(league.id, userId),
    buildMember({ ...applicant, role: 'member', joinedAt: Date.now() }),
  );
  for (const request of requests) {
    if (request) deleteRequest(transaction, request);
  }
}
