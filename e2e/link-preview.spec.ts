import { expect, test } from './support';

test('a shared link gives a preview program the app’s name, and nothing of the post', async ({
  town,
}) => {
  const { id } = await (await town.signUp()).post({ title: 'Brass lamp' });
  const link = `${town.url}/posts/${id}?from=chat.example.org`;
  const page = await (await fetch(link)).text();
  expect(page).toContain('<title>Giveaway</title>');
  expect(page).not.toContain('Brass lamp');
  expect((await fetch(link, { method: 'HEAD' })).status).toBe(200);
  for (const path of ['/api/nothing', '/assets/gone.js', '/favicon.ico'])
    expect((await fetch(town.url + path)).status, path).toBe(404);
});
