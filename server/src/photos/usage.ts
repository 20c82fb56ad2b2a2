import { ApiError } from '@giveaway/core';
import type { PhotoUse } from '../db/tables/posts';
import type { Tx } from '../platform/transaction';

interface Usage {
  keys: string[];
  uploaderId: string;
  usedIn: PhotoUse;
  usedById: string;
  /** The input that a refusal points at. */
  field: string;
}

/** Adds the uploader's own, otherwise unused photos. Returns the thumbhash of the first. */
export async function attachPhotos(
  tx: Tx,
  { keys, uploaderId, usedIn, usedById, field }: Usage,
): Promise<string | null> {
  if (keys.length === 0) return null;
  const attached = await tx.db
    .updateTable('photos')
    .set({ usedIn, usedById, unusedSince: null })
    .where('key', 'in', keys)
    .where('uploaderId', '=', uploaderId)
    .where(photo => photo.or([photo('unusedSince', '>', 0), photo.and({ usedIn, usedById })]))
    .returning(['key', 'thumbhash'])
    .execute();
  if (attached.length < keys.length) throw new ApiError('photo_unknown', field);
  return attached.find(photo => photo.key === keys[0])?.thumbhash ?? null;
}

/** From now on only the uploader sees them, until they are swept. */
export async function releasePhotos(tx: Tx, usedIn: PhotoUse, usedById: string): Promise<void> {
  await tx.db
    .updateTable('photos')
    .set({ usedIn: null, usedById: null, unusedSince: tx.now() })
    .where(photo => photo.and({ usedIn, usedById }))
    .execute();
}

/** Makes `keys` the only photos of a post or profile. */
export async function usePhotos(tx: Tx, usage: Usage): Promise<string | null> {
  await releasePhotos(tx, usage.usedIn, usage.usedById);
  return attachPhotos(tx, usage);
}
