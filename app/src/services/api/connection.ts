import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// "Online" means that our server answers, so the library's own guess is switched off.
onlineManager.setEventListener(() => undefined);

export const isOnline = (): boolean => onlineManager.isOnline();
export const setOnline = (online: boolean): void => onlineManager.setOnline(online);

export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
