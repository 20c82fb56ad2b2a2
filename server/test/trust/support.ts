import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import yauzl from 'yauzl';

export async function moderatorOf(town, name = 'Mo Derator') {
  const person = await town.signUp({ name });
  await town.ctx.db
    .updateTable('users')
    .set({ role: 'moderator' })
    .where('id', '=', person.id)
    .execute();
  return person;
}

export const report = (reporter, targetType, targetId, more = {}) =>
  reporter.call('createReport', { body: { targetType, targetId, reason: 'spam', ...more } });

export const block = (blocker, { id }) => blocker.call('blockUser', { params: { userId: id } });

export const queueOf = async moderator => (await moderator.call('openReports')).items;

export async function suspend(moderator, person, body = {}) {
  const { id } = await report(moderator, 'user', person.id);
  return moderator.call('suspendReported', { params: { id }, body });
}

export async function store({ ctx, now }, table, row) {
  const stored = { id: randomUUID(), createdAt: now(), ...row };
  await ctx.db.insertInto(table).values(stored).execute();
  return stored;
}

/** A group whose first member is its admin. */
export async function groupOf(town, members, pending = [], message = '') {
  const group = await store(town, 'groups', {
    name: 'Elm Street',
    kind: 'club',
    description: '',
    memberCount: members.length,
  });
  for (const person of [...members, ...pending]) {
    const isAdmin = person === members[0];
    await store(town, 'memberships', {
      id: undefined,
      groupId: group.id,
      userId: person.id,
      status: members.includes(person) ? 'member' : 'pending',
      isAdmin: Number(isAdmin),
      message: isAdmin ? '' : message,
    });
  }
  return group;
}

/** Every row of every table, as text by table. */
export async function dump({ db }) {
  const tables = await db.introspection.getTables();
  const texts = {};
  for (const { name } of tables) {
    texts[name] = JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(db)).rows);
  }
  return texts;
}

export async function tablesHolding(ctx, pattern: RegExp) {
  return Object.entries(await dump(ctx)).flatMap(([table, text]) =>
    pattern.test(String(text)) ? table : [],
  );
}

/** The keys that have a file in the photo store. */
export async function storedPhotos({ settings }) {
  const files = await readdir(join(settings.DATA_DIR, 'photos'), { recursive: true });
  return [...new Set(files.flatMap(file => /([\w-]{36})\./.exec(file)?.[1] ?? []))].sort();
}

export async function unzip(bytes: Buffer): Promise<Record<string, Buffer>> {
  const zip = await promisify(yauzl.fromBuffer)(bytes);
  const entries = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', entry => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );
  const files = {};
  for (const entry of entries) {
    files[entry.fileName] = await buffer(await promisify(zip.openReadStream.bind(zip))(entry));
  }
  return files;
}

export async function exportOf(person) {
  return unzip(Buffer.from(await (await person.send('exportMe')).arrayBuffer()));
}
