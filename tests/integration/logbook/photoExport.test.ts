import { writeSamplePhotos } from '../../../dev/seed/logbook';
import { SAMPLE_PHOTO_URIS } from '../../../dev/services/logbookMedia';
import { closePhotoPhones, openPhoneWithMatch, openPhotoPhone } from './photoPhone';

afterEach(closePhotoPhones);

test("exports a guest's photo with its image", async () => {
  const phone = await openPhotoPhone();
  const photo = await phone.addPhoto(phone.startMatch());

  const { photos } = await phone.getApp().deviceData.exportData(null);

  expect(photos).toEqual([{ ...photo, image: SAMPLE_PHOTO_URIS[0] }]);
});

test('exports queued photos and those that only the server holds', async () => {
  const { phone, userId, matchId } = await openPhoneWithMatch();
  await writeSamplePhotos(matchId, userId, 2);
  phone.services.photoSettings.setState({ isUploadFailing: true });
  const queuedPhoto = await phone.addPhoto(matchId);

  const { photos } = await phone.getApp().deviceData.exportData(userId);

  expect(photos).toMatchObject([
    { id: queuedPhoto.id },
    { image: SAMPLE_PHOTO_URIS[1] },
    { image: SAMPLE_PHOTO_URIS[0] },
  ]);
});

test('leaves out the oldest images once the size limit is reached', async () => {
  const { phone, userId, matchId } = await openPhoneWithMatch();
  await writeSamplePhotos(matchId, userId, 2);
  jest.spyOn(phone.services.mediaStore, 'read').mockResolvedValue('A'.repeat(50_000_000));

  const { photos } = await phone.getApp().deviceData.exportData(userId);

  expect((photos as { image: string | null }[]).map(({ image }) => image !== null)).toEqual([
    true,
    false,
  ]);
});

test('lists a photo whose file is lost without its image', async () => {
  const phone = await openPhotoPhone();
  const photo = await phone.addPhoto(phone.startMatch());
  phone.services.photoFileContents.clear();

  const { photos } = await phone.getApp().deviceData.exportData(null);

  expect(photos).toEqual([{ ...photo, image: null }]);
});
