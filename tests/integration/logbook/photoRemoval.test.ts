import { countMatchDocuments } from '../../support/logbook';
import { waitUntil } from '../../support/waitUntil';
import { closePhotoPhones, openPhoneWithMatch, openPhotoPhone } from './photoPhone';

afterEach(closePhotoPhones);

async function openPhoneWithUploadedPhoto() {
  const { phone, userId, matchId } = await openPhoneWithMatch();
  const photo = await phone.addPhoto(matchId);
  await phone.waitForStatuses('uploaded');
  return { phone, userId, matchId, photo };
}

async function countPhotoDocuments(matchId: string): Promise<number> {
  return (
    (await countMatchDocuments(matchId, 'photos')) +
    (await countMatchDocuments(matchId, 'photoImages'))
  );
}

test('a photo deleted offline leaves the server after a restart and a reconnect', async () => {
  const { phone, userId, matchId, photo } = await openPhoneWithUploadedPhoto();
  phone.setOnline(false);
  await phone.getPhotoState().removePhoto(photo, userId);

  await phone.restart();
  await phone.waitForStatuses('removing');
  phone.setOnline(true);

  await phone.waitForStatuses();
  expect(await countPhotoDocuments(matchId)).toBe(0);
});

test('a photo deleted during its upload does not stay on the server', async () => {
  const { phone, userId, matchId } = await openPhoneWithMatch();
  const { upload } = phone.services.mediaStore;
  jest.spyOn(phone.services.mediaStore, 'upload').mockImplementationOnce(async (photo, ownerId) => {
    await upload(photo, ownerId);
    await phone.getPhotoState().removePhoto(photo, userId);
  });

  await phone.addPhoto(matchId);

  await phone.waitForStatuses();
  expect(await countPhotoDocuments(matchId)).toBe(0);
});

test('a refresh drops the file of a photo that another phone deleted', async () => {
  const { phone, userId, matchId, photo } = await openPhoneWithUploadedPhoto();
  const secondPhone = await openPhotoPhone(userId);
  await secondPhone.getPhotoState().removePhoto(photo, userId);
  await secondPhone.waitForStatuses();

  await phone.getPhotoState().refreshPhotos(matchId);

  expect(phone.services.photoFileContents.size).toBe(0);
});

test('a refresh keeps a photo that is not uploaded yet', async () => {
  const { phone, matchId } = await openPhoneWithMatch();
  phone.services.photoSettings.setState({ isUploadFailing: true });
  await phone.addPhoto(matchId);

  await phone.getPhotoState().refreshPhotos(matchId);

  expect(phone.getPhotoState().records).toHaveLength(1);
});

test('deleting a match on another phone removes its photos everywhere', async () => {
  const { phone, userId, matchId } = await openPhoneWithUploadedPhoto();
  const secondPhone = await openPhotoPhone(userId);
  await secondPhone.waitForMatch(matchId);

  secondPhone.getState().deleteMatch(matchId);

  await waitUntil(() => expect(phone.services.photoFileContents.size).toBe(0));
  await waitUntil(async () => expect(await countPhotoDocuments(matchId)).toBe(0));
});

test("deleting a guest's match removes its files", async () => {
  const phone = await openPhotoPhone();
  const matchId = phone.startMatch();
  await phone.addPhoto(matchId);

  phone.getState().deleteMatch(matchId);

  await waitUntil(() => expect(phone.services.photoFileContents.size).toBe(0));
});

test('signing out drops uploaded photos and keeps queued ones', async () => {
  const { phone, matchId } = await openPhoneWithUploadedPhoto();
  phone.services.photoSettings.setState({ isUploadFailing: true });
  await phone.addPhoto(matchId);

  await phone.signOut();

  await phone.waitForStatuses('queued');
});

test('deleting the account clears every photo from the phone', async () => {
  const { phone, userId, matchId } = await openPhoneWithUploadedPhoto();
  phone.setOnline(false);
  await phone.addPhoto(matchId);

  await phone.getApp().deviceData.clear(userId);

  expect(phone.services.photoFileContents.size).toBe(0);
});

test('clears the image cache when the account is deleted', async () => {
  const { phone, userId } = await openPhoneWithMatch();
  const clearImageCache = jest.spyOn(phone.services, 'clearImageCache');

  await phone.getApp().deviceData.clear(userId);

  expect(clearImageCache).toHaveBeenCalledTimes(1);
});
