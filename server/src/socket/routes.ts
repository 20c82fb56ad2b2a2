import websocket from '@fastify/websocket';
import { ApiError, SOCKET_CLOSE, SOCKET_PATH } from '@giveaway/core';
import { sessionsEnded } from '../accounts/sessions';
import type { Api } from '../http/api';
import { authenticate, type Viewer } from '../http/viewer';
import { broadcastsMissed } from '../platform/bus';
import { serveSocket } from './connection';
import { startHeartbeat } from './heartbeat';

/** Room for 2,000 characters of the longest emoji. */
const FRAME_BYTES = 128 * 1024;
/** How long a client gets to answer a close, which is also the most that it can delay shutdown. */
const CLOSE_TIMEOUT_MS = 2000;

export async function registerSocket({ ctx, fastify }: Api): Promise<void> {
  const options = { maxPayload: FRAME_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };
  await fastify.register(websocket, {
    options,
    // On an oversized or malformed frame, ws is already closing with the code that says so.
    errorHandler: (_error, socket) => socket.close(SOCKET_CLOSE.reconnect),
  });

  fastify.route({
    method: 'GET',
    url: SOCKET_PATH,
    schema: { hide: true },
    onRequest: async request => {
      request.setDecorator('viewer', await authenticate(ctx, request, 'neighbour'));
    },
    handler: () => Promise.reject(new ApiError('invalid')),
    wsHandler: (socket, request) =>
      serveSocket(ctx, socket, request.getDecorator<Viewer>('viewer')),
  });

  const stopHeartbeat = startHeartbeat(fastify.websocketServer);
  fastify.addHook('onClose', async () => stopHeartbeat());

  ctx.bus.on(sessionsEnded, ({ userId, sessionId }) =>
    ctx.sockets.close(SOCKET_CLOSE.signedOut, userId, sessionId),
  );
  ctx.bus.on(broadcastsMissed, () => ctx.sockets.closeAll(SOCKET_CLOSE.reconnect));
}
