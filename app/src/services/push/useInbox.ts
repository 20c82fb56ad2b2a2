import { useApiQuery, type Output } from '../api';

/** The newest page of the inbox with the count for badges. The socket keeps it current. */
export function useInbox(): Output<'notifications'> | undefined {
  return useApiQuery('notifications').data;
}
