import { APPLE_RETURN_PATH, PROVIDERS } from '@giveaway/core';
import type { FastifyInstance } from 'fastify';
import { rememberInBrowser } from '../accounts/sessions';
import type { Api } from '../http/api';
import { signal } from '../platform/signal';
import { accountDeleted } from '../safety/events';
import { readProviders } from './providers';
import { issueNonce, NONCE_LIFE_MS, signInAs, spendNonce } from './sign-in';
import { redeemAppleCode, revokeAppleToken, verifyToken } from './tokens';

const revoke = signal<{ clientId: string; refreshToken: string }>('identity.revoke');

/** Apple posts a form. It goes on to the app in the fragment, which no server or log receives. */
async function relayAppleForm(scope: FastifyInstance): Promise<void> {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string', bodyLimit: 12_000 },
    (_request, body, done) => done(null, body),
  );
  scope.post<{ Body?: string }>(APPLE_RETURN_PATH, { schema: { hide: true } }, (request, reply) =>
    reply.redirect(`/#${new URLSearchParams(request.body)}`, 303),
  );
}

export function registerIdentity({ ctx, fastify, route }: Api): void {
  const providers = readProviders(ctx.env);
  fastify.register(relayAppleForm);

  route('signInProviders', async ({ query }) => ({
    providers: PROVIDERS.flatMap(provider => {
      const { clientIds, authorizationEndpoint, tokenEndpoint } = providers[provider];
      const clientId = clientIds[query.platform];
      return clientId ? { provider, clientId, authorizationEndpoint, tokenEndpoint } : [];
    }),
  }));

  route('signInNonce', () => ctx.transact(issueNonce));

  route('signInWithProvider', async ({ body, reply }) => {
    const claims = await verifyToken(providers[body.provider], body.idToken, ctx.now());
    await ctx.transact(tx => spendNonce(tx, claims.nonce));
    const refreshToken =
      body.provider === 'apple'
        ? await redeemAppleCode(
            providers,
            claims.aud,
            body.code ?? '',
            ctx.publicUrl + APPLE_RETURN_PATH,
          )
        : null;
    const session = await ctx.transact(tx => signInAs(tx, claims, body, refreshToken));
    rememberInBrowser(ctx, reply, session);
    return session;
  });

  ctx.events.on(accountDeleted, async ({ userId }, tx) => {
    const gone = await tx.db
      .deleteFrom('identities')
      .where('userId', '=', userId)
      .returningAll()
      .execute();
    for (const { clientId, refreshToken } of gone) {
      if (refreshToken) await tx.enqueue(revoke, { clientId, refreshToken });
    }
  });
  ctx.jobs.handle(revoke, ({ clientId, refreshToken }) =>
    revokeAppleToken(providers, clientId, refreshToken),
  );
  ctx.jobs.every('nonces.forget', NONCE_LIFE_MS, async () => {
    await ctx.db.deleteFrom('signInNonces').where('expiresAt', '<=', ctx.now()).execute();
  });
}
