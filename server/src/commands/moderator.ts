import type { Command } from 'commander';
import type { UserRow } from '../db/tables/accounts';
import { accountByEmail } from './account';
import { withContext } from './with-context';

function setRole(typed: string, role: UserRow['role']): Promise<void> {
  return withContext(async ctx => {
    const { id, email } = await accountByEmail(ctx, typed);
    await ctx.transact(tx =>
      tx.db.updateTable('users').set({ role }).where('id', '=', id).execute(),
    );
    console.log(`${email} is ${role === 'moderator' ? 'now' : 'not'} a moderator.`);
  });
}

export function addModeratorCommands(program: Command): void {
  const moderator = program
    .command('moderator')
    .description('name moderators, also while the server runs');
  moderator
    .command('add')
    .description('give an account the Moderation tab')
    .argument('<email>')
    .action((email: string) => setRole(email, 'moderator'));
  moderator
    .command('remove')
    .description('make it an ordinary account again')
    .argument('<email>')
    .action((email: string) => setRole(email, 'user'));
}
