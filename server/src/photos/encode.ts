import { ApiError, LIMITS, type PhotoSize } from '@giveaway/core';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { workerFile } from '../platform/paths';
import type { HeicResult } from './heic.worker';

export type EncodedPhoto = Record<PhotoSize, Buffer> & { thumbhash: string };

const THUMB_EDGE_PX = 640;
const THUMBHASH_EDGE_PX = 48;
const DIRECT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** sharp shares Node's four pool threads with file access, which must not wait for it. */
const twoAtOnce = pLimit(2);
const heicWorker = new Piscina<Uint8Array, HeicResult>({
  filename: workerFile('heic'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10_000,
});
sharp.cache(false);

/** Looks at the bytes, never the name, and keeps SVG and the like away from sharp. */
async function decodable(upload: Buffer): Promise<Uint8Array> {
  const mime = (await fileTypeFromBuffer(upload))?.mime ?? '';
  if (DIRECT_TYPES.includes(mime)) return upload;
  if (!/^image\/hei[cf]/.test(mime)) throw new ApiError('photo_type', 'photo');
  const result = await heicWorker.run(upload);
  if ('tooLarge' in result) throw new ApiError('photo_too_large', 'photo');
  return result.png;
}

function within(image: Sharp, edge: number): Sharp {
  return image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
}

async function reencode(input: Uint8Array): Promise<EncodedPhoto> {
  // Cameras often write harmless oddities that count as warnings, so only errors refuse a file.
  const source = sharp(input, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const { width, height } = await source.metadata();
  if (width * height > LIMITS.photoPixels) throw new ApiError('photo_too_large', 'photo');

  // sharp writes no metadata unless asked to.
  const full = await within(source, LIMITS.photoEdgePx)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
  const [thumb, tiny] = await Promise.all([
    within(sharp(full), THUMB_EDGE_PX).jpeg({ quality: 76 }).toBuffer(),
    within(sharp(full), THUMBHASH_EDGE_PX)
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true }),
  ]);
  const thumbhash = Buffer.from(
    rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data),
  ).toString('base64');
  return { full, thumb, thumbhash };
}

/** Makes upright JPEGs without metadata from an upload, or refuses it. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  try {
    const input = await decodable(upload);
    return await twoAtOnce(() => reencode(input));
  } catch (cause) {
    throw cause instanceof ApiError ? cause : new ApiError('photo_damaged', 'photo', { cause });
  }
}
