import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { EncodedPhoto } from './mediaStore';
import { type EncodedImage, encodeWithinLimits, type Encoding, fitWithin } from './photoEncoding';

async function encodeJpeg(source: ImageRef, { maxEdge, quality }: Encoding): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(source).resize(fitWithin(source, maxEdge));
  const image = await context.renderAsync();
  try {
    const { uri, base64, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    // The media store writes its own file, which it can delete with the photo.
    new File(uri).delete();
    if (!base64) throw new Error(`encodeJpeg: saveAsync returned no base64 for maxEdge=${maxEdge}`);
    return { base64, width, height };
  } finally {
    context.release();
    image.release();
  }
}

/** Resizes the image at `uri`. Only its pixels are re-encoded, so no EXIF or GPS tag survives. */
export async function encodePhoto(uri: string): Promise<EncodedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  const source = await context.renderAsync();
  try {
    return await encodeWithinLimits((encoding) => encodeJpeg(source, encoding));
  } finally {
    context.release();
    source.release();
  }
}
