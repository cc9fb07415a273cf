/** Indexes this process's sockets by session id, user id and panel id. UUIDs cannot collide in one map. */
export function createSocketRegistry() {
  const socketsById = new Map();

  function removeSocket(id, socket) {
    const sockets = socketsById.get(id);
    sockets.delete(socket);
    if (sockets.size === 0) socketsById.delete(id);
  }

  return {
    addSocket(socket, { sessionId, userId, panelId }) {
      for (const id of [sessionId, userId, panelId]) {
        socketsById.set(id, (socketsById.get(id) ?? new Set()).add(socket));
        socket.once('close', () => removeSocket(id, socket));
      }
    },
    hasSockets: (id) => socketsById.has(id),
    getSockets: (id) => [...(socketsById.get(id) ?? [])],
  };
}
