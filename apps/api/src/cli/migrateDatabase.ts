import { migrateDatabase } from '../database/migrate';
import { runCommand } from './runCommand';

await runCommand(async (_pool, config) => {
  const migrationNames = await migrateDatabase(config.DATABASE_URL);
  for (const name of migrationNames) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
