import { expect, expectAccessible, test } from './support';

const email = 'ada@example.org';
const button = (page, name) => page.getByRole('button', { name, exact: true });

async function askForCode(page, address = email) {
  await button(page, 'Continue with e-mail').click();
  await page.getByLabel('E-mail address').fill(address);
  await button(page, 'Send code').click();
}

async function enterCode(page, town) {
  const input = page.getByLabel('Sign-in code');
  await input.waitFor();
  await input.fill(await town.codeFor(email));
}

test('check 1: a fresh install signs in, completes setup and sees the empty Home', async ({
  town,
  openApp,
}) => {
  const page = await openApp();
  await expect(page.getByText('Good things, just next door')).toBeVisible();
  await expectAccessible(page);
  await askForCode(page);
  await page.getByLabel('Sign-in code').waitFor();
  await expectAccessible(page);
  await enterCode(page, town);

  await page.getByLabel('Display name').fill('A');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Name needs 2–30 characters');
  await expectAccessible(page);
  await page.getByLabel('Display name').fill('Ada');
  await button(page, 'Continue').click();

  await page.getByText('Where is home?').waitFor();
  await page.reload();
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a place');
  await page.getByRole('searchbox').fill('San Francisco');
  await page
    .getByRole('button', { name: /^San Francisco/ })
    .first()
    .click();
  await expect(button(page, '5 km')).toHaveAttribute('aria-pressed', 'true');
  await expectAccessible(page);
  await button(page, 'Continue').click();

  await button(page, 'Get started').click();
  await expect(page.getByRole('alert')).toHaveText('Please confirm the safety tips and rules');
  await expectAccessible(page);
  await page.getByRole('checkbox').press('Space');
  await button(page, 'Get started').click();

  await expect(page.getByText('Nothing nearby yet – be the first to post')).toBeVisible();
  await expect(page.getByText('Posts within 5 km')).toBeVisible();
  await expect(button(page, 'Create')).toBeVisible();
  await expectAccessible(page);
});

test('a wrong code, then an expired one, is refused on Welcome', async ({ town, openApp }) => {
  const page = await openApp();
  await askForCode(page);
  const input = page.getByLabel('Sign-in code');
  await input.waitFor();
  await input.fill((await town.codeFor(email)) === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await town.advance(11 * 60_000);
  await enterCode(page, town);
  await expect(page.getByRole('alert')).toContainText('That code has expired');
  await expect(input).toBeEmpty();
});

test('a suspended account is refused on Welcome', async ({ town, openApp }) => {
  const { id } = await town.signUp({ email });
  await town.ctx.db
    .updateTable('users')
    .set({ status: 'suspended' })
    .where('id', '=', id)
    .execute();
  await town.advance(60_000);
  const page = await openApp();
  await askForCode(page);
  await enterCode(page, town);
  await expect(page.getByRole('alert')).toContainText('This account is suspended');
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
});

test('a slow call shows progress, gives up after 15 s and can be tried again', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.clock.install();
  await page.route('**/api/auth/code', () => {}, { times: 1 });
  await askForCode(page);
  await expect(button(page, 'Send code')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toHaveText('That took too long. Please try again.');
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
});

test('a link to a post opens it after sign-in, with Home behind it', async ({ town, openApp }) => {
  const post = await (await town.signUp({ email })).post({ title: 'Oak chair' });
  await town.advance(60_000);
  const page = await openApp(undefined, `/posts/${post.id}`);
  await askForCode(page);
  await enterCode(page, town);
  await expect(page.getByRole('heading', { name: 'Oak chair' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('searchbox', { name: 'Search nearby' })).toBeVisible();
});
