import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { writeSamplePhotos } from '../../../dev/seed/logbook';
import { pressButton } from '../../support/renderApp';
import { openAppWithMatches, openMatchDetail, openOwnMatchDetail } from './logbookActions';

test('previews the result before anything is shared', async () => {
  const { services } = await openOwnMatchDetail();

  await pressButton('Share card');

  expect(
    await screen.findByRole('img', { name: /^Preview: Harbour VC vs Old Town, Final, 2–0/ }),
  ).toBeOnTheScreen();
  expect(services.imageSharingCalls.sharedUris).toEqual([]);
});

test('shares the card as a square of 1080 pixels', async () => {
  const { services } = await openOwnMatchDetail();
  await pressButton('Share card');

  await pressButton('Share image');

  await waitFor(() =>
    expect(services.imageSharingCalls).toMatchObject({
      capturedSizes: [{ width: 1080, height: 1080 }],
      sharedUris: ['file:///capture-1.png'],
    }),
  );
});

test('posts the story to Instagram at 9:16', async () => {
  const { services } = await openOwnMatchDetail();
  await pressButton('Share card');
  await pressButton('Story', 'radio');

  await pressButton('Instagram');

  await waitFor(() =>
    expect(services.imageSharingCalls).toMatchObject({
      capturedSizes: [{ width: 1080, height: 1920 }],
      storyUris: ['file:///capture-1.png'],
    }),
  );
});

test('offers the story to the share sheet alone where Instagram is missing', async () => {
  const { services } = await openOwnMatchDetail();
  services.photoSettings.setState({ isInstagramInstalled: false });
  await pressButton('Share card');
  await pressButton('Story', 'radio');

  await pressButton('Share image');

  await waitFor(() => expect(services.imageSharingCalls.sharedUris).toHaveLength(1));
  expect(screen.queryByRole('button', { name: 'Instagram' })).toBeNull();
});

test('disables sharing until a reselected photo is displayed again', async () => {
  const { userId, matchIds } = await openAppWithMatches([{}]);
  await act(() => writeSamplePhotos(matchIds[0], userId, 1));
  await openMatchDetail();
  await pressButton('Share card');
  await pressButton('Photo 1 of 1', 'radio');
  const preview = screen.getByRole('img', { name: /^Preview/ });
  const { props } = await waitFor(() => preview.findByType(Image));
  act(() => props.onDisplay());
  expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
  await pressButton('Dark', 'radio');

  await pressButton('Photo 1 of 1', 'radio');

  expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
});

test('reports a failed capture', async () => {
  const { services } = await openOwnMatchDetail();
  jest
    .spyOn(services.imageSharing, 'captureView')
    .mockRejectedValue(new Error('The view cannot be captured'));
  await pressButton('Share card');

  await pressButton('Share image');

  expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
});
