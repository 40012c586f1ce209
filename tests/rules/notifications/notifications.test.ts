import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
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
import { buildNotification } from '../../../models/notifications';
import { setUpRulesTests } from '../../support/rules';

const { getClient, writeDocuments } = setUpRulesTests();

const NOTIFICATION = buildNotification(
  { type: 'follow', userId: 'recipient', actorId: 'actor' },
  1,
);
const PATH = `notifications/${NOTIFICATION.id}`;

beforeEach(() => writeDocuments({ [PATH]: NOTIFICATION }));

test('the recipient lists their notifications', async () => {
  await assertSucceeds(
    getDocs(
      query(
        collection(getClient('recipient'), 'notifications'),
        where('userId', '==', 'recipient'),
      ),
    ),
  );
});

test.each(['actor', null])('%s cannot read the notification', async (userId) => {
  await assertFails(getDoc(doc(getClient(userId), PATH)));
});

test('only the recipient marks it as read', async () => {
  await assertFails(updateDoc(doc(getClient('actor'), PATH), { read: true }));
  await assertSucceeds(updateDoc(doc(getClient('recipient'), PATH), { read: true }));
});

test.each([{ read: 'yes' }, { userId: 'actor' }, { read: true, type: 'like' }])(
  'refuses the update %j',
  async (fields) => {
    await assertFails(updateDoc(doc(getClient('recipient'), PATH), fields));
  },
);

test.each(['actor', 'recipient'])('the %s cannot create or delete one', async (userId) => {
  await assertFails(setDoc(doc(getClient(userId), 'notifications/new'), NOTIFICATION));
  await assertFails(deleteDoc(doc(getClient(userId), PATH)));
});
