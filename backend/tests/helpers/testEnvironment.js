import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestDatabase } from './testDatabase.js';

/**
 * Creates an empty database and media directory, and returns the server settings that use them.
 * Only a server with the real mail transport connects to `smtpUrl`.
 */
export async function createTestEnvironment(smtpUrl = 'smtp://mail-sink.invalid') {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'kwitek-media-'));

  return {
    databaseName: database.name,
    settings: {
      DATABASE_URL: database.url,
      JWT_SECRET: randomUUID(),
      SMTP_URL: smtpUrl,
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
      await database.dropDatabase();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
