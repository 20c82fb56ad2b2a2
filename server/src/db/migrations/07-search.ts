import { primary, required, type Migrating } from '../columns';
import { indexTable } from '../index-tables';

export async function createSearch(migrating: Migrating): Promise<void> {
  await indexTable(migrating, 'postTerms', ['term', 'cell', 'seq']).execute();
  await indexTable(migrating, 'wordPieces', ['piece', 'term']).execute();
  await migrating.db.schema
    .createTable('indexVersions')
    .addColumn('name', 'text', primary)
    .addColumn('version', 'text', required)
    .execute();
}
