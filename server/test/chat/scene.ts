import { openTown } from '../support';
import { ask } from '../support/chat';

/** Ada offers a chair and Ben has asked for it. Cleo has done nothing yet. */
export async function scene(fields = {}) {
  const town = await openTown();
  const ada = await town.signUp({ name: 'Ada' });
  const ben = await town.signUp({ name: 'Ben' });
  const cleo = await town.signUp({ name: 'Cleo' });
  const post = await ada.post(fields);
  const chat = await ask(ben, post.id);
  return { town, ada, ben, cleo, post, chat, inChat: { id: chat }, params: { id: post.id } };
}
