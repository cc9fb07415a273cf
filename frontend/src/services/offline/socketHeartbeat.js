const PING_INTERVAL_MS = 25_000;

/**
 * Reconnects `socket`, a ReconnectingWebSocket, when no frame follows a ping within one interval. The pings are
 * text frames, because React Native does not report protocol pongs. Returns a function that stops them.
 */
export function startHeartbeat(socket) {
  let isAwaitingFrame = false;

  function markAlive() {
    isAwaitingFrame = false;
  }

  function checkConnection() {
    if (socket.readyState !== socket.OPEN) return;
    if (isAwaitingFrame) {
      socket.reconnect();
    } else {
      isAwaitingFrame = true;
      socket.send('ping');
    }
  }

  socket.addEventListener('open', markAlive);
  socket.addEventListener('message', markAlive);
  const timer = setInterval(checkConnection, PING_INTERVAL_MS);
  return () => clearInterval(timer);
}
