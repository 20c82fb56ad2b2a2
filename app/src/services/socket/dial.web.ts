/** The handshake carries the session cookie. */
export function dial(url: string): WebSocket {
  return new WebSocket(url);
}
