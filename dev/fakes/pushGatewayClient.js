import ReconnectingWebSocket from 'reconnecting-websocket';

/** Feeds a fake `PushService` with the pushes that the dev server addresses to its token. */
export function connectToPushGateway(pushGatewayUrl, fakePushService) {
  const url = `${pushGatewayUrl}/?token=${encodeURIComponent(fakePushService.token)}`;
  const socket = new ReconnectingWebSocket(url);
  socket.addEventListener('message', (event) => fakePushService.emitReceive(JSON.parse(event.data)));
}
