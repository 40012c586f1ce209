import { writeSamplePhotos } from '../../../dev/seed/logbook';
import { SAMPLE_PHOTO_URIS } from '../../../dev/services/logbookMedia';
import { MAX_PHOTO_COUNT } from '../../../models/logbook/photos';
import { countMatchDocuments } from '../../support/logbook';
import { createTestAccount } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { closePhotoPhones, openPhoneWithMatch, openPhotoPhone } from './photoPhone';

afterEach(closePhotoPhones);

test("the owner's second phone loads an uploaded photo", async () => {
  const { phone, userId, matchId } = await openPhoneWithMatch();
  await phone.addPhoto(matchId);
  await phone.waitForStatuses('uploaded');

  const secondPhone = await openPhotoPhone(userId);
  const [photo] = await secondPhone.getPhotoState().refreshPhotos(matchId);

  expect(await secondPhone.services.mediaStore.url(photo.storageKey)).toBe(SAMPLE_PHOTO_URIS[0]);
});

test('a photo added offline survives a restart and uploads on reconnect', async () => {
  const { phone, matchId } = await openPhoneWithMatch();
  phone.setOnline(false);
  await phone.addPhoto(matchId);

  await phone.restart();
  await phone.waitForStatuses('queued');
  phone.setOnline(true);

  await phone.waitForStatuses('uploaded');
  expect(await countMatchDocuments(matchId, 'photoImages')).toBe(1);
});

test('a failed upload stays queued and retries by itself', async () => {
  const { phone, matchId } = await openPhoneWithMatch();
  phone.services.photoSettings.setState({ isUploadFailing: true });
  const photo = await phone.addPhoto(matchId);
  await phone.waitForFailure(photo.id, 'unknown');

  phone.services.photoSettings.setState({ isUploadFailing: false });

  await phone.waitForStatuses('uploaded');
});

test('an upload whose acknowledgement is lost is stored once', async () => {
  const { phone, matchId } = await openPhoneWithMatch();
  const { upload } = phone.services.mediaStore;
  jest.spyOn(phone.services.mediaStore, 'upload').mockImplementationOnce(async (...args) => {
    await upload(...args);
    throw new Error('The response was lost');
  });
  const photo = await phone.addPhoto(matchId);
  await phone.waitForFailure(photo.id, 'unknown');

  phone.retryPhotos();

  await phone.waitForStatuses('uploaded');
  expect(await countMatchDocuments(matchId, 'photos')).toBe(1);
});

test('two phones that upload at the same time keep both photos', async () => {
  const { phone, userId, matchId } = await openPhoneWithMatch();
  const secondPhone = await openPhotoPhone(userId);
  await secondPhone.waitForMatch(matchId);

  await Promise.all([phone.addPhoto(matchId), secondPhone.addPhoto(matchId)]);

  await Promise.all([phone.waitForStatuses('uploaded'), secondPhone.waitForStatuses('uploaded')]);
  expect(await countMatchDocuments(matchId, 'photos')).toBe(2);
});

test("a guest's photo uploads after sign-in, once its match has", async () => {
  const phone = await openPhotoPhone();
  const matchId = phone.startMatch();
  await phone.addPhoto(matchId);

  await phone.signIn((await createTestAccount()).userId);

  await phone.waitForStatuses('uploaded');
  expect(await countMatchDocuments(matchId, 'photos')).toBe(1);
});

test('the phone refuses an eleventh photo', async () => {
  const phone = await openPhotoPhone();
  const matchId = phone.startMatch();
  for (let count = 0; count < MAX_PHOTO_COUNT; count += 1) await phone.addPhoto(matchId);

  await expect(phone.addPhoto(matchId)).rejects.toMatchObject({ reason: 'photo-limit' });
});

test('a photo that another phone has left no slot for uploads once a slot is freed', async () => {
  const { phone, userId, matchId } = await openPhoneWithMatch();
  await writeSamplePhotos(matchId, userId, MAX_PHOTO_COUNT);
  const photo = await phone.addPhoto(matchId);
  await phone.waitForFailure(photo.id, 'photo-limit');

  const [otherPhoto] = await phone.getPhotoState().refreshPhotos(matchId);
  await phone.getPhotoState().removePhoto(otherPhoto, userId);

  await phone.waitForStatuses('uploaded');
});

test('a photo whose record cannot be stored is refused and leaves no file', async () => {
  const phone = await openPhotoPhone();
  const matchId = phone.startMatch();
  await phone.getState().flushMatch(matchId);
  jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

  await expect(phone.addPhoto(matchId)).rejects.toThrow('The disk is full');

  expect(phone.services.photoFileContents.size).toBe(0);
});

test('an unreadable record is kept and reported, and the others load', async () => {
  const phone = await openPhotoPhone();
  await phone.addPhoto(phone.startMatch());
  await phone.services.storage.setItem('photo/damaged', '{');

  await phone.restart();

  await waitUntil(() =>
    expect(phone.getPhotoState()).toMatchObject({
      hasStorageFault: true,
      records: [{ status: 'queued' }],
    }),
  );
  expect(await phone.services.storage.getItem('photo/damaged')).toBe('{');
});
