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

/** Terminates sockets that send no pong, such as those of a suspended phone. */
export function startHeartbeat(socketServer) {
  const pingedSockets = new WeakSet();

  function pingSocket(socket) {
    if (pingedSockets.has(socket)) return socket.terminate();
    pingedSockets.add(socket);
    socket.once('pong', () => pingedSockets.delete(socket));
    socket.ping();
  }

  const timer = setInterval(() => socketServer.clients.forEach(pingSocket), PING_INTERVAL_MS);
  return () => clearInterval(timer);
}
