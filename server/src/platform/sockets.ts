import type { WebSocket } from 'ws';

/** The open sockets of this process, by person. */
export class Sockets {
  private readonly byUser = new Map<string, Map<WebSocket, string>>();

  add(userId: string, sessionId: string, socket: WebSocket): void {
    const sockets = this.byUser.get(userId) ?? new Map<WebSocket, string>();
    this.byUser.set(userId, sockets.set(socket, sessionId));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.byUser.delete(userId);
    });
  }

  countOf(userId: string): number {
    return this.byUser.get(userId)?.size ?? 0;
  }

  send(userId: string, event: string, data: unknown): void {
    const frame = JSON.stringify({ event, data });
    for (const socket of this.byUser.get(userId)?.keys() ?? []) socket.send(frame);
  }

  /** Closes the sockets of one session, or all that the person has. */
  close(code: number, userId: string, sessionId?: string): void {
    for (const [socket, session] of this.byUser.get(userId) ?? []) {
      if (!sessionId || session === sessionId) socket.close(code);
    }
  }

  closeAll(code: number): void {
    for (const userId of this.byUser.keys()) this.close(code, userId);
  }
}
