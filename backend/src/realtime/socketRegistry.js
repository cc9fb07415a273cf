import { uniq } from 'es-toolkit';

/** Indexes this process's sockets by session id, user id and panel id. UUIDs cannot collide in one map. */
export function createSocketRegistry() {
  const socketsById = new Map();
  const panelIdsBySocket = new WeakMap();

  function getSockets(id) {
    return [...(socketsById.get(id) ?? [])];
  }

  function removeSocket(id, socket) {
    const sockets = socketsById.get(id);
    sockets.delete(socket);
    if (sockets.size === 0) socketsById.delete(id);
  }

  return {
    addSocket(socket, { sessionId, userId, panelId }) {
      panelIdsBySocket.set(socket, panelId);
      for (const id of [sessionId, userId, panelId]) {
        socketsById.set(id, (socketsById.get(id) ?? new Set()).add(socket));
        socket.once('close', () => removeSocket(id, socket));
      }
    },
    hasSockets: (id) => socketsById.has(id),
    getSockets,
    /** Returns the panels that the sockets of `ids` are signed in to. */
    getPanelIds: (ids) => uniq(ids.flatMap(getSockets).map((socket) => panelIdsBySocket.get(socket))),
  };
}
