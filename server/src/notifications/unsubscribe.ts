import { timingSafeEqual } from 'node:crypto';
import type { Locale } from '@giveaway/core';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../platform/context';
import { found } from '../platform/records';

const WORDING = {
  en: {
    ask: 'Stop mails about matches and messages?',
    button: 'Stop these mails',
    done: 'You will get no more mails about matches and messages.',
    hint: 'Sign-in codes still arrive. You can turn mails on again in the app, under Settings.',
  },
  de: {
    ask: 'Keine E-Mails mehr zu Treffern und Nachrichten?',
    button: 'E-Mails abbestellen',
    done: 'Du bekommst keine E-Mails mehr zu Treffern und Nachrichten.',
    hint: 'Anmeldecodes kommen weiterhin an. In den Einstellungen der App kannst du die E-Mails wieder einschalten.',
  },
};

function page(locale: Locale, subscribed: boolean): string {
  const { ask, button, done, hint } = WORDING[locale];
  return `<!doctype html><html lang="${locale}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>Giveaway</title>
<style>:root{color-scheme:light dark;font:17px/1.5 system-ui}main{max-width:28em;margin:15vh auto;padding:20px}
h1{font-size:22px}button{width:100%;min-height:52px;border:0;border-radius:26px;font:600 16px system-ui;color:Canvas;background:CanvasText}</style>
<main><h1>${subscribed ? ask : done}</h1><p>${hint}</p>
${subscribed ? `<form method="post"><button>${button}</button></form>` : ''}</main></html>`;
}

const signatureFor = (ctx: Context, userId: string): string => ctx.keyedHash('unsubscribe', userId);

export function unsubscribeUrl(ctx: Context, userId: string): string {
  return `${ctx.publicUrl}/unsubscribe/${userId}/${signatureFor(ctx, userId)}`;
}

function isSigned(ctx: Context, userId: string, signature: string): boolean {
  const [given, expected] = [Buffer.from(signature), Buffer.from(signatureFor(ctx, userId))];
  return given.length === expected.length && timingSafeEqual(given, expected);
}

/** One-click unsubscribe by RFC 8058. Mail scanners follow links, so only a POST changes anything. */
export async function serveUnsubscribe(ctx: Context, fastify: FastifyInstance): Promise<void> {
  await fastify.register(async scope => {
    // Mail programs post either kind of form, and the address alone says all that is needed.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'string' }, async () => null);
    scope.route<{ Params: { userId: string; signature: string } }>({
      method: ['GET', 'POST'],
      url: '/unsubscribe/:userId/:signature',
      schema: { hide: true },
      async handler({ method, params }, reply) {
        const id = found(isSigned(ctx, params.userId, params.signature) ? params.userId : null);
        if (method === 'POST') {
          await ctx.db.updateTable('users').set({ notifyEmail: 0 }).where('id', '=', id).execute();
        }
        const { locale, notifyEmail } = found(
          await ctx.db
            .selectFrom('users')
            .select(['locale', 'notifyEmail'])
            .where('id', '=', id)
            .executeTakeFirst(),
        );
        reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
        return page(locale, notifyEmail === 1);
      },
    });
  });
}
