import { MAX_IMAGE_LENGTH, MAX_THUMBNAIL_LENGTH } from '../../../models/logbook/photos';
import { encodeWithinLimits, type Encoding, fitWithin } from './photoEncoding';

function createEncoder(charactersPerPixel: number) {
  return async ({ maxEdge }: Encoding) => {
    const size = fitWithin({ width: 4000, height: 3000 }, maxEdge);
    return { ...size, base64: 'A'.repeat(size.width * size.height * charactersPerPixel) };
  };
}

test.each([
  ['a landscape image', { width: 4000, height: 3000 }, { width: 1600, height: 1200 }],
  ['a portrait image', { width: 3000, height: 4000 }, { width: 1200, height: 1600 }],
  ['a small image, without enlarging it', { width: 640, height: 480 }, { width: 640, height: 480 }],
  ['a strip, keeping one pixel', { width: 16000, height: 2 }, { width: 1600, height: 1 }],
])('fits %s', (_description, size, expected) => {
  expect(fitWithin(size, 1600)).toEqual(expected);
});

test('keeps the largest encoding of a photo that compresses well', async () => {
  expect(await encodeWithinLimits(createEncoder(0.1))).toMatchObject({ width: 1920, height: 1440 });
});

test('shrinks a detailed photo and its thumbnail until they fit their documents', async () => {
  const { image, thumbnail } = await encodeWithinLimits(createEncoder(1));

  expect(image.length).toBeLessThanOrEqual(MAX_IMAGE_LENGTH);
  expect(thumbnail.length).toBeLessThanOrEqual(MAX_THUMBNAIL_LENGTH);
});

test('rejects a photo that no encoding fits', async () => {
  await expect(encodeWithinLimits(createEncoder(3))).rejects.toThrow('no encoding fits');
});
