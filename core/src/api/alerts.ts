import * as z from 'zod';
import type { ErrorCode } from '../errors';
import { LIMITS } from '../limits';
import {
  acknowledged,
  id,
  idParams,
  pageOf,
  pageQuery,
  queryFlag,
  radiusKm,
  refusal,
  timestamp,
} from '../fields';
import { CATEGORIES, POST_TYPES, type Category } from '../vocabulary';
import { isOnlyFiller } from '../words/filler';
import { feedQuerySchema, keywordsField, postSchema } from './posts';
import type { RouteTable } from './route';

/** Every keyword must be found, so a longer list would hardly ever match. */
export const MOST_KEYWORDS = 12;

export const alertSchema = z.object({
  id: z.string(),
  userId: z.string(),
  keywords: z.string(),
  exclude: z.string(),
  /** Whether other names for the thing count, like "couch" for "sofa". */
  similar: z.boolean(),
  category: z.enum(CATEGORIES).nullable(),
  types: z.array(z.enum(POST_TYPES)),
  radiusKm: z.number(),
  /** False when switched off, and also while `paused`. */
  enabled: z.boolean(),
  /** The Wanted post that the alert belongs to and is centred on; otherwise its centre is home. */
  postId: z.string().nullable(),
  /** Its Wanted post is done, deleted, hidden or expired. */
  paused: z.boolean(),
  lastNotifiedAt: timestamp.nullable(),
  lastMatchAt: timestamp.nullable(),
  createdAt: timestamp,
});
export type Alert = z.infer<typeof alertSchema>;

export const matchSchema = z.object({
  alertId: z.string(),
  /** The alert's keywords. */
  keywords: z.string(),
  post: postSchema,
  /** The keyword only sits inside an unrelated word, so nobody was notified. */
  loose: z.boolean(),
  /** The post's words that matched, as written there. Empty for an alert without keywords. */
  word: z.string(),
  available: z.boolean(),
  createdAt: timestamp,
});
export type Match = z.infer<typeof matchSchema>;

export const alertFields = z.object({
  keywords: keywordsField.optional(),
  exclude: keywordsField.optional(),
  similar: z.boolean().optional(),
  category: z.enum(CATEGORIES).nullish(),
  types: z
    .array(z.enum(POST_TYPES))
    .min(1, refusal('alert_types_required'))
    .overwrite(types => [...new Set(types)])
    .optional(),
  radiusKm: radiusKm.optional(),
  enabled: z.boolean().optional(),
});

/** Why an alert cannot look for these keywords, for form and server alike. */
export function keywordRefusal(keywords: string, category?: Category | null): ErrorCode | null {
  const words = keywords.split(/[\s,;]+/).filter(Boolean);
  if (words.length > MOST_KEYWORDS) return 'too_many_keywords';
  if (keywords.trim() === '') return category ? null : 'keywords_required';
  return isOnlyFiller(keywords) ? 'keywords_only_filler' : null;
}

export const newAlertSchema = alertFields.extend({
  id: id.optional(),
  /** Ties the alert to one of my Wanted posts. */
  postId: id.nullish(),
  /** One of my alerts to delete in the same step, to make room. */
  replaces: id.optional(),
});
export type NewAlert = z.input<typeof newAlertSchema>;

const previewQuery = feedQuerySchema.pick({ geohash5: true, radiusKm: true, cursor: true }).extend({
  q: keywordsField,
  /** For a page shorter than others. */
  limit: z.coerce.number<number | string>().int().min(1).max(LIMITS.pageSize).optional(),
});

export const alertRoutes = {
  alerts: {
    method: 'GET',
    path: '/alerts',
    access: 'neighbour',
    summary: 'My search alerts, newest first',
    response: pageOf(alertSchema),
  },
  createAlert: {
    method: 'POST',
    path: '/alerts',
    access: 'neighbour',
    summary: 'Save a search alert; posts that exist already are listed without a push',
    body: newAlertSchema,
    response: alertSchema,
  },
  updateAlert: {
    method: 'PATCH',
    path: '/alerts/:id',
    access: 'neighbour',
    summary: 'Edit my alert, or switch it on or off',
    params: idParams,
    body: alertFields,
    response: alertSchema,
  },
  deleteAlert: {
    method: 'DELETE',
    path: '/alerts/:id',
    access: 'neighbour',
    summary: 'Delete my alert',
    params: idParams,
    response: acknowledged,
  },
  matches: {
    method: 'GET',
    path: '/matches',
    access: 'neighbour',
    summary: 'Posts that my alerts matched, each once, newest match first',
    query: pageQuery.extend({ alertId: id.optional(), loose: queryFlag.optional() }),
    response: pageOf(matchSchema),
  },
  dismissMatch: {
    method: 'DELETE',
    path: '/matches/:postId',
    access: 'neighbour',
    summary: '"Not interested": take a post off my matches for good',
    params: z.object({ postId: id }),
    response: acknowledged,
  },
  previewOffers: {
    method: 'GET',
    path: '/previews/offers',
    access: 'neighbour',
    summary: 'Offers nearby that an alert with the keywords `q` would match',
    query: previewQuery,
    response: pageOf(postSchema),
  },
  previewWanted: {
    method: 'GET',
    path: '/previews/wanted',
    access: 'neighbour',
    summary: 'Wanted posts nearby that ask for the thing titled `q`; never private alerts',
    query: previewQuery.extend({ groupId: id.optional() }),
    response: pageOf(postSchema),
  },
} as const satisfies RouteTable;
