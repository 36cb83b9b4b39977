import type { Database } from '../../platform';
import { MIGRATIONS } from './migrations';

/** The database was written by a later release, so this one must not touch it. */
export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`user_version ${version} exceeds the latest known migration ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each pending migration, together with its version number, in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  if (row.user_version > MIGRATIONS.length) throw new NewerDatabaseError(row.user_version);

  for (let index = row.user_version; index < MIGRATIONS.length; index++) {
    const statements = [...MIGRATIONS[index], `PRAGMA user_version = ${index + 1}`];
    await database.executeBatch(statements.map((sql) => ({ sql })));
  }
}
