import type { ErrorCode, Me } from '@giveaway/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SessionState {
  me: Me | null;
  /** Why the server ended the last session, for Welcome to say. */
  endedBy: ErrorCode | null;
}

/** Kept on the device, so that the app opens without a connection. */
export const useSession = create<SessionState>()(
  persist((): SessionState => ({ me: null, endedBy: null }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ me }) => ({ me }),
    skipHydration: true,
  }),
);

export const MeContext = createContext<Me | null>(null);

export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe is for screens behind sign-in');
  return me;
}
