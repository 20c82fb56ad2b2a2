import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true }).first();
const day = (ahead: number) => new Date(Date.now() + ahead * 86_400_000).toISOString().slice(0, 10);

test('check 6: an accepted swap reserves both posts', async ({ town, openApp }) => {
  const [ann, ben] = [await town.signUp({ name: 'Ann' }), await town.signUp({ name: 'Ben' })];
  const wanted = await ann.post({ type: 'swap', wantsInExchange: 'A lamp' });
  const offered = await ben.post({ title: 'Desk lamp' });
  const bens = await openApp(ben, `/posts/${wanted.id}`);
  await button(bens, 'Propose swap').click();
  await button(bens, 'Send proposal').click();
  await expect(text(bens, 'Choose one of your posts')).toBeVisible();
  await bens.getByRole('radio', { name: 'Desk lamp' }).click();
  await expectAccessible(bens);
  await button(bens, 'Send proposal').click();
  await expect(bens).toHaveURL(/chats/);

  const anns = await openApp(ann, bens.url());
  await button(anns, 'Accept').click();
  await expect(text(bens, /^Accepted$/)).toBeVisible();
  for (const { id } of [wanted, offered]) {
    expect((await ann.call('getPost', { params: { id } })).status).toBe('reserved');
    await anns.goto(`/posts/${id}`);
    await expect(text(anns, /Reserved for/i)).toBeVisible();
  }
});

test('check 12: too long a loan is refused; a shorter one runs to its return', async ({
  town,
  openApp,
}) => {
  const [ann, ben] = [await town.signUp({ name: 'Ann' }), await town.signUp({ name: 'Ben' })];
  const { id } = await ann.post({ type: 'lend', title: 'Ladder', maxLendDays: 14 });
  const bens = await openApp(ben, `/posts/${id}`);
  await button(bens, 'Request loan').click();
  await bens.getByLabel('Last day').fill(day(19));
  await button(bens, 'Send request').click();
  await expect(text(bens, 'longer than the owner lends it for')).toBeVisible();
  await expectAccessible(bens);
  await bens.getByLabel('Last day').fill(day(3));
  await button(bens, 'Send request').click();
  await expect(bens).toHaveURL(/chats/);

  const anns = await openApp(ann, `/posts/${id}`);
  for (const step of ['Accept', 'Start loan', 'Mark returned']) await button(anns, step).click();
  await expect(text(bens, /^Returned$/)).toBeVisible();
  expect((await ben.call('getPost', { params: { id } })).status).toBe('active');
});

test('check 9: a group post shows only once the admin has approved', async ({ town, openApp }) => {
  const [ann, ben] = [await town.signUp({ name: 'Ann' }), await town.signUp({ name: 'Ben' })];
  const anns = await openApp(ann, '/groups/new');
  await anns.getByLabel('Name', { exact: true }).fill('Elm Street');
  await button(anns, 'Create group').click();
  await expect(text(anns, 'Nothing posted here yet')).toBeVisible();
  await ann.post({ groupId: (await ann.call('myGroups')).items[0]!.id });

  const home = await openApp(ben);
  await home.getByRole('searchbox').fill('chair');
  await home.waitForResponse(/feed\?.*q=chair/);
  await expect(home.getByText('Wooden chair')).toHaveCount(0);
  const bens = await openApp(ben, '/groups');
  await bens.getByRole('searchbox', { name: 'Find a group by name' }).fill('elm');
  await text(bens, 'Elm Street').click();
  await bens.getByLabel('Message to the admins').fill('I live at number 4');
  await button(bens, 'Ask to join').click();
  await anns.getByRole('tab', { name: 'Requests' }).click();
  await expect(text(anns, 'I live at number 4')).toBeVisible();
  await expectAccessible(anns);
  await button(anns, 'Approve Ben').click();
  await expect(text(home, 'Wooden chair')).toBeVisible();

  await anns.getByRole('tab', { name: 'Members' }).click();
  await button(anns, 'Leave group').click();
  await anns.getByRole('dialog').getByRole('button', { name: 'Leave group' }).click();
  await expect(text(anns, 'You are the last admin')).toBeVisible();
  await button(anns, 'Manage Ben').click();
  await text(anns, 'Remove from group').click();
  await button(anns, 'Remove from group').click();
  await expect(home.getByText('Wooden chair')).toHaveCount(0);
});

test('a repair request is answered and marked repaired', async ({ town, openApp }) => {
  const [ann, ben] = [await town.signUp({ name: 'Ann' }), await town.signUp({ name: 'Ben' })];
  const { id } = await ann.post({ type: 'repair', title: 'Broken toaster', photoKeys: [] });
  const bens = await openApp(ben, `/posts/${id}`);
  await button(bens, 'I can help').click();
  await text(bens, 'I can help with this').click();
  await expect
    .poll(async () => (await ann.call('replies', { params: { id } })).items.length)
    .toBe(1);

  const anns = await openApp(ann, `/posts/${id}`);
  await button(anns, 'Mark repaired').click();
  await anns.getByRole('dialog').getByText('Ben').click();
  await anns.getByRole('dialog').getByRole('button', { name: 'Mark repaired' }).click();
  await expect.poll(() => ben.outcome('rate', { params: { id }, body: { stars: 5 } })).toBe('200');
});
