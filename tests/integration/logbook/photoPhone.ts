import { createLogbookStores } from '../../../app/stores/logbook';
import { createMediaStandIns, SAMPLE_PHOTO_URIS } from '../../../dev/services/logbookMedia';
import { writeMatch } from '../../support/logbook';
import { closePhones, openPhone } from '../../support/matchPhone';
import { createTestAccount } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

const stopFunctions: (() => void)[] = [];

/** A phone behind a fault proxy that also runs the photo store and its queue. */
export async function openPhotoPhone(userId?: string) {
  const phone = await openPhone({ userId });
  const services = { ...phone.services, ...createMediaStandIns(phone.services) };

  function launchStores() {
    const stores = createLogbookStores(services, phone.getApp());
    const stop = stores.photoQueue.start();
    stopFunctions.push(stop);
    return { ...stores, stop };
  }

  let stores = launchStores();
  const getPhotoState = () => stores.photos.getState();
  const getStatuses = () => getPhotoState().records.map(({ status }) => status);

  return {
    ...phone,
    services,
    getPhotoState,
    retryPhotos: () => stores.photoQueue.retry(),
    async addPhoto(matchId: string) {
      await getPhotoState().addPhoto(matchId, phone.getState().userId, SAMPLE_PHOTO_URIS[0]);
      return getPhotoState().records.at(-1)!.photo;
    },
    async restart() {
      stores.stop();
      await phone.restart();
      stores = launchStores();
    },
    waitForStatuses: (...expected: string[]) =>
      waitUntil(() => expect(getStatuses()).toEqual(expected)),
    waitForFailure: (photoId: string, reason: string) =>
      waitUntil(() => expect(getPhotoState().failureReasons[photoId]).toBe(reason)),
  };
}

export async function openPhoneWithMatch() {
  const { userId } = await createTestAccount({ hasPass: true });
  const matchId = await writeMatch(userId);
  const phone = await openPhotoPhone(userId);
  await phone.waitForMatch(matchId);
  return { phone, userId, matchId };
}

export function closePhotoPhones(): void {
  stopFunctions.splice(0).forEach((stop) => stop());
  closePhones();
}
