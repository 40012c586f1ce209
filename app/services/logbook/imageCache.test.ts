import { File, Paths } from 'expo-file-system';

import { clearImageCache } from './imageCache';

test.each(['Camera', 'ImagePicker', 'sharedImages'])('deletes the images in %s', (name) => {
  const file = new File(Paths.cache, name, 'photo.jpg');
  file.create({ intermediates: true });

  clearImageCache();

  expect(file.exists).toBe(false);
});
