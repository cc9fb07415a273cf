import { after } from 'node:test';
import { db, migrateDatabase } from '../../src/config/database.js';
import { startServer } from '../../src/startServer.js';
import { waitUntil } from './waitUntil.js';

// No test of this server needs a commit to survive a crash of PostgreSQL.
const PGOPTIONS = '-c synchronous_commit=off';

/**
 * Migrates the database of `environment` and starts a server that records its mails and pushes.
 * Both are destroyed after the process's last test.
 */
export async function startRecordingServer(environment, settingOverrides) {
  const sentMails = [];
  const sentPushes = [];
  Object.assign(process.env, environment.settings, { PGOPTIONS }, settingOverrides);

  await migrateDatabase();
  // Tests call the scheduled tasks themselves, with a time of their own.
  const server = await startServer(
    {
      mailTransport: { sendMail: async (mail) => sentMails.push(mail) },
      pushTransport: { sendPush: async (push) => sentPushes.push(push) },
    },
    ['web', 'jobs'],
  );

  after(async () => {
    await server.stopServer();
    await environment.destroyEnvironment();
  });
  return { serverUrl: `http://127.0.0.1:${server.port}`, sentMails, sentPushes };
}

/** Resolves once every queued mail, push and file deletion has run. */
export function waitForJobs() {
  return waitUntil(async () => !(await db('graphileWorker.jobs').first('id')));
}
