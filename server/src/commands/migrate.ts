import { loadEnvironment } from '../config/environment';
import { migrateDatabase } from '../database/migrateDatabase';
import { runCommand } from './runCommand';

runCommand(async () => {
  await migrateDatabase(loadEnvironment().DATABASE_URL);
  console.log('The database schema is up to date.');
});
