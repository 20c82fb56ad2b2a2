import * as z from 'zod';
import { LOCALES } from '../vocabulary';
import { sessionSchema } from './accounts';
import type { RouteTable } from './route';

export const PROVIDERS = ['google', 'apple'] as const;
export type Provider = (typeof PROVIDERS)[number];
export const CLIENT_PLATFORMS = ['web', 'ios', 'android'] as const;

/** Where Apple posts a browser's sign-in. */
export const APPLE_RETURN_PATH = '/auth/apple/return';

const providerOfferSchema = z.object({
  provider: z.enum(PROVIDERS),
  clientId: z.string(),
  authorizationEndpoint: z.string(),
  tokenEndpoint: z.string(),
});
export type ProviderOffer = z.infer<typeof providerOfferSchema>;

const proofSchema = z.object({
  provider: z.enum(PROVIDERS),
  idToken: z.string().max(8000),
  /** Apple's authorization code, which buys the token that is revoked on deletion. */
  code: z.string().max(2000).nullish(),
  /** Apple tells the name only once, and outside its token. */
  name: z.string().max(500).nullish(),
});
export type ProviderProof = z.infer<typeof proofSchema>;

export const identityRoutes = {
  signInProviders: {
    method: 'GET',
    path: '/auth/providers',
    access: 'public',
    summary: 'The sign-in providers that are set up for a platform',
    query: z.object({ platform: z.enum(CLIENT_PLATFORMS).default('web') }),
    response: z.object({ providers: z.array(providerOfferSchema) }),
  },
  signInNonce: {
    method: 'POST',
    path: '/auth/nonce',
    access: 'public',
    summary: 'A value for the provider to sign; it works once, for ten minutes',
    response: z.object({ nonce: z.string() }),
  },
  signInWithProvider: {
    method: 'POST',
    path: '/auth/provider',
    access: 'public',
    summary: 'Trade a Google or Apple identity token for a session',
    body: proofSchema.extend({ locale: z.enum(LOCALES).optional() }),
    response: sessionSchema,
  },
} as const satisfies RouteTable;
