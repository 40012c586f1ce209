import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { buildMatchDocument } from '../../../models/matches/testing';
import { setUpRulesTests } from '../../support/rules';

const { getClient, writeDocuments } = setUpRulesTests();
const INVITE = {
  matchId: 'match-1',
  ownerId: 'owner',
  role: 'coScorer',
  isUsed: true,
  excludedUserIds: [],
  createdAt: 0,
};

beforeEach(() =>
  writeDocuments({
    'matches/match-1': buildMatchDocument({
      participantIds: ['viewer', 'co-scorer'],
      coScorerIds: ['co-scorer'],
    }),
    'matchInvites/token': INVITE,
  }),
);

describe.each(['owner', 'co-scorer', 'viewer', 'stranger', null])('client %s', (userId) => {
  test('cannot read an invite', async () => {
    await assertFails(getDoc(doc(getClient(userId), 'matchInvites/token')));
  });

  test('cannot list a match’s invites', async () => {
    await assertFails(
      getDocs(
        query(collection(getClient(userId), 'matchInvites'), where('matchId', '==', 'match-1')),
      ),
    );
  });

  test('cannot create, reopen or delete an invite', async () => {
    await assertFails(setDoc(doc(getClient(userId), 'matchInvites/chosen'), INVITE));
    await assertFails(updateDoc(doc(getClient(userId), 'matchInvites/token'), { isUsed: false }));
    await assertFails(deleteDoc(doc(getClient(userId), 'matchInvites/token')));
  });

  test.each(['participantIds', 'coScorerIds', 'recipientIds'])('cannot write %s', async (field) => {
    await assertFails(
      updateDoc(doc(getClient(userId), 'matches/match-1'), { [field]: ['viewer', 'stranger'] }),
    );
  });
});
