import { FieldPath, type Query } from 'firebase-admin/firestore';

import {
  findLeaguesCallable,
  leagueSchema,
  toLeaguePreview,
  type League,
} from '../../../models/leagues';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { consumeRateLimit } from '../rateLimit';
import { leagues } from './documents';
import { requireLeagueByCode } from './inviteCodes';
import { CODE_ATTEMPT_LIMIT, SEARCH_LIMIT } from './limits';
import { splitSearchWords } from './searchTerms';

const MAX_RESULT_COUNT = 30;

async function findByCode(code: string, userId: string): Promise<League[]> {
  await consumeRateLimit(CODE_ATTEMPT_LIMIT, userId);
  return [
    await firestore.runTransaction((transaction) => requireLeagueByCode(transaction, code), {
      readOnly: true,
    }),
  ];
}

/** Only local leagues have search terms, so a friends league is never found. */
async function findByText(text: string, userId: string): Promise<League[]> {
  await consumeRateLimit(SEARCH_LIMIT, userId);
  const words = splitSearchWords(text);
  if (words.length === 0) return [];
  const query = words.reduce<Query>(
    (filtered, word) => filtered.where(new FieldPath('searchTerms', word), '==', true),
    leagues,
  );
  const { docs } = await query.limit(MAX_RESULT_COUNT).get();
  return docs
    .map((snapshot) => leagueSchema.parse(snapshot.data()))
    .sort((first, second) => second.memberIds.length - first.memberIds.length);
}

export const findLeagues = createCallable(findLeaguesCallable, async (input, userId) => {
  const found =
    input.by === 'code'
      ? await findByCode(input.code, userId)
      : await findByText(input.text, userId);
  return found.map((league) => toLeaguePreview(league, userId));
});
