import { useEffect } from 'react';
import { keepSocketOpen } from '../socket';

export function useSocket(): void {
  useEffect(keepSocketOpen, []);
}
