import { once } from 'node:events';
import net from 'node:net';
import { noop } from 'es-toolkit';
import { EVENT_CHANNEL } from '../../src/models/event.model.js';

/**
 * Starts a TCP proxy in front of PostgreSQL. A frozen connection stays open at both ends and forwards nothing,
 * as after a network failure.
 */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const databaseAddress = { host: url.hostname, port: url.port || 5432 };
  const connections = [];
  let markerText = null;

  function inspectStatement(connection, data) {
    connection.isListener ||= data.includes(`listen ${EVENT_CHANNEL}`);
    if (markerText && data.includes(markerText)) {
      connection.isMarked = true;
      markerText = null;
    }
    connection.isFrozen ||= connection.isMarked && data.includes('COMMIT');
  }

  function forwardData(connection, source, target) {
    source.on('data', (data) => connection.isFrozen || target.write(data));
    source.on('end', () => connection.isFrozen || target.end());
    source.on('error', noop);
  }

  const proxy = net.createServer({ allowHalfOpen: true, noDelay: true }, (clientSocket) => {
    const databaseSocket = net.connect({ ...databaseAddress, noDelay: true });
    const connection = { sockets: [clientSocket, databaseSocket], isFrozen: false };
    connections.push(connection);

    clientSocket.on('data', (data) => inspectStatement(connection, data));
    forwardData(connection, clientSocket, databaseSocket);
    forwardData(connection, databaseSocket, clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: url.href,
    hasFrozenConnection: () => connections.some(({ isFrozen }) => isFrozen),
    /** Freezes the next connection that sends `text`, before PostgreSQL receives that transaction's COMMIT. */
    freezeAtCommitAfter(text) {
      markerText = text;
    },
    freezeListener() {
      connections.findLast(({ isListener }) => isListener).isFrozen = true;
    },
    stopProxy() {
      proxy.close();
      for (const socket of connections.flatMap(({ sockets }) => sockets)) socket.destroy();
    },
  };
}
