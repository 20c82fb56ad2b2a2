import { expect, test } from 'vitest';
import { openTown } from '../support';

const fingerprint = Array(32).fill('a1').join(':');

async function associationFiles(env) {
  const town = await openTown(env);
  const read = async file => (await fetch(`${town.url}/.well-known/${file}`)).json();
  return {
    apple: await read('apple-app-site-association'),
    android: await read('assetlinks.json'),
  };
}

test('the named apps may open links to posts', async () => {
  const { apple, android } = await associationFiles({
    IOS_APP_IDS: 'ABCDE12345.org.example.app, ABCDE12345.org.example.app.staging',
    ANDROID_APP_IDS: 'org.example.app',
    ANDROID_CERT_SHA256: fingerprint,
  });
  expect(apple.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.org.example.app'], components: [{ '/': '/posts/*' }] },
    { appIDs: ['ABCDE12345.org.example.app.staging'], components: [{ '/': '/posts/*' }] },
  ]);
  expect(android).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.app',
        sha256_cert_fingerprints: [fingerprint.toUpperCase()],
      },
    },
  ]);
});

test('without settings no app may', async () => {
  expect(await associationFiles({})).toEqual({ apple: { applinks: { details: [] } }, android: [] });
});

test.each([
  [{ IOS_APP_IDS: 'org.example.app' }, /^IOS_APP_IDS: must be a team id/],
  [{ ANDROID_APP_IDS: 'org.example.app' }, /^ANDROID_CERT_SHA256: is needed/],
  [{ ANDROID_CERT_SHA256: 'a1:a1' }, /^ANDROID_CERT_SHA256: must be/],
])('%o stops start-up', async (env, message) => {
  await expect(openTown(env)).rejects.toThrow(message);
});
