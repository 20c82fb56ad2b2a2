import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LOCALES, PUBLIC_PAGES } from '@giveaway/core';
import { expect, test } from 'vitest';
import { openTown } from '../support';

const read = async (town, path, headers = {}) => (await fetch(town.url + path, { headers })).text();

test('every page is public in both languages, with the contact as plain text', async () => {
  const town = await openTown({ OPERATOR_CONTACT: 'Elm & Co <b>e.V.</b> $& *Berlin*' });
  for (const page of PUBLIC_PAGES) {
    for (const locale of LOCALES) {
      const html = await read(town, `/${page}?lang=${locale}`);
      expect(html).toContain(`<html lang="${locale}">`);
      expect(html).not.toContain('{{');
    }
  }
  expect(await read(town, '/imprint')).toContain(
    'Elm &amp; Co &lt;b&gt;e.V.&lt;/b&gt; $&amp; *Berlin*',
  );
  expect(await read(town, '/privacy')).toContain('A keyed hash of your e-mail address stays.');
  expect(await read(town, '/rules', { 'accept-language': 'de-AT,en' })).toContain('<h1>Regeln');
  expect(await read(town, '/rules?lang="><script>')).not.toContain('script');
});

test('the operator replaces a page with a Markdown file, without a restart', async () => {
  const town = await openTown();
  const folder = join(town.env.DATA_DIR, 'pages');
  await mkdir(folder);
  await writeFile(join(folder, 'rules.md'), '\uFEFF## Be nice\r\n');
  await writeFile(join(folder, 'rules.de.md'), '## Grüß Gott');
  expect(await read(town, '/rules?lang=en')).toContain('<h2>Be nice</h2>');
  expect(await read(town, '/rules?lang=de')).toContain('<h2>Grüß Gott</h2>');
});

test.each([
  [undefined, "connect-src 'self' blob:;", 'sends no crash reports'],
  [
    'https://key@sentry.example.org/7',
    "connect-src 'self' blob: https://sentry.example.org;",
    'a report to Sentry',
  ],
])('app, browser policy and privacy page follow SENTRY_DSN=%s', async (dsn, policy, words) => {
  const town = await openTown({ SENTRY_DSN: dsn });
  expect(await (await town.signUp()).call('crashReporting')).toEqual({ dsn: dsn ?? null });
  const page = await fetch(`${town.url}/privacy`);
  expect(`${page.headers.get('content-security-policy')};`).toContain(policy);
  expect(await page.text()).toContain(words);
});

test.each([
  ['SENTRY_DSN', 'https://sentry.example.org'],
  ['PAGES_DIR', '/no/such/folder'],
  ['RATE_LIMIT_FACTOR', '0'],
])('a wrong %s stops the start and is named', async (name, value) => {
  await expect(openTown({ [name]: value })).rejects.toThrow(new RegExp(`^${name}: must`));
});
