export function useUnreadChats(): number {
  return 0;
}
