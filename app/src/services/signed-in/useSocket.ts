import { useEffect } from 'react';
import { useMe } from '../../stores/session.store';
import { runQueue, syncChats } from '../chat';
import { keepSocketOpen } from '../socket';

export function useSocket(): void {
  const { id } = useMe();
  useEffect(() => runQueue(id), [id]);
  useEffect(syncChats, [id]);
  useEffect(keepSocketOpen, [id]);
}
