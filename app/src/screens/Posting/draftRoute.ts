import type { Draft } from '../../stores/drafts.store';

/** The screen in which a draft is written, as the arguments of a navigation. */
export function draftRoute({ id, post }: Draft): [string, { draftId: string }] {
  return [post.type === 'wanted' ? 'CreateWanted' : 'CreatePost', { draftId: id }];
}
