import type { Message, NewMessage } from '@giveaway/core';
import type { Client } from './client';

/** Writes to a post's owner, and returns the conversation's id. */
export async function ask(
  visitor: Client,
  postId: string,
  body: NewMessage = { text: 'Is it still there?' },
): Promise<string> {
  const { id } = await visitor.call('startConversation', { body: { postId } });
  await visitor.call('sendMessage', { params: { id }, body });
  return id;
}

/** The latest page of a conversation, oldest first. */
export async function thread(reader: Client, id: string): Promise<Message[]> {
  return (await reader.call('messages', { params: { id } })).items.reverse();
}

/** The codes of a conversation's system messages, oldest first. */
export async function notices(reader: Client, id: string): Promise<string[]> {
  return (await thread(reader, id)).flatMap(message => message.code ?? []);
}
