import { openTown } from '../support';
import { moderatorOf, report } from './support';

export async function moderatedTown() {
  const town = await openTown();
  const [owner, visitor] = [
    await town.signUp({ name: 'Olga' }),
    await town.signUp({ name: 'Vic' }),
  ];
  const moderator = await moderatorOf(town);
  const undo = action => moderator.call('undoAction', { params: action });
  const hide = async post =>
    moderator.call('hideReported', { params: await report(visitor, 'post', post.id) });
  const seen = post => owner.call('getPost', { params: post });
  return { town, owner, visitor, moderator, undo, hide, seen, post: await owner.post() };
}
