import rateLimit from '@fastify/rate-limit';
import { ApiError, HOUR_MS, MINUTE_MS, routeUrl } from '@giveaway/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Api } from '../http/api';
import type { Viewer } from '../http/viewer';
import { parseSettings } from '../platform/settings';

/**
 * Each process counts for itself, in memory, so that a refusal costs no query. Limits that must be
 * exact across processes, such as posts or sign-in codes, are counted in SQL by their features.
 */
export const RATES = {
  // A street party shares one address, and each of its maps loads dozens of tiles.
  address: { max: 30_000, timeWindow: MINUTE_MS },
  reads: { max: 3000, timeWindow: MINUTE_MS },
  changes: { max: 1200, timeWindow: MINUTE_MS },
  exports: { max: 10, timeWindow: HOUR_MS },
} as const;

const REMEMBERED_KEYS = 50_000;
const EXPORT_PATH = routeUrl('exportMe');

const error = 'must be a number above 0';
const settings = z.object({
  RATE_LIMIT_FACTOR: z.coerce.number({ error }).positive({ error }).default(1),
});

type Check = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

const viewerOf = (request: FastifyRequest): Viewer | null => request.getDecorator('viewer');

export async function registerLimits({ ctx, fastify }: Api): Promise<void> {
  const { RATE_LIMIT_FACTOR } = parseSettings(settings, ctx.env);
  await fastify.register(rateLimit, { global: false });

  function limit(name: keyof typeof RATES): Check {
    const options = {
      ...RATES[name],
      max: Math.ceil(RATES[name].max * RATE_LIMIT_FACTOR),
      cache: REMEMBERED_KEYS,
      ...(name !== 'address' && {
        keyGenerator: (request: FastifyRequest) => viewerOf(request)?.id ?? '',
      }),
    };
    const count = fastify.createRateLimit(options);
    return async (request, reply) => {
      const usage = await count(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      reply.header('retry-after', usage.ttlInSeconds);
      throw new ApiError(name === 'exports' ? 'export_limit' : 'too_fast');
    };
  }

  const [reads, changes, exports] = [limit('reads'), limit('changes'), limit('exports')];
  fastify.addHook('onRequest', limit('address'));
  // After the session was checked, and before the body is read.
  fastify.addHook('preParsing', async (request, reply) => {
    if (!viewerOf(request)) return;
    if (request.routeOptions.url === EXPORT_PATH) return exports(request, reply);
    return (request.method === 'GET' ? reads : changes)(request, reply);
  });
}
