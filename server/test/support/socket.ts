import { once } from 'node:events';
import { SOCKET_PATH } from '@giveaway/core';
import { WebSocket } from 'ws';

/** A client's end of the socket. Frames wait in `frames` until `next` takes them. */
export class SocketClient {
  readonly frames: { event: string; data: unknown }[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;

  private constructor(readonly raw: WebSocket) {
    raw.on('message', bytes => this.frames.push(JSON.parse(String(bytes))));
    this.closed = new Promise(resolve => raw.once('close', resolve));
  }

  /** Resolves once the handshake is through; a refusal rejects with its status in the message. */
  static async dial(url: string, headers: Record<string, string>): Promise<SocketClient> {
    const client = new SocketClient(
      new WebSocket(url.replace('http', 'ws') + SOCKET_PATH, { headers }),
    );
    await once(client.raw, 'open');
    return client;
  }

  send(event: string, data: unknown = {}): void {
    this.raw.send(JSON.stringify({ event, data }));
  }

  /** Takes the oldest frame of this event, waiting for one if need be. */
  async next<Data = Record<string, unknown>>(event: string): Promise<Data> {
    for (;;) {
      const index = this.frames.findIndex(frame => frame.event === event);
      if (index >= 0) return this.frames.splice(index, 1)[0]?.data as Data;
      await once(this.raw, 'message');
    }
  }

  /** All that has arrived of this event. Call `town.settle()` first to prove that nothing came. */
  async received<Data = Record<string, unknown>>(event: string): Promise<Data[]> {
    this.send('ping');
    await this.next('pong');
    return this.frames.filter(frame => frame.event === event).map(frame => frame.data as Data);
  }

  async close(): Promise<void> {
    this.raw.close();
    await this.closed;
  }
}

export async function openSocket(
  server: { url: string },
  person: { headers: Record<string, string> },
): Promise<SocketClient> {
  const client = await SocketClient.dial(server.url, person.headers);
  await client.next('ready');
  return client;
}
