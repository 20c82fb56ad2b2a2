import { PHOTO_SIZES } from '@giveaway/core';
import pLimit from 'p-limit';
import type { Database, Db } from '../db/database';
import type { PhotoStore } from '../platform/photo-store';
import { contentsOf, type Progress } from './archive';

export async function photoKeysIn(db: Db): Promise<string[]> {
  return (await db.selectFrom('photos').select('key').execute()).map(photo => photo.key);
}

export function photosIn(archive: Database): Pick<PhotoStore, 'get' | 'put'> {
  const db = contentsOf(archive);
  return {
    put: async (key, size, jpeg) =>
      void (await db.insertInto('backup_photos').values({ key, size, jpeg }).execute()),
    get: async (key, size) =>
      (
        await db
          .selectFrom('backup_photos')
          .select('jpeg')
          .where(photo => photo.and({ key, size }))
          .executeTakeFirst()
      )?.jpeg,
  };
}

/** Returns how many were copied. A photo may have been removed since its key was read. */
export async function copyPhotos(
  keys: string[],
  from: Pick<PhotoStore, 'get'>,
  to: Pick<PhotoStore, 'put'>,
  progress: Progress,
): Promise<number> {
  let [seen, copied] = [0, 0];
  await pLimit(8).map(keys, async key => {
    for (const size of PHOTO_SIZES) {
      const jpeg = await from.get(key, size);
      if (jpeg) await to.put(key, size, jpeg);
      if (jpeg && size === 'full') copied++;
    }
    progress('Photos', ++seen, keys.length);
  });
  return copied;
}
