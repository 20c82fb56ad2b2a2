import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';

const ISSUERS = { google: 'https://accounts.google.com', apple: 'https://appleid.apple.com' };

/** A stand-in for Google and Apple, with keys of its own. */
export async function openIdentityProvider() {
  const signing = await generateKeyPair('RS256');
  const appleKey = await generateKeyPair('ES256', { extractable: true });
  const revoked: string[] = [];
  const outage = { isOn: false };
  const token = (provider: keyof typeof ISSUERS, claims: object, key = signing.privateKey) =>
    new SignJWT({
      iss: ISSUERS[provider],
      aud: `${provider}-web`,
      sub: 'subject',
      exp: Math.floor(Date.now() / 1000) + 3600,
      email: 'test.person@gmail.com',
      email_verified: 'true',
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(key);

  const server = createServer(async (request, response) => {
    if (outage.isOn) return response.writeHead(503).end();
    const { pathname, searchParams } = new URL(request.url!, 'http://provider');
    const { nonce, state, redirect_uri } = Object.fromEntries(searchParams);
    if (pathname === '/o/oauth2/v2/auth') {
      const location = `${redirect_uri}#state=${state}&id_token=${await token('google', { nonce })}`;
      return response.writeHead(302, { location }).end();
    }
    if (pathname === '/auth/authorize') {
      const fields = {
        state,
        code: 'code',
        id_token: await token('apple', { nonce }),
        user: '{"name":{"firstName":"Ann"}}',
      };
      const inputs = Object.entries(fields).map(
        ([name, value]) => `<input name=${name} value='${value}'>`,
      );
      return response
        .writeHead(200, { 'content-type': 'text/html' })
        .end(
          `<form method=post action="${redirect_uri}">${inputs.join('')}<button>Allow</button></form>`,
        );
    }
    if (request.method === 'GET')
      return response.end(JSON.stringify({ keys: [await exportJWK(signing.publicKey)] }));
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    await jwtVerify(form.client_secret!, appleKey.publicKey, {
      issuer: 'TEAM',
      subject: form.client_id,
      audience: ISSUERS.apple,
    });
    if (form.token) revoked.push(form.token);
    return response.end(JSON.stringify({ refresh_token: `refresh-${form.code}` }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const env = {
    IDENTITY_TEST_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    GOOGLE_WEB_CLIENT_ID: 'google-web',
    APPLE_WEB_CLIENT_ID: 'apple-web',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: await exportPKCS8(appleKey.privateKey),
  };
  return { env, token, revoked, outage, close: () => void server.close().closeAllConnections() };
}
