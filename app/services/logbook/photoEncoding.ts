import { MAX_IMAGE_LENGTH, MAX_THUMBNAIL_LENGTH } from '../../../models/logbook/photos';
import type { EncodedPhoto } from './mediaStore';

interface Size {
  width: number;
  height: number;
}

export interface Encoding {
  maxEdge: number;
  quality: number;
}

export interface EncodedImage extends Size {
  base64: string;
}

type Encoder = (encoding: Encoding) => Promise<EncodedImage>;

// Tried in order, until the output fits its Firestore field.
const IMAGE_ENCODINGS: Encoding[] = [
  { maxEdge: 1920, quality: 0.7 },
  { maxEdge: 1600, quality: 0.55 },
  { maxEdge: 1280, quality: 0.5 },
  { maxEdge: 800, quality: 0.4 },
];
const THUMBNAIL_ENCODINGS: Encoding[] = [
  { maxEdge: 400, quality: 0.6 },
  { maxEdge: 200, quality: 0.5 },
];

/** Scales `size` down, keeping its aspect ratio, until neither edge exceeds `maxEdge`. */
export function fitWithin({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

async function encodeFirstFit(encode: Encoder, encodings: Encoding[], maxLength: number) {
  for (const encoding of encodings) {
    const image = await encode(encoding);
    if (image.base64.length <= maxLength) return image;
  }
  throw new Error(`encodeFirstFit: no encoding fits maxLength=${maxLength}`);
}

export async function encodeWithinLimits(encode: Encoder): Promise<EncodedPhoto> {
  const { base64, width, height } = await encodeFirstFit(encode, IMAGE_ENCODINGS, MAX_IMAGE_LENGTH);
  const thumbnail = await encodeFirstFit(encode, THUMBNAIL_ENCODINGS, MAX_THUMBNAIL_LENGTH);
  return { image: base64, thumbnail: thumbnail.base64, width, height };
}
