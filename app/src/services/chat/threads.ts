import { LIMITS, type ApiError, type Message } from '@giveaway/core';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient, queryKey } from '../api';

// A thread is an unbroken run of a conversation's latest messages, oldest first.

const KEPT_MESSAGES = 2 * LIMITS.pageSize;

const threadKey = (id: string): unknown[] => queryKey('messages', { params: { id } });

export function savedThread(id: string): Message[] | undefined {
  return queryClient.getQueryData<Message[]>(threadKey(id));
}

/** Where a gap remains, the older part is dropped: it can be loaded again. */
function joined(...parts: Message[][]): Message[] {
  const byPosition = new Map(parts.flat().map(message => [message.position, message]));
  const run: Message[] = [];
  for (let at = Math.max(0, ...byPosition.keys()); ; at--) {
    const message = byPosition.get(at);
    if (!message) return run.reverse();
    run.push(message);
  }
}

function threadQuery(id: string): UseQueryOptions<Message[], ApiError> {
  return {
    queryKey: threadKey(id),
    queryFn: async () => {
      const after = savedThread(id)?.at(-1)?.position;
      const { items } = await api('messages', { params: { id }, query: { after } });
      return joined(savedThread(id) ?? [], items);
    },
  };
}

/** Shows what was saved, and loads only what came after it. */
export function useThread(id: string): UseQueryResult<Message[], ApiError> {
  return useQuery(threadQuery(id));
}

export async function catchUp(id: string): Promise<void> {
  // An answer that is already on its way may be from before the news.
  await queryClient.cancelQueries({ queryKey: threadKey(id) });
  await queryClient.prefetchQuery(threadQuery(id));
}

export async function takeMessage(message: Message): Promise<void> {
  const { conversationId: id, position } = message;
  const thread = savedThread(id);
  if (!thread || position > (thread.at(-1)?.position ?? 0) + 1) return catchUp(id);
  queryClient.setQueryData(threadKey(id), joined(thread, [message]));
}

export async function loadEarlier(id: string): Promise<void> {
  const cursor = String(savedThread(id)?.[0]?.position ?? 0);
  const { items } = await api('messages', { params: { id }, query: { cursor } });
  queryClient.setQueryData<Message[]>(threadKey(id), thread => thread && joined(items, thread));
}

/** Keeps what is saved for offline use small. */
export function trimThread(id: string): void {
  queryClient.setQueryData<Message[]>(threadKey(id), thread => thread?.slice(-KEPT_MESSAGES));
}

export function forgetThread(id: string): Promise<void> {
  return queryClient.resetQueries({ queryKey: threadKey(id) });
}
