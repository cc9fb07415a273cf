import { assertDatabaseReachable, closeDatabase, migrateDatabase } from '../config/database.js';
import { runCommand } from '../utils/command.js';

await runCommand(async () => {
  await assertDatabaseReachable();
  const migrationNames = await migrateDatabase();
  await closeDatabase();
  console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'No pending migrations');
});
