import { act, screen, waitFor } from '@testing-library/react-native';

import { writeSamplePhotos } from '../../../dev/seed/logbook';
import { SAMPLE_PHOTO_URIS } from '../../../dev/services/logbookMedia';
import { answerDialog, pressButton } from '../../support/renderApp';
import { openAppWithMatches, openMatchDetail, openOwnMatchDetail } from './logbookActions';

async function addFromLibrary(): Promise<void> {
  await pressButton('Add photos');
  await pressButton('Choose from library');
}

const findPhoto = (name: string) => screen.findByRole('button', { name });

test('adds photos from the library', async () => {
  await openOwnMatchDetail();

  await addFromLibrary();

  expect(await findPhoto('Photo 3 of 3')).toBeOnTheScreen();
});

test('adds a photo from the camera', async () => {
  await openOwnMatchDetail();
  await pressButton('Add photos');
  await pressButton('Take a photo');

  await pressButton('Take photo');
  await pressButton('Use photo');

  expect(await findPhoto('Photo 1 of 1')).toBeOnTheScreen();
});

test('stops offering photos at ten', async () => {
  const { userId, matchIds } = await openAppWithMatches([{}]);
  await act(() => writeSamplePhotos(matchIds[0], userId, 9));
  await openMatchDetail();
  await findPhoto('Photo 9 of 9');

  await addFromLibrary();

  await findPhoto('Photo 10 of 10');
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('reports an unreadable image and adds the others', async () => {
  const { services } = await openOwnMatchDetail();
  jest
    .spyOn(services.photoLibrary, 'pickPhotos')
    .mockResolvedValue(['file:///damaged.jpg', SAMPLE_PHOTO_URIS[0]]);

  await addFromLibrary();

  await screen.findByText(/^A photo couldn’t be added/);
  expect(await findPhoto('Photo 1 of 1')).toBeOnTheScreen();
});

test('shows failed uploads until a retry succeeds', async () => {
  const { services } = await openOwnMatchDetail();
  services.photoSettings.setState({ isUploadFailing: true });
  await addFromLibrary();
  await screen.findByText(/^3 photos aren’t uploaded yet/);

  services.photoSettings.setState({ isUploadFailing: false });
  await pressButton('Retry');

  await findPhoto('Photo 3 of 3');
  expect(screen.queryByText(/uploaded yet/)).toBeNull();
});

test('hides a denied camera and links to the settings', async () => {
  const { services } = await openAppWithMatches([{}]);
  services.photoSettings.setState({ isCameraDenied: true });
  await openMatchDetail();

  await pressButton('Open Settings');
  await pressButton('Add photos');

  expect(services.calls.openedUrls).toEqual(['app-settings:']);
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
});

test('the viewer opens the chosen photo and pages to the next', async () => {
  await openOwnMatchDetail();
  await addFromLibrary();
  await pressButton('Photo 2 of 3');

  await pressButton('Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
});

test('the viewer deletes a photo after asking', async () => {
  await openOwnMatchDetail();
  await addFromLibrary();
  await pressButton('Photo 3 of 3');

  await pressButton('Delete photo');
  await answerDialog('Delete');

  await waitFor(() =>
    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen(),
  );
});
