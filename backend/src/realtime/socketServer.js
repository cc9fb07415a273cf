import { SOCKET_CLOSE_CODES } from '@kwitek/common';
import { WebSocketServer } from 'ws';
import { SESSION_ENDED_EVENT } from '../models/event.model.js';
import { getMembershipByToken } from '../services/session.service.js';
import { ApiError } from '../utils/errors.js';
import { createDeliveryQueue } from './deliveryQueue.js';
import { startEventListener } from './eventListener.js';
import { respondToClientPings, startHeartbeat } from './heartbeat.js';
import { createSocketRegistry } from './socketRegistry.js';

const MAX_SOCKETS_PER_USER = 20;
const MAX_CLIENT_FRAME_BYTES = 1024;
// A suspended phone never completes the closing handshake, and the default would delay a shutdown by 30 s.
const CLOSE_TIMEOUT_MS = 2000;

function authenticateRequest(request) {
  return getMembershipByToken(new URL(request.url, 'ws://localhost').searchParams.get('token'));
}

/** The `session.ended` event of a session that ends during the handshake finds no socket in the registry. */
async function reauthenticateSocket(socket, request) {
  try {
    await authenticateRequest(request);
  } catch (error) {
    socket.close(error.status === 401 ? SOCKET_CLOSE_CODES.sessionEnded : SOCKET_CLOSE_CODES.serviceRestart);
  }
}

export async function startSocketServer(httpServer) {
  const registry = createSocketRegistry();
  const deliveryQueue = createDeliveryQueue(registry);
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: MAX_CLIENT_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
    verifyClient,
  });
  const listener = await startEventListener({ onMessage: handleMessage, onDisconnect: closeAllSockets });
  const stopHeartbeat = startHeartbeat(socketServer);

  async function verifyClient({ req: request }, callback) {
    try {
      request.membership = await authenticateRequest(request);
      const socketCount = registry.getSockets(request.membership.userId).length;
      if (socketCount >= MAX_SOCKETS_PER_USER) throw new ApiError('rate_limited');
      callback(listener.isListening(), 503);
    } catch (error) {
      callback(false, error.status ?? 503);
    }
  }

  /** A client refetches when it reconnects, which recovers any event that this process missed. */
  function closeAllSockets() {
    for (const socket of socketServer.clients) socket.close(SOCKET_CLOSE_CODES.serviceRestart);
  }

  function handleMessage(message) {
    if (message.event === SESSION_ENDED_EVENT) {
      for (const socket of registry.getSockets(message.id)) socket.close(SOCKET_CLOSE_CODES.sessionEnded);
      return;
    }
    deliveryQueue.enqueueMessage(message);
  }

  httpServer.on('upgrade', (request, connection, head) => {
    socketServer.handleUpgrade(request, connection, head, (socket) => {
      socket.on('error', () => socket.terminate());
      registry.addSocket(socket, request.membership);
      respondToClientPings(socket);
      reauthenticateSocket(socket, request);
    });
  });

  return async function stopSocketServer() {
    stopHeartbeat();
    await listener.stopListener();
    await deliveryQueue.waitForDeliveries();
    closeAllSockets();
  };
}
