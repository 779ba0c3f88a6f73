import { useEffect } from 'react';
import type { ServerFrame } from '../api/generated';
import { useSession } from './useSession';

/** Calls `listener` with each socket frame, after the stores have applied it. */
export function useServerFrame(listener: (frame: ServerFrame) => void): void {
  const { socket } = useSession();
  useEffect(() => socket.subscribe(listener), [socket, listener]);
}
