import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { migrateDatabase } from '@kwitek/backend/src/config/database.js';
import { createTestEnvironment } from '@kwitek/backend/tests/helpers/testEnvironment.js';
import express from 'express';

import { startDevServer } from '../server/devServer.js';
import { EPHEMERAL_ADDRESS } from '../server/environment.js';
import { launchBrowser } from './browser.js';

const EXPORT_DIRECTORY = path.resolve(import.meta.dirname, '../dist');

async function serveExportedPreview() {
  if (!existsSync(EXPORT_DIRECTORY)) {
    throw new Error(`${EXPORT_DIRECTORY} is missing; run "npm run export-preview -w dev" or set PREVIEW_URL`);
  }
  const httpServer = express().use(express.static(EXPORT_DIRECTORY)).listen(0, '127.0.0.1').unref();
  await once(httpServer, 'listening');
  return `http://127.0.0.1:${httpServer.address().port}`;
}

/** Starts Chromium, the preview, and the real server with its own database and media directory. */
export async function startStack() {
  const previewUrl = process.env.PREVIEW_URL ?? (await serveExportedPreview());
  const browser = await launchBrowser();
  const environment = await createTestEnvironment();

  Object.assign(process.env, environment.settings, EPHEMERAL_ADDRESS);
  await migrateDatabase();
  const server = await startDevServer({ corsOrigin: new URL(previewUrl).origin });

  async function stopStack() {
    await browser.close();
    await server.stopServer();
    await environment.destroyEnvironment();
  }

  return { ...server, browser, previewUrl, stopStack };
}
