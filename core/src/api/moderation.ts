import * as z from 'zod';
import { idParams, pageOf, pageQuery, timestamp } from '../fields';
import { personSchema } from './accounts';
import type { RouteTable } from './route';
import { REPORT_REASONS, reportReason, reportSchema } from './safety';

/** A post stays hidden while any action of these kinds stands. */
export const HIDING_KINDS = ['autoHide', 'hide', 'groupHide'] as const;
export type HidingKind = (typeof HIDING_KINDS)[number];

export const PLACE_ACTION_KINDS = ['approvePlace', 'rejectPlace', 'editPlace'] as const;

export const ACTION_KINDS = [...HIDING_KINDS, 'suspend', 'dismiss', ...PLACE_ACTION_KINDS] as const;
export type ActionKind = (typeof ACTION_KINDS)[number];

/** What the reporter saw, whatever its author has changed since. */
export const snapshotSchema = z.object({
  title: z.string(),
  text: z.string(),
  photoKeys: z.array(z.string()),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const queuedReportSchema = reportSchema.extend({
  reporter: personSchema,
  /** The author of what was reported. */
  subject: personSchema,
  subjectSuspended: z.boolean(),
  postHidden: z.boolean(),
  /** Null once it has been erased. */
  snapshot: snapshotSchema.nullable(),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

export const actionSchema = z.object({
  id: z.string(),
  kind: z.enum(ACTION_KINDS),
  /** Null where three reports hid a post. */
  actor: personSchema.nullable(),
  subject: personSchema.nullable(),
  targetId: z.string(),
  /** The reported title or the place's name; empty where moderators may not see it. */
  label: z.string(),
  reason: z.enum(REPORT_REASONS).nullable(),
  createdAt: timestamp,
  undoneAt: timestamp.nullable(),
});
export type ModerationAction = z.infer<typeof actionSchema>;

const settlesReport = {
  method: 'POST',
  access: 'moderator',
  params: idParams,
  response: actionSchema,
} as const;

/** The reason that the person is told; it defaults to the report's. */
const verdict = z.object({ reason: reportReason.optional() });

export const moderationRoutes = {
  openReports: {
    method: 'GET',
    path: '/moderation/reports',
    access: 'moderator',
    summary: 'Open reports, oldest first, except those about me',
    query: pageQuery,
    response: pageOf(queuedReportSchema),
  },
  hideReported: {
    ...settlesReport,
    path: '/moderation/reports/:id/hide',
    summary: 'Hide the reported post and close all its reports',
    body: verdict,
  },
  suspendReported: {
    ...settlesReport,
    path: '/moderation/reports/:id/suspend',
    summary: 'Suspend the author and close all reports on this target',
    body: verdict,
  },
  dismissReport: {
    ...settlesReport,
    path: '/moderation/reports/:id/dismiss',
    summary: 'Dismiss all reports on this target; a post that they hid returns',
  },
  moderationLog: {
    method: 'GET',
    path: '/moderation/actions',
    access: 'moderator',
    summary: 'Every action taken, newest first, except those about me',
    query: pageQuery,
    response: pageOf(actionSchema),
  },
  undoAction: {
    method: 'POST',
    path: '/moderation/actions/:id/undo',
    access: 'moderator',
    summary: 'Undo an action; the reports that it closed open again',
    params: idParams,
    response: actionSchema,
  },
} as const satisfies RouteTable;
