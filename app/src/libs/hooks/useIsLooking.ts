import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const inBackground = (): boolean => AppState.currentState === 'background';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether this screen is the one on top, in an app that is in front. */
export function useIsLooking(): boolean {
  const focused = useIsFocused();
  return !useSyncExternalStore(onAppStateChange, inBackground) && focused;
}
