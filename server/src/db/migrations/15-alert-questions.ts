import { sql } from 'kysely';
import type { Migrating } from '../columns';
import { indexTable } from '../index-tables';

/** Files each question under its terms once, however many people ask it. */
export async function separateQuestions(migrating: Migrating): Promise<void> {
  const { db } = migrating;
  const tables = [
    ['questionTerms', ['term', 'cell', 'question'], ['question', 'cell']],
    ['alertCircles', ['question', 'cell', 'alertSeq', 'x', 'y', 'z', 'reach'], ['alertSeq']],
  ] as const;
  for (const [name, key, owner] of tables) {
    await indexTable(migrating, name, [...key]).execute();
    const columns = sql.join(key.map(column => sql.id(column)));
    await sql`insert into ${sql.table(name)} (${columns})
      select distinct ${columns} from "alertTerms" order by ${columns}`.execute(db);
    await db.schema
      .createIndex(`${name}_owner`)
      .on(name)
      .columns([...owner])
      .execute();
  }
  await db.schema.dropTable('alertTerms').execute();
}
