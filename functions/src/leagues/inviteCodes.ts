import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  leagueSchema,
  type League,
} from '../../../models/leagues';
import { createRequestError } from '../callable';
import { hasDocuments, leagues } from './documents';

export async function createUnusedInviteCode(transaction: Transaction): Promise<string> {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  const isUsed = await hasDocuments(transaction, leagues.where('inviteCode', '==', code));
  return isUsed ? createUnusedInviteCode(transaction) : code;
}

export async function requireLeagueByCode(transaction: Transaction, code: string): Promise<League> {
  const [snapshot] = (await transaction.get(leagues.where('inviteCode', '==', code).limit(1))).docs;
  if (snapshot) return leagueSchema.parse(snapshot.data());
  throw createRequestError(
    'not-found',
    'league-code-unknown',
    'no league has the given inviteCode',
  );
}
