import { closeDatabase, db, migrateDatabase } from '@kwitek/backend/src/config/database.js';
import { DatabaseClient } from '@kwitek/backend/src/config/databaseClient.js';
import { runCommand } from '@kwitek/backend/src/utils/command.js';
import { runMaintenanceQuery } from '@kwitek/backend/tests/helpers/testDatabase.js';

import { seedDatabase } from '../seed/seedDatabase.js';
import { startDevServer } from '../server/devServer.js';
import { EPHEMERAL_ADDRESS, loadDevEnvironment } from '../server/environment.js';

const UNKNOWN_DATABASE_CODE = '3D000';

async function createDatabaseIfMissing() {
  const client = new DatabaseClient();
  try {
    await client.connect();
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw new Error(
        `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
          'Start it, or set DATABASE_URL in the environment or in .env.',
      );
    }
    await runMaintenanceQuery(`create database ${client.escapeIdentifier(client.database)}`);
  } finally {
    await client.end();
  }
}

/** `stopServer` also closes the database. */
async function seedEmptyDatabase() {
  console.log('Seeding the database...');
  const { apiUrl, stopServer } = await startDevServer({ components: ['web', 'jobs'] });
  await seedDatabase(apiUrl).finally(stopServer);
}

loadDevEnvironment();
Object.assign(process.env, EPHEMERAL_ADDRESS);

await runCommand(async () => {
  await createDatabaseIfMissing();
  await migrateDatabase();
  if (await db('users').first('id')) await closeDatabase();
  else await seedEmptyDatabase();
});
