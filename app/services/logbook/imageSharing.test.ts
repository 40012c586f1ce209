import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import { createImageSharing } from './imageSharing';

jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(), shareSingle: jest.fn() },
  Social: {},
}));

const share = jest.mocked(Share);
const imageSharing = createImageSharing('facebook-app-id');

function writeDocument(name: string): string {
  const file = new File(Paths.document, name);
  file.create({ overwrite: true });
  return file.uri;
}

beforeEach(() => jest.clearAllMocks());

test('shares a file from the cache directory, which Android’s FileProvider serves', async () => {
  await imageSharing.shareImage(writeDocument('photo.jpg'), 'image/jpeg');

  expect(share.open.mock.calls).toMatchObject([
    [{ url: `${Paths.cache.uri}sharedImages/Rallyline.jpg` }],
  ]);
});

test('posts a story from the cache directory', async () => {
  await imageSharing.postStory(writeDocument('story.png'));

  expect(share.shareSingle.mock.calls).toMatchObject([
    [{ backgroundImage: `${Paths.cache.uri}sharedImages/Rallyline.png` }],
  ]);
});

test('shares a downloaded photo’s data URI unchanged', async () => {
  const url = 'data:image/jpeg;base64,AAAA';

  await imageSharing.shareImage(url, 'image/jpeg');

  expect(share.open.mock.calls).toMatchObject([[{ url }]]);
});
