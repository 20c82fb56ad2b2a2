import { expect, test } from 'vitest';
import { openTown, TOWN_CENTRE } from '../support';
import { ask } from '../support/chat';
import { openSocket } from '../support/socket';
import { block, groupOf, moderatorOf, report, suspend } from '../trust/support';

const PUBLIC = ['public'];
const BOTH = ['public', 'group'];

/** Which of the owner's two active posts each viewer may see. */
const MAY_SEE = {
  owner: BOTH,
  stranger: PUBLIC,
  member: BOTH,
  pending: PUBLIC,
  removed: PUBLIC,
  blocker: [],
  blocked: [],
  suspended: [],
  moderator: PUBLIC,
  signedOut: [],
};

const { lat, lng } = TOWN_CENTRE;
const box = { south: lat - 0.05, north: lat + 0.05, west: lng - 0.05, east: lng + 0.05 };

const lists = (name, input?) => async (viewer, post) =>
  (await (await viewer.send(name, input)).text()).includes(post.id);

/** What may not be seen answers like what does not exist. */
const opens = (name, inputOf) => async (viewer, post) => {
  const outcome = await viewer.outcome(name, inputOf(post));
  expect(outcome).toMatch(/^(200|404 not_found|401 signed_out|403 suspended)$/);
  return outcome === '200';
};

const WAYS = {
  feed: lists('feed'),
  map: lists('mapPosts', { query: box }),
  search: lists('feed', { query: { q: 'chair' } }),
  detail: opens('getPost', post => ({ params: post })),
  photo: opens('getPhoto', post => ({ params: { key: post.photoKeys[0] } })),
};

/** Nobody gets these for a post of their own. */
const WAYS_FOR_OTHERS = {
  preview: lists('previewOffers', { query: { q: 'chair' } }),
  match: lists('matches'),
  notification: async (viewer, post) =>
    (await (await viewer.send('notifications')).text()).includes(post.title),
  chat: opens('startConversation', post => ({ body: { postId: post.id } })),
  report: opens('createReport', post => ({
    body: { targetType: 'post', targetId: post.id, reason: 'spam' },
  })),
};

/** Everyone starts as a member with an alert and an open socket, and then becomes what they are. */
async function scene(when) {
  const town = await openTown();
  const people = { signedOut: town.stranger, moderator: await moderatorOf(town) };
  for (const name of Object.keys(MAY_SEE)) people[name] ??= await town.signUp({ name });
  const { owner, member, pending, removed, blocker, blocked, suspended, moderator } = people;
  const group = await groupOf(
    town,
    [owner, member, removed, blocker, blocked, suspended],
    [pending],
  );
  const sockets = {};
  for (const [name, person] of Object.entries(people)) {
    if (!person.token) continue;
    await person.call('createAlert', { body: { keywords: 'chair', radiusKm: 5 } });
    sockets[name] = await openSocket(town, person);
  }

  async function exclude() {
    await town.ctx.db
      .updateTable('memberships')
      .set({ status: 'removed' })
      .where('userId', '=', removed.id)
      .execute();
    await block(blocker, owner);
    await block(owner, blocked);
    await suspend(moderator, suspended);
  }
  if (when === 'before') await exclude();
  const posts = {
    public: await owner.post({ title: 'Red chair' }),
    group: await owner.post({ title: 'Secret chair', groupId: group.id }),
  };
  await town.settle();
  if (when === 'after') await exclude();
  await town.settle();
  return { town, people, posts, sockets };
}

async function whoSees(people, posts, sees) {
  const seen = {};
  for (const name of Object.keys(MAY_SEE)) {
    seen[name] = [];
    for (const [audience, post] of Object.entries(posts)) {
      if (await sees(people[name], post, name)) seen[name].push(audience);
    }
  }
  return seen;
}

const exceptOwner =
  (people, sees) =>
  (viewer, ...rest) =>
    viewer !== people.owner && sees(viewer, ...rest);
const NOBODY = Object.fromEntries(Object.keys(MAY_SEE).map(name => [name, []]));

test.each(['before', 'after'])(
  'every viewer by every way to read, shut out %s the posts appeared',
  async when => {
    const { town, people, posts } = await scene(when);
    const { report: byReport, ...others } = WAYS_FOR_OTHERS;
    for (const [way, sees] of Object.entries(WAYS)) {
      expect.soft(await whoSees(people, posts, sees), way).toEqual(MAY_SEE);
    }
    for (const [way, sees] of Object.entries(others)) {
      expect
        .soft(await whoSees(people, posts, exceptOwner(people, sees)), way)
        .toEqual({ ...MAY_SEE, owner: [] });
    }

    const profile = opens('getUser', () => ({ params: { id: people.owner.id } }));
    const seesOwner = Object.fromEntries(
      Object.entries(MAY_SEE).map(([name, seen]) => [name, seen.slice(0, 1)]),
    );
    expect(await whoSees(people, { public: posts.public }, profile)).toEqual(seesOwner);

    // Reports are withdrawn at once, or the third would hide the post.
    const reports = async (viewer, post) => {
      const accepted = await byReport(viewer, post);
      await town.ctx.db.deleteFrom('reports').execute();
      return accepted;
    };
    expect(await whoSees(people, posts, exceptOwner(people, reports))).toEqual({
      ...MAY_SEE,
      owner: [],
    });
  },
);

test('sockets carry a post only to those who may see it, and a chat only to its two people', async () => {
  const { town, people, posts, sockets } = await scene('before');
  const conversation = { id: await ask(people.member, posts.public.id, { text: 'Between us' }) };
  await town.settle();
  const heard = {};
  for (const [name, socket] of Object.entries(sockets)) {
    if (name !== 'suspended') await socket.received('none');
    heard[name] = JSON.stringify(socket.frames);
  }
  await sockets.suspended.closed;

  const hears = (_viewer, { id }, name) => heard[name]?.includes(id);
  expect(await whoSees(people, posts, exceptOwner(people, hears))).toEqual({
    ...MAY_SEE,
    owner: [],
  });
  const pair = { ...NOBODY, owner: ['chat'], member: ['chat'] };
  for (const sees of [
    hears,
    lists('conversations'),
    opens('messages', params => ({ params })),
    opens('getConversation', params => ({ params })),
  ]) {
    expect(await whoSees(people, { chat: conversation }, sees)).toEqual(pair);
  }
});

test.each(['hidden', 'deleted', 'owner suspended', 'owner deleted'])(
  'nobody else reads a post once it is %s',
  async fate => {
    const { town, people, posts } = await scene('before');
    const { owner, member, moderator } = people;
    if (fate === 'owner suspended') await suspend(moderator, owner);
    if (fate === 'owner deleted') await owner.call('deleteMe');
    for (const post of Object.values(posts)) {
      if (fate === 'deleted') await owner.call('deletePost', { params: post });
      if (fate === 'hidden')
        await moderator.call('hideReported', { params: await report(member, 'post', post.id) });
    }
    await town.settle();
    for (const [way, sees] of Object.entries({ ...WAYS, ...WAYS_FOR_OTHERS })) {
      const throughReport = fate === 'hidden' && way === 'photo' ? { moderator: BOTH } : {};
      expect
        .soft(await whoSees(people, posts, exceptOwner(people, sees)), way)
        .toEqual({ ...NOBODY, ...throughReport });
    }
  },
);
