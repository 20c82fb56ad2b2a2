import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { ApiError, HOUR_MS, LIMITS, PHOTO_FIELD } from '@giveaway/core';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { found } from '../platform/records';
import { photoVisibleTo } from '../visibility/photos';
import { assertMayUpload, isAlreadyStored, storePhoto, sweepPhotos } from './storage';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) throw new ApiError('photo_type', PHOTO_FIELD);
  try {
    const file = await request.file();
    if (file?.fieldname !== PHOTO_FIELD) throw new ApiError('photo_required', PHOTO_FIELD);
    return await file.toBuffer();
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    const tooLarge = cause instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new ApiError(tooLarge ? 'photo_too_large' : 'photo_damaged', PHOTO_FIELD, { cause });
  }
}

export async function registerPhotos({ ctx, fastify, route }: Api): Promise<void> {
  await fastify.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 1000 },
  });

  route('uploadPhoto', async ({ viewer, query, request }) => {
    const key = query.id ?? randomUUID();
    const isStored = await isAlreadyStored(ctx, key, viewer.id);
    if (!isStored) await assertMayUpload(ctx, viewer.id, key);
    const upload = await readUpload(request);
    if (!isStored) await storePhoto(ctx, key, viewer.id, upload);
    return { key };
  });

  route('getPhoto', async ({ viewer, params, query, reply }) => {
    const { key } = found(
      await ctx.db
        .selectFrom('photos')
        .select('key')
        .where('key', '=', params.key)
        .where(photoVisibleTo(viewer, ctx.now()))
        .executeTakeFirst(),
    );
    const jpeg = found(await ctx.photos.get(key, query.size));
    // The app keeps photos itself, where a block can clear them. It cannot clear an HTTP cache.
    return reply.type('image/jpeg').header('cache-control', 'private, no-store').send(jpeg);
  });

  ctx.jobs.every('photos.sweep', HOUR_MS, () => sweepPhotos(ctx));
}
