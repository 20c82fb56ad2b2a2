import { createContext, type Context } from '../platform/context';

/** Gives a command the server's database and photo store, also while the server runs. */
export async function withContext(command: (ctx: Context) => Promise<void>): Promise<void> {
  const ctx = await createContext(process.env);
  try {
    await command(ctx);
  } finally {
    await ctx.database.close();
  }
}
