import { sql } from 'kysely';
import {
  defaultsTo,
  orderedTable,
  pointsTo,
  primary,
  required,
  unique,
  type Migrating,
} from '../columns';

export async function createPosts(migrating: Migrating): Promise<void> {
  const { schema } = migrating.db;
  await schema
    .createTable('photos')
    .addColumn('key', 'text', primary)
    .addColumn('uploaderId', 'text', pointsTo('users'))
    .addColumn('thumbhash', 'text', required)
    .addColumn('usedIn', 'text')
    .addColumn('usedById', 'text')
    .addColumn('unusedSince', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('photos_uploader')
    .on('photos')
    .columns(['uploaderId', 'createdAt'])
    .execute();
  await schema.createIndex('photos_use').on('photos').column('usedById').execute();
  await schema.createIndex('photos_unused').on('photos').column('unusedSince').execute();

  await schema
    .createTable('reportPhotos')
    .addColumn('key', 'text', required)
    .addColumn('reportId', 'text', required)
    .addPrimaryKeyConstraint('reportPhotos_pair', ['key', 'reportId'])
    .execute();

  await orderedTable(migrating, 'posts')
    .addColumn('id', 'text', unique)
    .addColumn('ownerId', 'text', pointsTo('users'))
    .addColumn('type', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('photoKeys', 'text', required)
    .addColumn('thumbhash', 'text')
    .addColumn('exactLat', 'double precision', required)
    .addColumn('exactLng', 'double precision', required)
    .addColumn('approxLat', 'double precision', required)
    .addColumn('approxLng', 'double precision', required)
    .addColumn('geohash5', 'text', required)
    .addColumn('smallCell', 'bigint', required)
    .addColumn('mediumCell', 'bigint', required)
    .addColumn('largeCell', 'bigint', required)
    .addColumn('wantsInExchange', 'text')
    .addColumn('maxLendDays', 'integer')
    .addColumn('groupId', 'text', column => column.references('groups.id'))
    .addColumn('status', 'text', required)
    .addColumn('listed', 'integer', required)
    .addColumn('reservedForId', 'text')
    .addColumn('pickupAt', 'bigint')
    .addColumn('expiryWarned', 'integer', defaultsTo(0))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('editedAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  const isListed = sql<boolean>`listed = 1`;
  for (const cell of ['smallCell', 'mediumCell', 'largeCell']) {
    await schema
      .createIndex(`posts_${cell}`)
      .on('posts')
      .columns([cell, 'seq desc', 'approxLat', 'approxLng', 'type', 'category', 'listed'])
      .where(isListed)
      .execute();
  }
  await schema
    .createIndex('posts_expiry')
    .on('posts')
    .columns(['expiryWarned', 'expiresAt'])
    .where(isListed)
    .execute();
  await schema.createIndex('posts_owner').on('posts').columns(['ownerId', 'seq']).execute();
  await schema
    .createIndex('posts_group')
    .on('posts')
    .columns(['groupId', 'seq'])
    .where('groupId', 'is not', null)
    .execute();
  await schema
    .createIndex('posts_receiver')
    .on('posts')
    .column('reservedForId')
    .where('reservedForId', 'is not', null)
    .execute();
}
