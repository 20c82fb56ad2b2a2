import { createPrivateKey, type KeyObject } from 'node:crypto';
import type { CLIENT_PLATFORMS, Provider } from '@giveaway/core';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { parseSettings, SettingError, type Environment } from '../platform/settings';

const text = z.string().optional();
const schema = z.object({
  GOOGLE_WEB_CLIENT_ID: text,
  GOOGLE_IOS_CLIENT_ID: text,
  GOOGLE_ANDROID_CLIENT_ID: text,
  APPLE_WEB_CLIENT_ID: text,
  APPLE_IOS_CLIENT_ID: text,
  APPLE_TEAM_ID: text,
  APPLE_KEY_ID: text,
  APPLE_PRIVATE_KEY: text,
  IDENTITY_TEST_URL: z
    .string()
    .regex(/^http:\/\/127\.0\.0\.1:\d+$/, 'must be http://127.0.0.1:PORT')
    .optional(),
});

export interface ProviderSetup {
  clientIds: Partial<Record<(typeof CLIENT_PLATFORMS)[number], string>>;
  issuers: string[];
  authorizationEndpoint: string;
  tokenEndpoint: string;
  keys: JWTVerifyGetKey;
}

export interface AppleKey {
  teamId: string;
  keyId: string;
  key: KeyObject;
}

export interface Providers extends Record<Provider, ProviderSetup> {
  appleKey?: AppleKey;
  appleRevokeEndpoint: string;
}

function readAppleKey(settings: z.infer<typeof schema>): AppleKey | undefined {
  if (!settings.APPLE_WEB_CLIENT_ID && !settings.APPLE_IOS_CLIENT_ID) return undefined;
  const needed = (name: keyof typeof settings): string => {
    if (!settings[name]) throw new SettingError(name, 'is needed with an Apple client id');
    return settings[name];
  };
  const ids = { teamId: needed('APPLE_TEAM_ID'), keyId: needed('APPLE_KEY_ID') };
  const pem = needed('APPLE_PRIVATE_KEY').replaceAll('\\n', '\n');
  try {
    return { ...ids, key: createPrivateKey(pem) };
  } catch (cause) {
    throw new SettingError('APPLE_PRIVATE_KEY', 'must be the text of the .p8 file', cause);
  }
}

export function readProviders(env: Environment): Providers {
  const settings = parseSettings(schema, env);
  const at = (url: string): string =>
    settings.IDENTITY_TEST_URL ? settings.IDENTITY_TEST_URL + new URL(url).pathname : url;
  return {
    google: {
      clientIds: {
        web: settings.GOOGLE_WEB_CLIENT_ID,
        ios: settings.GOOGLE_IOS_CLIENT_ID,
        android: settings.GOOGLE_ANDROID_CLIENT_ID,
      },
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      authorizationEndpoint: at('https://accounts.google.com/o/oauth2/v2/auth'),
      tokenEndpoint: at('https://oauth2.googleapis.com/token'),
      keys: createRemoteJWKSet(new URL(at('https://www.googleapis.com/oauth2/v3/certs'))),
    },
    apple: {
      clientIds: { web: settings.APPLE_WEB_CLIENT_ID, ios: settings.APPLE_IOS_CLIENT_ID },
      issuers: ['https://appleid.apple.com'],
      authorizationEndpoint: at('https://appleid.apple.com/auth/authorize'),
      tokenEndpoint: at('https://appleid.apple.com/auth/token'),
      keys: createRemoteJWKSet(new URL(at('https://appleid.apple.com/auth/keys'))),
    },
    appleKey: readAppleKey(settings),
    appleRevokeEndpoint: at('https://appleid.apple.com/auth/revoke'),
  };
}
