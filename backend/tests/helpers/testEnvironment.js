import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startSmtpSink } from './smtpSink.js';
import { createTestDatabase } from './testDatabase.js';

/** Creates an empty database and media directory, and returns the server settings that use them. */
export async function createTestEnvironment() {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'kwitek-media-'));
  const smtpSink = await startSmtpSink();

  return {
    smtpSink,
    databaseName: database.name,
    settings: {
      DATABASE_URL: database.url,
      JWT_SECRET: randomUUID(),
      SMTP_URL: smtpSink.url,
      MAIL_FROM: 'Kwitek <kwitek@example.com>',
      PUBLIC_URL: 'https://kwitek.example',
      APP_STORE_URL: 'https://app-store.example/kwitek',
      PLAY_STORE_URL: 'https://play-store.example/details?id=kwitek&hl=en',
      MEDIA_DIRECTORY: mediaDirectory,
      HOST: '127.0.0.1',
      TRUST_PROXY: 'loopback',
      PORT: '0',
      AUTH_RATE_LIMIT: '10000000',
      API_RATE_LIMIT: '10000000',
    },
    async listStoredFileNames() {
      const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    async destroyEnvironment() {
      await smtpSink.stopSink();
      await database.dropDatabase();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
