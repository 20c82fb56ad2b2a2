import type { Command } from 'commander';
import type { Progress } from '../backup/archive';
import { createBackup } from '../backup/create';
import { moveToPostgres } from '../backup/move';
import { restoreBackup, type Restored, type RestoreOptions } from '../backup/restore';
import { createFastify } from '../http/fastify';
import { isoTime } from '../platform/records';
import { plugInFeatures } from '../server';
import { withContext } from './with-context';

const PROGRESS_EVERY_MS = 1000;

function printedProgress(): Progress {
  let printedAt = 0;
  return (step, done, total) => {
    if (done !== total && Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    console.log(total ? `${step}: ${done} of ${total}` : `${step}: ${done}`);
  };
}

function describe({ madeAt, photos, deletedAgain, knownUntil }: Restored): string {
  const lines = [
    `Restored the backup of ${isoTime(madeAt)}. Photos: ${photos}.`,
    `Accounts deleted since then stay deleted: ${deletedAgain}.`,
  ];
  if (knownUntil !== undefined) {
    lines.push(
      `Deletions are known up to ${isoTime(knownUntil)}. Unless the old server wrote to this very log until its end, accounts deleted later are back: tell your town, and remove them with "giveaway account delete".`,
    );
  }
  return lines.join('\n');
}

export function addDataCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('save database and photos in one file, also while the server runs')
    .action((file: string) =>
      withContext(async ctx => {
        const photos = await createBackup(ctx, file, printedProgress());
        console.log(`Saved ${file}. Photos: ${photos}.`);
      }),
    );

  program
    .command('restore <file>')
    .description('bring database and photos back from a backup')
    .option('--overwrite', 'replace the data that this server holds', false)
    .option('--without-deletion-log', 'go on although deleted accounts may come back', false)
    .action((file: string, options: RestoreOptions) =>
      withContext(async ctx => {
        // Every feature has a part in deleting an account again.
        const fastify = await createFastify(ctx);
        await plugInFeatures(ctx, fastify);
        await fastify.close();
        console.log(describe(await restoreBackup(ctx, file, options, printedProgress())));
      }),
    );

  program
    .command('move-to-postgres <url>')
    .description('copy the SQLite database into an empty PostgreSQL one; stop the server first')
    .action((url: string) =>
      withContext(async ctx => {
        await moveToPostgres(ctx, url, printedProgress());
        console.log('Copied. Start the server with DATABASE_URL set to that address.');
      }),
    );
}
