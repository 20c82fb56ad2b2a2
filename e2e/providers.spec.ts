import { openIdentityProvider } from '../server/test/support/identity-provider';
import { expect, test as base } from './support';

const test = base.extend({
  env: async ({ browser: _browser }, use) => {
    const standIn = await openIdentityProvider();
    await use(standIn.env);
    standIn.close();
  },
});

for (const provider of ['Google', 'Apple']) {
  test(`${provider} sign-in returns to the link that was opened`, async ({ town, openApp }) => {
    const person = await town.signUp({ email: 'test.person@gmail.com' });
    const page = await openApp(undefined, `/posts/${(await person.post()).id}`);
    await page.getByRole('button', { name: `Continue with ${provider}` }).click();
    if (provider === 'Apple') await page.getByRole('button', { name: 'Allow' }).click();
    await expect(page.getByRole('heading', { name: 'Wooden chair' })).toBeVisible();
    expect(page.url()).not.toContain('id_token');
  });
}
