// Importing this module restores the database and files that release 1.0.0 stored, migrates them, and starts
// the current server on them.
import { cp, readFile } from 'node:fs/promises';
import { mapValues } from 'es-toolkit';
import { createHttpClient } from './httpClient.js';
import { startRecordingServer } from './recordingServer.js';
import { runQuery } from './testDatabase.js';
import { createTestEnvironment } from './testEnvironment.js';

const FIXTURE_DIRECTORY = new URL('../fixtures/1.0.0/', import.meta.url);

function readFixtureText(fileName) {
  return readFile(new URL(fileName, FIXTURE_DIRECTORY), 'utf8');
}

export const fixture = JSON.parse(await readFixtureText('values.json'));
export const recordedResponses = JSON.parse(await readFixtureText('responses.json'));
export const recordedFileResponses = JSON.parse(await readFixtureText('fileResponses.json'));

const environment = await createTestEnvironment();
const { DATABASE_URL, MEDIA_DIRECTORY } = environment.settings;
await runQuery(DATABASE_URL, await readFixtureText('database.sql'));
await cp(new URL('media', FIXTURE_DIRECTORY), MEDIA_DIRECTORY, { recursive: true });
const server = await startRecordingServer(environment, { JWT_SECRET: fixture.jwtSecret });

export const { listStoredFileNames } = environment;
export const { sentMails, sentPushes } = server;
export const anonymousCaller = createHttpClient(server.serverUrl);
/** API clients with the tokens that 1.0.0 issued. */
export const callers = mapValues(fixture.tokens, (token) => createHttpClient(server.serverUrl, token));
