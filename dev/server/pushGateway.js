import { once } from 'node:events';

import { WebSocketServer } from 'ws';

/** Stands in for a push vendor: forwards each push to the socket that connected with its token. */
export async function startPushGateway({ port, host }) {
  const server = new WebSocketServer({ port, host });
  const socketsByToken = new Map();

  server.on('connection', (socket, request) => {
    const token = new URL(request.url, 'ws://gateway').searchParams.get('token');
    socketsByToken.set(token, socket);
    socket.on('error', () => socket.terminate());
  });
  await once(server, 'listening');

  return {
    port: server.address().port,
    async sendPush({ token, ...push }) {
      socketsByToken.get(token)?.send(JSON.stringify(push));
    },
    stopGateway() {
      server.clients.forEach((socket) => socket.terminate());
      server.close();
    },
  };
}
