import { ask } from '../server/test/support/chat';
import { expect, expectAccessible, test } from './support';
import { button, shown } from './support/posting';

const LAPTOP_AT_200_PERCENT = { viewport: { width: 640, height: 400 } };

test('zoomed in, Home folds its filters away unless one is on', async ({ town, openApp }) => {
  const ada = await town.signUp();
  await ada.post({ title: 'Kitchen table' });
  const page = await openApp(ada, '/', LAPTOP_AT_200_PERCENT);
  const card = button(page, /^Kitchen table,/);
  await expect(card).toBeInViewport({ ratio: 0.5 });
  await expect(button(page, 'Lend')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Show filters').click();
  await button(page, 'Lend').click();
  await expect(card).toHaveCount(0);
  await expect(button(page, 'Hide filters')).toHaveCount(0);
  await button(page, 'Lend').click();
  await button(page, 'Hide filters').click();
  await expect(card).toBeInViewport({ ratio: 0.5 });
});

test('zoomed in, a reserved post can be read and handed over', async ({ town, openApp }) => {
  const [ada, ben] = [await town.signUp(), await town.signUp()];
  const chair = await ada.post();
  await ask(ben, chair.id);
  await ada.call('reservePost', { params: chair, body: { userId: ben.id } });
  const page = await openApp(ada, `/posts/${chair.id}`, LAPTOP_AT_200_PERCENT);
  await button(page, 'Replies (1)').waitFor();
  await expect(page.getByRole('heading', { name: 'Wooden chair' })).toBeInViewport({ ratio: 1 });
  await button(page, 'Mark handed over').click();
  await button(page.getByRole('dialog'), 'Mark handed over').click();
  await expect(button(page, 'Send rating')).toBeVisible();
});

test('a sheet stays open when the window shrinks, as it does for a keyboard', async ({
  town,
  openApp,
}) => {
  const [ada, ben] = [await town.signUp(), await town.signUp()];
  const chair = await ada.post();
  await ask(ben, chair.id);
  await ada.call('reservePost', { params: chair, body: { userId: ben.id } });
  const page = await openApp(ada, `/posts/${chair.id}`);
  await button(page, 'Mark handed over').click();
  await page.setViewportSize({ width: 390, height: 420 });
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Mark handed over').click();
  await expect(button(page, 'Send rating')).toBeVisible();
});

test('an arrow leads to the tabs that a narrow screen cuts off', async ({ town, openApp }) => {
  const page = await openApp(await town.signUp(), '/my-posts', {
    locale: 'de-DE',
    viewport: { width: 320, height: 568 },
  });
  await shown(page, 'Aktiv').waitFor();
  await expectAccessible(page);
  await button(page, 'Weitere Reiter').click();
  await expect(page.getByRole('tab', { name: 'Abgelaufen' })).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Weitere Reiter')).toHaveCount(0);
});
