import { MINUTE_MS } from '@giveaway/core';
import { expect, test } from 'vitest';
import { Client, emptyDatabase, openTown, scratchFolder, signUp, spawnServer } from '../support';

test('a server killed right after saving a post still notifies, exactly once', async () => {
  const env = { ...(await emptyDatabase()), DATA_DIR: await scratchFolder() };
  const server = await spawnServer(env);
  const [giver, seeker] = [await signUp(server), await signUp(server)];
  await seeker.call('createAlert', { body: { keywords: 'bike', radiusKm: 10 } });
  const post = await giver.post({ title: 'Kids bike' });
  await server.stop('SIGKILL');

  const town = await openTown(env);
  await town.advance(MINUTE_MS);
  const { items } = await new Client(town, seeker.token).call('notifications');
  expect(items).toMatchObject([{ kind: 'alert', postId: post.id }]);
});
