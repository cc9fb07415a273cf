const PING_INTERVAL_MS = 30_000;

/** Terminates sockets that leave a ping unanswered, as those of a suspended phone do. */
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
