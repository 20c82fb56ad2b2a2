import { sql } from 'kysely';
import type { Migrating } from '../columns';

export async function indexPostsByKind({ db }: Migrating): Promise<void> {
  await db.schema
    .createIndex('posts_kind')
    .on('posts')
    .columns(['type', 'category', 'mediumCell', 'seq desc', 'approxLat', 'approxLng', 'listed'])
    .where(sql<boolean>`listed = 1`)
    .execute();
}
