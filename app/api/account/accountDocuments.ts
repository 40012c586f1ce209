import { doc, onSnapshot, runTransaction, updateDoc } from 'firebase/firestore';
import type { z } from 'zod';
import {
  profileSchema,
  publicProfileSchema,
  type Profile,
  type PublicProfile,
} from '../../../models/account';
import type { Language } from '../../../models/language';
import { entitlementSchema, type Entitlement } from '../../../models/pass';
import type { Backend } from '../backend';

/** Each is null when its document does not exist. */
export interface AccountDocuments {
  profile: Profile | null;
  publicProfile: PublicProfile | null;
  entitlement: Entitlement | null;
}

/** Calls `onChange` once the server has answered for all three documents, and after each change. */
export function watchAccountDocuments(
  { firestore }: Backend,
  userId: string,
  onChange: (documents: AccountDocuments) => void,
  onError: (error: unknown) => void,
): () => void {
  const received: Partial<AccountDocuments> = {};

  function watchDocument<Key extends keyof AccountDocuments>(
    key: Key,
    collection: string,
    schema: z.ZodType<AccountDocuments[Key]>,
  ) {
    return onSnapshot(
      doc(firestore, collection, userId),
      { includeMetadataChanges: true },
      (snapshot) => {
        // Offline, the empty memory cache reports every document as missing.
        if (snapshot.metadata.fromCache) return;
        const result = schema.safeParse(snapshot.data() ?? null);
        if (!result.success) return onError(result.error);
        received[key] = result.data;
        const { profile, publicProfile, entitlement } = received;
        if (profile === undefined || publicProfile === undefined || entitlement === undefined)
          return;
        onChange({ profile, publicProfile, entitlement });
      },
      onError,
    );
  }

  const unsubscribers = [
    watchDocument('profile', 'profiles', profileSchema.nullable()),
    watchDocument('publicProfile', 'publicProfiles', publicProfileSchema.nullable()),
    watchDocument('entitlement', 'entitlements', entitlementSchema.nullable()),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function updateLocale(
  { firestore }: Backend,
  userId: string,
  locale: Language,
): Promise<void> {
  return updateDoc(doc(firestore, 'profiles', userId), { locale });
}

/** Uses a transaction because it fails offline, where a plain write stays pending. */
export function updateDisplayName(
  { firestore }: Backend,
  userId: string,
  displayName: string,
): Promise<void> {
  return runTransaction(firestore, async (transaction) => {
    transaction.update(doc(firestore, 'publicProfiles', userId), { displayName });
  });
}
