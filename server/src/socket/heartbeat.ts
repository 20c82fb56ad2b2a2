import type { WebSocket, WebSocketServer } from 'ws';

export const HEARTBEAT_MS = 30_000;
/** A client this far behind is better served by reconnecting and catching up. */
const UNSENT_BYTES = 1024 * 1024;

/** Drops sockets that did not answer the last ping, or have stopped reading. Returns its stop. */
export function startHeartbeat(server: WebSocketServer): () => void {
  const silent = new WeakSet<WebSocket>();
  const timer = setInterval(() => {
    for (const socket of server.clients) {
      if (silent.has(socket) || socket.bufferedAmount > UNSENT_BYTES) {
        socket.terminate();
      } else {
        silent.add(socket);
        socket.once('pong', () => silent.delete(socket)).ping();
      }
    }
  }, HEARTBEAT_MS);
  return () => clearInterval(timer);
}
