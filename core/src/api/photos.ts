import * as z from 'zod';
import { id } from '../fields';
import type { RouteTable } from './route';

export const PHOTO_FIELD = 'photo';
export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const photoRoutes = {
  uploadPhoto: {
    method: 'POST',
    path: '/photos',
    access: 'session',
    summary: 'Upload a JPEG, PNG, WebP or HEIC as the multipart field "photo"',
    query: z.object({ id: id.optional() }),
    response: z.object({ key: z.string() }),
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:key',
    access: 'session',
    summary: 'A photo as JPEG, for those who may see what it belongs to',
    params: z.object({ key: id }),
    query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
  },
} as const satisfies RouteTable;
