import { LIMITS } from '@giveaway/core';
import decode from 'heic-decode';
import sharp from 'sharp';

export type HeicResult = { png: Uint8Array } | { tooLarge: true };

/** The published types lack these members. */
type HeicImages = { width: number; height: number; decode(): ReturnType<typeof decode> }[] & {
  dispose(): void;
};

/** sharp cannot read HEIC. The decoder applies the file's rotation, and blocks for seconds. */
export default async function shrinkHeic(buffer: Uint8Array): Promise<HeicResult> {
  const images = (await decode.all({ buffer })) as HeicImages;
  try {
    const [image] = images;
    if (!image) throw new Error('The file holds no image');
    if (image.width * image.height > LIMITS.heicPixels) return { tooLarge: true };
    const { data, width, height } = await image.decode();
    const png = await sharp(data, { raw: { width, height, channels: 4 } })
      .resize(LIMITS.photoEdgePx, LIMITS.photoEdgePx, { fit: 'inside', withoutEnlargement: true })
      .png({ compressionLevel: 0 })
      .toBuffer();
    return { png };
  } finally {
    images.dispose();
  }
}
