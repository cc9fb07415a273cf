import { SOCKET_EVENTS } from '@kwitek/common';

const PING_INTERVAL_MS = 30_000;
const PONG_FRAME = JSON.stringify({ event: SOCKET_EVENTS.pong, payload: {} });

/** React Native hides protocol pongs from the app, which therefore checks its connection with a text frame. */
export function respondToClientPings(socket) {
  socket.on('message', () => {
    // A client that sends frames and reads none must not grow the send buffer.
    if (socket.bufferedAmount === 0) socket.send(PONG_FRAME);
  });
}

/** Terminates sockets that do not respond to a ping, as those of a suspended phone do. */
export function startHeartbeat(socketServer) {
  const unansweredSockets = new WeakSet();

  function pingSocket(socket) {
    if (unansweredSockets.has(socket)) return socket.terminate();
    unansweredSockets.add(socket);
    socket.once('pong', () => unansweredSockets.delete(socket));
    socket.ping();
  }

  const timer = setInterval(() => socketServer.clients.forEach(pingSocket), PING_INTERVAL_MS);
  return () => clearInterval(timer);
}
