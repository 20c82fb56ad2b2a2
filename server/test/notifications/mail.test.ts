import { DAY_MS, MINUTE_MS } from '@giveaway/core';
import { expect, it } from 'vitest';
import { openWatching } from './support';

const DUE_MS = 2 * MINUTE_MS + 15_000;

it('mails what is unseen after two minutes, grouped, once, and without chat text', async () => {
  const { town, seeker, giver, openChat, mails } = await openWatching();
  const post = await giver.post({ title: 'Kids bike' });
  await town.advance(MINUTE_MS);
  const chat = await openChat();
  await chat.write('The key is under the mat');
  await chat.write('Or in the shed');
  await town.advance(MINUTE_MS / 2);
  expect(mails()).toEqual([]);

  await town.advance(MINUTE_MS);
  expect(mails()).toMatchObject([
    { to: seeker.email, subject: '2 new messages from Test Giver (and 1 more)' },
  ]);
  const [{ text }] = mails();
  expect(text).toContain(`Oak table\n${town.url}/chats/${chat.id}`);
  expect(text).toMatch(/New match: Kids bike\nFree to collect · [\d.]+ km away/);
  expect(text).toContain(`${town.url}/posts/${post.id}`);
  expect(text).not.toMatch(/the mat\b|shed/);

  await chat.write('Hello?');
  await town.advance(DAY_MS);
  expect(mails()).toHaveLength(1);
});

it('writes in the language of the reader', async () => {
  const { town, seeker, giver, mails } = await openWatching();
  await seeker.call('updateMe', { body: { locale: 'de' } });
  await giver.post({ title: 'Kinderfahrrad' });
  await town.advance(DUE_MS);
  expect(mails()).toMatchObject([
    { subject: 'Neuer Treffer: Kinderfahrrad', text: expect.stringContaining('abbestellen') },
  ]);
});

it.each(
  Object.entries({
    'was seen': ({ seeker }) => seeker.call('markSeen', { body: {} }),
    'may no longer be seen': ({ seeker, giver }) =>
      giver.call('blockUser', { params: { userId: seeker.id } }),
    'is for someone who switched mail off': ({ seeker }) =>
      seeker.call('updateMe', { body: { prefs: { email: false } } }),
  }),
)('mails nothing that %s', async (_, change) => {
  const scene = await openWatching();
  await scene.giver.post({ title: 'Kids bike' });
  expect((await scene.inbox()).unseen).toBe(1);
  await change(scene);
  await scene.town.advance(DUE_MS);
  expect(scene.mails()).toEqual([]);
});

it('holds the eleventh mail of a day back until the cap allows it', async () => {
  const { town, openChat, mails } = await openWatching();
  for (let n = 1; n <= 11; n++) {
    await (await openChat(`Thing ${n}`)).write('Hello');
    await town.advance(DUE_MS);
  }
  expect(mails()).toHaveLength(10);
  await town.advance(DAY_MS);
  expect(mails()).toHaveLength(11);
  expect(mails().at(-1).text).toContain('Thing 11');
});

it('tries again when the mail server is down, also across a restart', async () => {
  const { town, giver, mails } = await openWatching();
  town.ctx.log.level = 'silent';
  town.ctx.mailer.send = () => Promise.reject(new Error('down'));
  await giver.post({ title: 'Kids bike' });
  await town.advance(DUE_MS);
  expect(mails()).toEqual([]);
  await town.restart();
  await town.advance(MINUTE_MS);
  expect(mails()).toHaveLength(1);
});

it('keeps a title on one line of the subject', async () => {
  const { town, giver, mails } = await openWatching();
  await giver.post({ title: 'Bike\r\nBcc: x@example.org <b>' });
  await town.advance(DUE_MS);
  expect(mails()[0].subject).toBe('New match: Bike Bcc: x@example.org <b>');
  expect(Object.keys(mails()[0])).toEqual(['to', 'subject', 'text', 'headers']);
});

it('unsubscribes by one POST of either form, never by a GET or a wrong link', async () => {
  const { town, seeker, giver, mails } = await openWatching();
  await giver.post({ title: 'Kids bike' });
  await town.advance(DUE_MS);
  const [{ headers, text }] = mails();
  const link = headers['List-Unsubscribe'].slice(1, -1);
  const subscribed = async (person = seeker) => (await person.call('getMe')).prefs.email;
  expect(headers['List-Unsubscribe-Post']).toBe('List-Unsubscribe=One-Click');
  expect(text).toContain(link);

  expect(await (await fetch(link)).text()).toContain('<form method="post">');
  for (const wrong of [link.slice(0, -1), link.replace(seeker.id, giver.id)]) {
    expect((await fetch(wrong, { method: 'POST' })).status).toBe(404);
  }
  expect([await subscribed(), await subscribed(giver)]).toEqual([true, true]);

  for (const body of [new URLSearchParams(), new FormData()]) {
    await seeker.call('updateMe', { body: { prefs: { email: true } } });
    body.set('List-Unsubscribe', 'One-Click');
    expect(await (await fetch(link, { method: 'POST', body })).text()).toContain('no more mails');
    expect(await subscribed()).toBe(false);
  }
});
