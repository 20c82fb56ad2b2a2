import type { Notification, NotificationKind } from '@giveaway/core';
import { StackActions } from '@react-navigation/native';
import type { RootParams } from '../../navigation/types';
import { api, invalidate, type Input } from '../api';
import { navigationRef } from '../navigation.service';

type Destination = { [Name in keyof RootParams]: [Name, RootParams[Name]] }[keyof RootParams];

/** The screen that a notification is about, if it is about one. */
export function destinationOf(notification: Notification): Destination | undefined {
  const { kind, post, postId, conversationId, groupId } = notification;
  const is = (...kinds: NotificationKind[]): boolean => kinds.includes(kind);
  if (is('rate') && postId) return ['Rate', { postId }];
  if (is('pickupCheck') && postId) return ['Replies', { postId }];
  if (conversationId) return ['Chat', { conversationId }];
  if (post && postId) return ['PostDetail', { postId }];
  return groupId ? ['Group', { groupId }] : undefined;
}

/** Without a connection they stay unseen, which loses nothing. */
export function markSeen(body: Input<'markSeen'>['body']): void {
  api('markSeen', { body }).then(
    () => invalidate('notifications'),
    () => undefined,
  );
}

export function openNotification(notification: Notification): void {
  const [screen, params] = destinationOf(notification) ?? ['Inbox', undefined];
  navigationRef.dispatch(StackActions.push(screen, params));
  if (!notification.seen) markSeen({ id: notification.id });
}

/** Whether the screen that is showing already tells what the notification would. */
export function isOnScreen({ kind, postId, conversationId }: Notification): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const params: Record<string, unknown> = { ...route?.params };
  const isInChat = kind === 'chat' || kind === 'reservedForYou' || kind === 'reservationEnded';
  if (isInChat) return route?.name === 'Chat' && params.conversationId === conversationId;
  if (kind === 'rate') return route?.name === 'Rate' && params.postId === postId;
  const isNewPost = kind === 'alert' || kind === 'groupPost';
  return isNewPost && route?.name === 'PostDetail' && params.postId === postId;
}
