import { randomBytes } from 'node:crypto';

import { loadEnvironment } from '../src/config/environment';
import { runWithDataSource } from '../src/database/connection';
import { MAINTENANCE_DATABASE_NAME, replaceDatabaseName } from '../src/database/databaseUrl';
import { migrateDatabase } from '../src/database/migrateDatabase';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a migrated database with a unique name on the PostgreSQL server of `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const { DATABASE_URL } = loadEnvironment();
  const name = `spritefold_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(DATABASE_URL, name);
  await migrateDatabase(url);
  return {
    url,
    drop: () =>
      runWithDataSource(replaceDatabaseName(url, MAINTENANCE_DATABASE_NAME), (dataSource) =>
        dataSource.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
      ),
  };
}
