import { startServer } from '@kwitek/backend/src/startServer.js';
import cors from 'cors';

import { startPushGateway } from './pushGateway.js';

/** Starts the real server with the push gateway, and with a mail sink that records to `sentMails`. */
export async function startDevServer({ corsOrigin, onMail, components } = {}) {
  const sentMails = [];
  const gateway = await startPushGateway({
    port: Number(process.env.PUSH_GATEWAY_PORT),
    host: process.env.HOST,
  });

  async function sendMail(mail) {
    sentMails.push(mail);
    onMail?.(mail);
  }

  const server = await startServer(
    {
      middleware: corsOrigin && cors({ origin: corsOrigin, exposedHeaders: ['ETag'] }),
      mailTransport: { sendMail },
      pushTransport: { sendPush: gateway.sendPush },
    },
    components,
  );

  return {
    apiUrl: `http://127.0.0.1:${server.port}`,
    pushGatewayUrl: `ws://127.0.0.1:${gateway.port}`,
    sentMails,
    async stopServer() {
      await server.stopServer();
      gateway.stopGateway();
    },
  };
}
