import { randomUUID } from 'node:crypto';
import {
  alertFields,
  ApiError,
  keywordRefusal,
  LIMITS,
  OFFER_TYPES,
  type ErrorCode,
  type Point,
  type Received,
} from '@giveaway/core';
import { flag } from '../db/columns';
import type { AlertRow } from '../db/tables/alerts';
import type { PostRow } from '../db/tables/posts';
import type { Neighbour } from '../http/viewer';
import { found, isRepeat } from '../platform/records';
import type { Tx } from '../platform/transaction';
import { ownPost } from '../posts/queries';
import { indexAlerts, unindexAlert } from './alert-index';
import { CRITERIA, type Criteria } from './criteria';
import { listExistingPosts } from './existing';

type Fields = Received<'updateAlert', 'body'>;
export type Settings = Criteria & Pick<AlertRow, 'enabled'>;

export function centredOn({ lat, lng }: Point): Pick<Criteria, 'centerLat' | 'centerLng'> {
  return { centerLat: lat, centerLng: lng };
}

export function placeOf(post: PostRow): Point {
  return { lat: post.exactLat, lng: post.exactLng };
}

/** The settings with what was typed on top, unless that leaves nothing to look for. */
export function withFields<Base extends Settings>(base: Base, fields: Fields): Base {
  const {
    keywords = base.keywords,
    exclude = base.exclude,
    radiusKm = base.radiusKm,
    category = base.category,
  } = fields;
  const refusal = keywordRefusal(keywords, category);
  if (refusal) throw new ApiError(refusal, 'keywords');
  return {
    ...base,
    keywords,
    exclude,
    radiusKm,
    category,
    types: fields.types ? JSON.stringify(fields.types) : base.types,
    similar: flag(fields.similar ?? base.similar === 1),
    enabled: flag(fields.enabled ?? base.enabled === 1),
  };
}

export function alertsOf(tx: Tx, userId: string): Promise<AlertRow[]> {
  return tx.db.selectFrom('alerts').selectAll().where('userId', '=', userId).execute();
}

/** Someone else's alert is private, so it answers 404. */
export async function ownAlert(tx: Tx, userId: string, alertId: string): Promise<AlertRow> {
  return found((await alertsOf(tx, userId)).find(alert => alert.id === alertId));
}

export async function deleteAlert(tx: Tx, { seq }: AlertRow): Promise<void> {
  await unindexAlert(tx, seq);
  await tx.db.deleteFrom('matchReasons').where('alertSeq', '=', seq).execute();
  await tx.db.deleteFrom('alerts').where('seq', '=', seq).execute();
}

/** Returns whether it now looks for something else, so that existing posts are to be listed. */
export async function changeAlert(tx: Tx, before: AlertRow, after: AlertRow): Promise<boolean> {
  const retargeted = CRITERIA.some(column => before[column] !== after[column]);
  if (!retargeted && before.enabled === after.enabled) return false;
  const { seq, ...columns } = after;
  await tx.db
    .updateTable('alerts')
    .set({ ...columns, watchingSince: tx.now(), ...(retargeted && { lastMatchAt: null }) })
    .where('seq', '=', seq)
    .execute();
  if (retargeted) await tx.db.deleteFrom('matchReasons').where('alertSeq', '=', seq).execute();
  await unindexAlert(tx, seq);
  if (after.enabled) await indexAlerts(tx, [after]);
  return true;
}

export async function createAlert(
  tx: Tx,
  owner: Neighbour,
  { id = randomUUID(), postId, replaces, ...fields }: Received<'createAlert', 'body'>,
): Promise<AlertRow> {
  const earlier = await tx.db
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier && isRepeat(earlier.userId, owner.id)) return earlier;
  const post = postId ? await ownPost(tx, owner.id, postId) : undefined;
  if (post && post.type !== 'wanted') throw new ApiError('alert_needs_wanted_post', 'postId');
  const defaults: Settings = {
    keywords: '',
    exclude: '',
    similar: 1,
    category: null,
    types: JSON.stringify(OFFER_TYPES),
    radiusKm: owner.radiusKm,
    enabled: 1,
    ...centredOn(post ? placeOf(post) : owner.home),
  };
  const settings = withFields(defaults, fields);
  if (replaces) await deleteAlert(tx, await ownAlert(tx, owner.id, replaces));
  if ((await alertsOf(tx, owner.id)).length >= LIMITS.alerts) throw new ApiError('alert_limit');

  const alert = await tx.db
    .insertInto('alerts')
    .values({
      ...settings,
      id,
      userId: owner.id,
      postId,
      watchingSince: tx.now(),
      createdAt: tx.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (alert.enabled) await indexAlerts(tx, [alert]);
  return alert;
}

/** Saves the alert that came with a Wanted post, or returns why not. The post stays either way. */
export async function saveWantedAlert(
  tx: Tx,
  owner: Neighbour,
  post: PostRow,
  typed: { keywords: string; radiusKm?: number },
): Promise<ErrorCode | undefined> {
  // Only a repeated request finds the post closed or its alert there already.
  const saved = (await alertsOf(tx, owner.id)).some(alert => alert.postId === post.id);
  if (saved || !post.listed) return undefined;
  const fields = alertFields.safeParse(typed);
  if (!fields.success) return 'keywords_too_long';
  try {
    const alert = await createAlert(tx, owner, { ...fields.data, postId: post.id });
    await tx.enqueue(listExistingPosts, { alertId: alert.id });
    return undefined;
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

/** Removes all that alerts know about a person. */
export async function purgeAlerts(tx: Tx, userId: string): Promise<void> {
  for (const alert of await alertsOf(tx, userId)) await deleteAlert(tx, alert);
  await tx.db.deleteFrom('matches').where('userId', '=', userId).execute();
}
