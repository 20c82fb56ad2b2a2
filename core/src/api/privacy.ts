import * as z from 'zod';
import { acknowledged } from '../fields';
import type { RouteTable } from './route';

/** Served outside `/api`, as `/rules?lang=de`. */
export const PUBLIC_PAGES = ['rules', 'privacy', 'imprint', 'delete-account'] as const;
export type PublicPage = (typeof PUBLIC_PAGES)[number];

export const EXPORT_FILE_NAME = 'giveaway-export.zip';

export const privacyRoutes = {
  myFigures: {
    method: 'GET',
    path: '/me/figures',
    access: 'neighbour',
    summary: 'How many things I have passed on and received',
    response: z.object({ given: z.number(), received: z.number() }),
  },
  exportMe: {
    method: 'GET',
    path: '/me/export',
    access: 'session',
    summary: 'All my data as a zip of JSON files and photos',
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    access: 'session',
    summary: 'Delete my account: hidden at once, then purged',
    response: acknowledged,
  },
  crashReporting: {
    method: 'GET',
    path: '/crash-reporting',
    access: 'session',
    summary: 'Where the app sends crash reports; null when the operator has set no DSN',
    response: z.object({ dsn: z.string().nullable() }),
  },
} as const satisfies RouteTable;
