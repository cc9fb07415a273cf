// Importing this module starts a server with its own database and media directory for the test process.
import { toMediaId } from '../../src/media/urls.js';
import { startRecordingServer, waitForJobs } from './recordingServer.js';
import { createTestEnvironment } from './testEnvironment.js';

const environment = await createTestEnvironment();

export const { serverUrl, sentMails, sentPushes } = await startRecordingServer(environment);
export { waitForJobs };

/** Lists the media directory, once all queued deletions have run. */
export async function listStoredFileNames() {
  await waitForJobs();
  return environment.listStoredFileNames();
}

/** Returns whether the file or thumbnail of `mediaUrl` is on disk. */
export async function isMediaStored(mediaUrl) {
  return (await listStoredFileNames()).some((fileName) => fileName.startsWith(toMediaId(mediaUrl)));
}
