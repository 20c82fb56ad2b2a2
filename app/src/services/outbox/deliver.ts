import { ApiError } from '@giveaway/core';
import { changeDraft, isOutgoing, removeDraft, type Draft } from '../../stores/drafts.store';
import { useSession } from '../../stores/session.store';
import { api, hasCode, isOnline, isRefusal, queryClient, queryKey, type Output } from '../api';
import { forgetPhotos, withPhotos } from '../photos';

export type Published = Output<'createPost'>;

export type Delivery =
  | { state: 'published'; post: Published }
  | { state: 'queued' | 'waitingForSlot' | 'refused'; error: ApiError };

const underWay = new Set<string>();

/** The server never looked at the post, so it is as open as before whether it has it. */
const wasTurnedAway = (error: unknown): boolean =>
  !isRefusal(error) || hasCode(error, 'signed_out', 'suspended');

async function create(draft: Draft): Promise<Published | undefined> {
  if (useSession.getState().me?.id !== draft.accountId) throw new ApiError('signed_out');
  if (!isOnline()) throw new ApiError('offline');
  // The stored draft counts: it may have been taken back or deleted while its photos went up.
  const stored = await changeDraft(draft, now => (isOutgoing(now) ? { unconfirmed: true } : {}));
  if (!stored || !isOutgoing(stored)) return undefined;
  try {
    return await api('createPost', { body: { ...stored.post, id: stored.id } });
  } catch (error) {
    if (!wasTurnedAway(error)) await changeDraft(draft, () => ({ unconfirmed: false }));
    throw error;
  }
}

async function attempt(draft: Draft): Promise<Delivery | undefined> {
  try {
    const post = await withPhotos(draft.post.photoKeys, () => create(draft));
    if (!post) return undefined;
    if (useSession.getState().me?.id === draft.accountId) {
      queryClient.setQueryData(queryKey('getPost', { params: { id: post.id } }), post);
    }
    await removeDraft(draft);
    void forgetPhotos(draft.post.photoKeys);
    return { state: 'published', post };
  } catch (cause) {
    const error = cause instanceof ApiError ? cause : new ApiError('photo_unknown', 'photoKeys');
    const refusal = error.code === 'post_limit' ? 'waitingForSlot' : 'refused';
    const state = wasTurnedAway(error) ? 'queued' : refusal;
    await changeDraft(draft, now => (isOutgoing(now) ? { state, problem: error.code } : {}));
    return { state, error };
  }
}

/** One try at publishing. It gives nothing for a draft that has left the queue meanwhile. */
export function deliver(draft: Draft): Promise<Delivery | undefined> {
  underWay.add(draft.id);
  return attempt(draft).finally(() => underWay.delete(draft.id));
}

export const isUnderWay = (draft: Draft): boolean => underWay.has(draft.id);
