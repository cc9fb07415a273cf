import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { db } from './config/database.js';
import { getEnvironment } from './config/environment.js';
import { startSchedules } from './jobs/schedules.js';
import { startJobWorker } from './jobs/worker.js';
import { startSocketServer } from './realtime/socketServer.js';
import { setPushTransport } from './services/push.service.js';
import { createMediaDirectories } from './utils/mediaStorage.js';

// Longer than the 60 s after which proxies commonly drop an idle upstream connection.
const IDLE_TIMEOUT_MS = 65_000;
const DRAIN_INTERVAL_MS = 50;

function createHttpServer(app) {
  // A large upload on a slow network may take any time, so only inactivity times a request out.
  const httpServer = createServer(
    { requestTimeout: 0, headersTimeout: IDLE_TIMEOUT_MS, keepAliveTimeout: IDLE_TIMEOUT_MS },
    app,
  );
  return httpServer.setTimeout(IDLE_TIMEOUT_MS);
}

async function drainHttpServer(httpServer) {
  // `close` leaves a keep-alive connection open if a request was in flight on it.
  const timer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_INTERVAL_MS);
  await once(httpServer.close(), 'close');
  clearInterval(timer);
}

/**
 * Starts HTTP, sockets and background jobs in this process.
 *
 * @param dependencies.mailTransport A nodemailer transport, or an object with its `sendMail`.
 * @param dependencies.pushTransport Optional; see `setPushTransport`.
 * @param dependencies.corsOrigin Optional; the `origin` option of the cors middleware.
 * @param dependencies.requestLogStream Optional; receives one line per request.
 * @param dependencies.runsSchedules False lets a test call the scheduled tasks with a time of its own.
 */
export async function startServer({
  mailTransport,
  pushTransport,
  corsOrigin,
  requestLogStream,
  runsSchedules = true,
}) {
  const { PORT, HOST } = getEnvironment();
  await createMediaDirectories();
  setPushTransport(pushTransport);

  const httpServer = createHttpServer(createApp({ corsOrigin, requestLogStream }));
  const stopSocketServer = await startSocketServer(httpServer);
  const stopJobWorker = await startJobWorker({ mailTransport });
  await once(httpServer.listen(PORT, HOST), 'listening');
  const stopSchedules = runsSchedules ? startSchedules() : null;

  async function stopServer() {
    await Promise.all([drainHttpServer(httpServer), stopSocketServer(), stopSchedules?.()]);
    await stopJobWorker();
    await db.destroy();
  }

  return { port: httpServer.address().port, stopServer };
}
