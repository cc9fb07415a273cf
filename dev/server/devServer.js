import { startServer } from '@kwitek/backend/src/startServer.js';

import { startPushGateway } from './pushGateway.js';

/** Starts the real server with a mail sink and the push gateway, and records what it sends through them. */
export async function startDevServer({ onMail, ...serverOptions } = {}) {
  const sentMails = [];
  const sentPushes = [];
  const gateway = await startPushGateway({
    port: Number(process.env.PUSH_GATEWAY_PORT),
    host: process.env.HOST,
  });

  async function sendMail(mail) {
    sentMails.push(mail);
    onMail?.(mail);
  }

  async function sendPush(push) {
    sentPushes.push(push);
    gateway.sendPush(push);
  }

  const server = await startServer({
    ...serverOptions,
    mailTransport: { sendMail },
    pushTransport: { sendPush },
  });

  return {
    apiUrl: `http://127.0.0.1:${server.port}`,
    pushGatewayUrl: `ws://127.0.0.1:${gateway.port}`,
    sentMails,
    sentPushes,
    async stopServer() {
      await server.stopServer();
      gateway.stopGateway();
    },
  };
}
