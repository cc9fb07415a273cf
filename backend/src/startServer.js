import { closeDatabase } from './config/database.js';
import { startSchedules } from './jobs/schedules.js';
import { startJobWorker } from './jobs/worker.js';
import { createMediaDirectories } from './media/storage.js';
import { setPushTransport } from './services/push.service.js';
import { startWebServer } from './webServer.js';

/**
 * Starts the server in this process.
 *
 * @param dependencies.mailTransport A nodemailer transport, or an object with its `sendMail`.
 * @param dependencies.pushTransport Optional; see `setPushTransport`.
 * @param dependencies.middleware Optional; an Express middleware that runs before every route.
 * @param dependencies.requestLogStream Optional; receives one line per request.
 * @param components Which of `web` (HTTP and sockets), `jobs` and `schedules` to run.
 */
export async function startServer(dependencies, components = ['web', 'jobs', 'schedules']) {
  const { mailTransport, pushTransport, ...appOptions } = dependencies;
  await createMediaDirectories();
  setPushTransport(pushTransport);

  const webServer = components.includes('web') ? await startWebServer(appOptions) : null;
  const stopJobWorker = components.includes('jobs') ? await startJobWorker({ mailTransport }) : null;
  const stopSchedules = components.includes('schedules') ? startSchedules() : null;

  async function stopServer() {
    await Promise.all([webServer?.stopWebServer(), stopSchedules?.()]);
    await stopJobWorker?.();
    await closeDatabase();
  }

  return { port: webServer?.port, stopServer };
}
