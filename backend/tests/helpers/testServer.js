// Importing this module starts a server with its own database and media directory for the test file.
import { after } from 'node:test';
import { db, migrateDatabase } from '../../src/config/database.js';
import { startServer } from '../../src/startServer.js';
import { toMediaId } from '../../src/media/urls.js';
import { createTestEnvironment } from './testEnvironment.js';
import { waitUntil } from './waitUntil.js';

const environment = await createTestEnvironment();
Object.assign(process.env, environment.settings);

export const { listStoredFileNames } = environment;
export const sentMails = [];
export const sentPushes = [];

await migrateDatabase();
// Tests call the scheduled tasks themselves, with a time of their own.
const server = await startServer(
  {
    mailTransport: { sendMail: async (mail) => sentMails.push(mail) },
    pushTransport: { sendPush: async (push) => sentPushes.push(push) },
  },
  ['web', 'jobs'],
);

export const serverUrl = `http://127.0.0.1:${server.port}`;

after(async () => {
  await server.stopServer();
  await environment.destroyEnvironment();
});

/** Resolves once every queued mail, push and file deletion has run. */
export function waitForJobs() {
  return waitUntil(async () => !(await db('graphileWorker.jobs').first('id')));
}

/** Returns whether the file or thumbnail of `mediaUrl` is on disk, once all queued deletions have run. */
export async function isMediaStored(mediaUrl) {
  await waitForJobs();
  return (await listStoredFileNames()).some((fileName) => fileName.startsWith(toMediaId(mediaUrl)));
}
