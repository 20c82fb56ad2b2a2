import { useApiQuery } from '../../services/api';

export function useUnreadChats(): number {
  return useApiQuery('unreadMessages').data?.count ?? 0;
}
