import type { Conversation } from '@giveaway/core';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useOnline } from '../../services/api';
import { markRead } from '../../services/chat';

const onForegroundChange = (listener: () => void): (() => void) => focusManager.subscribe(listener);
const isInForeground = (): boolean => focusManager.isFocused();

/** Messages count as read only while their chat is really in front of the person. */
export function useMarkRead({ id, unreadCount }: Conversation, shownPosition: number): void {
  const inForeground = useSyncExternalStore(onForegroundChange, isInForeground);
  const isShown = useIsFocused() && inForeground;
  const online = useOnline();
  useEffect(() => {
    if (isShown && online && unreadCount > 0 && shownPosition > 0) markRead(id, shownPosition);
  }, [id, isShown, online, unreadCount, shownPosition]);
}
