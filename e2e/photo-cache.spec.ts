import { expect, test } from './support';
import { button, savedForOffline } from './support/posting';

test('a block clears the photos of a first visit from every cache of the browser', async ({
  town,
  openApp,
}) => {
  const [ada, ben] = [await town.signUp({ name: 'Ada' }), await town.signUp()];
  const [key] = (await ada.post({ title: 'Oak chair' })).photoKeys;
  const page = await openApp(ben);
  const photo = page.locator(`img[src*="${key}"]`).first();
  await expect(photo).toBeVisible();
  const url = await photo.getAttribute('src');
  await savedForOffline(page);
  await expect.poll(() => page.evaluate(`caches.match('${url}').then(Boolean)`)).toBe(true);

  await ben.call('blockUser', { params: { userId: ada.id } });
  await expect(button(page, /^Oak chair/)).toBeHidden();
  await expect.poll(() => page.evaluate(`caches.match('${url}').then(Boolean)`)).toBe(false);

  // Without the worker, only the browser's own cache could still answer.
  await page.evaluate('navigator.serviceWorker.getRegistration().then(its => its.unregister())');
  await page.goto('/rules');
  expect(await page.evaluate('navigator.serviceWorker.controller')).toBeNull();
  const status = `fetch('${url}', { cache: 'force-cache' }).then(answer => answer.status)`;
  expect(await page.evaluate(status)).toBe(404);
});
