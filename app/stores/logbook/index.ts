import type { Services } from '../../services';
import type { AccountStores } from '../account';
import type { MatchesStores } from '../matches';
import { exportPhotos } from './exportPhotos';
import { createPhotoQueue, type PhotoQueueSource } from './photoQueue';
import { createPhotoStore, type PhotoServices, type PhotoStore } from './photoStore';

type SourceStores = AccountStores & MatchesStores;

function createQueueSource({ account, matches }: SourceStores): PhotoQueueSource {
  return {
    getUserId: () => account.getState().userId,
    isMatchUploaded: (matchId) => matches.getState().matches.get(matchId)?.isUploaded ?? false,
    subscribe(listener) {
      const unsubscribes = [account.subscribe(listener), matches.subscribe(listener)];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** A photo follows its match: it is deleted with it, and adopted with it when a guest signs in. */
function followMatches(photos: PhotoStore, { account, matches }: SourceStores): void {
  const { dropRecords, adoptGuestPhotos } = photos.getState();
  const reportFault = () => photos.setState({ hasStorageFault: true });

  matches.getState().subscribeToDeletions((matchId) => {
    dropRecords(({ photo }) => photo.matchId === matchId).catch(reportFault);
  });
  account.subscribe(({ userId }, previous) => {
    if (userId !== null && userId !== previous.userId) adoptGuestPhotos(userId).catch(reportFault);
  });
}

export function createLogbookStores(
  services: PhotoServices & Pick<Services, 'clearImageCache' | 'network'>,
  stores: SourceStores,
) {
  const photos = createPhotoStore(services);
  const { dropRecords } = photos.getState();
  followMatches(photos, stores);

  stores.deviceData.register('photos', {
    countUnsent: (userId) =>
      photos
        .getState()
        .records.filter(({ ownerId, status }) => ownerId === userId && status !== 'uploaded')
        .length,
    prepareSignOut: (userId) =>
      dropRecords(({ ownerId, status }) => ownerId === userId && status === 'uploaded'),
    async clear(userId) {
      await dropRecords(({ ownerId }) => ownerId === userId);
      services.clearImageCache();
    },
    exportData: (userId) => exportPhotos(services, photos.getState().records, userId),
  });

  return { photos, photoQueue: createPhotoQueue(services, photos, createQueueSource(stores)) };
}
