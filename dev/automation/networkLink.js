import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

/**
 * Starts a TCP proxy from one phone to the server at `targetUrl`. Unlike the browser's offline mode,
 * cutting it also drops open WebSockets, and the page can still be reloaded.
 */
export async function startNetworkLink(targetUrl) {
  const url = new URL(targetUrl);
  const targetAddress = { host: url.hostname, port: Number(url.port) };
  const sockets = new Set();
  let isConnected = true;

  const proxy = net.createServer({ noDelay: true }, (socket) => {
    if (!isConnected) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, net.connect({ ...targetAddress, noDelay: true }), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, url.hostname).unref(), 'listening');
  url.port = proxy.address().port;

  function setConnected(value) {
    isConnected = value;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.origin,
    setConnected,
    stopLink() {
      setConnected(false);
      proxy.close();
    },
  };
}
