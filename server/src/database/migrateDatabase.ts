import { escapeIdentifier } from 'pg';

import { DatabaseConnectionError, runWithDataSource } from './connection';
import { getDatabaseName, MAINTENANCE_DATABASE_NAME, replaceDatabaseName } from './databaseUrl';

const MISSING_DATABASE_SQLSTATE = '3D000';

async function createDatabase(databaseUrl: string): Promise<void> {
  await runWithDataSource(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    (dataSource) =>
      dataSource.query(`CREATE DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))}`),
  );
}

async function runMigrations(databaseUrl: string): Promise<void> {
  await runWithDataSource(databaseUrl, (dataSource) => dataSource.runMigrations());
}

function isMissingDatabaseError(error: unknown): boolean {
  return error instanceof DatabaseConnectionError && error.code === MISSING_DATABASE_SQLSTATE;
}

/** Runs the pending migrations, after creating the database if it does not exist. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  try {
    await runMigrations(databaseUrl);
  } catch (error) {
    if (!isMissingDatabaseError(error)) throw error;
    await createDatabase(databaseUrl);
    await runMigrations(databaseUrl);
  }
}
