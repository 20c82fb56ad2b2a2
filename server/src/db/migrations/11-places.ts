import { sql } from 'kysely';
import { orderedTable, required, unique, type Migrating } from '../columns';

export async function createPlaces(migrating: Migrating): Promise<void> {
  const { schema } = migrating.db;
  await orderedTable(migrating, 'places')
    .addColumn('id', 'text', unique)
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    // PostgreSQL finds a prefix as a range only in byte order, which SQLite always uses.
    .addColumn(
      'nameKey',
      migrating.engine === 'postgres' ? sql`text collate "C"` : 'text',
      required,
    )
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('addressText', 'text', required)
    .addColumn('hours', 'text')
    .addColumn('startsAt', 'bigint')
    .addColumn('endsAt', 'bigint')
    .addColumn('shownUntil', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('suggestedBy', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await schema
    .createIndex('places_position')
    .on('places')
    .columns(['status', 'lat', 'lng', 'kind', 'shownUntil', 'seq'])
    .execute();
  await schema.createIndex('places_name').on('places').columns(['status', 'nameKey']).execute();
  await schema
    .createIndex('places_queue')
    .on('places')
    .column('seq')
    .where(sql<boolean>`status = 'suggested'`)
    .execute();
  await schema
    .createIndex('places_suggester')
    .on('places')
    .columns(['suggestedBy', 'status'])
    .execute();
}
