import { DataSource } from 'typeorm';

import { getDataSourceOptions } from './dataSourceOptions';

/** `message` is one line that says what to set. It leaves out the URL, which may hold a password. */
export class DatabaseConnectionError extends Error {
  /** A PostgreSQL SQLSTATE or a Node.js system error code. */
  readonly code: string | undefined;

  constructor(cause: Error & { code?: string }) {
    super(
      `Cannot connect to PostgreSQL (${cause.message || cause.code}). ` +
        'Start it, or set DATABASE_URL in server/.env; see docs/server.md.',
      { cause },
    );
    this.name = 'DatabaseConnectionError';
    this.code = cause.code;
  }
}

/** Connects to `databaseUrl` for the duration of `operation`. */
export async function runWithDataSource<Result>(
  databaseUrl: string,
  operation: (dataSource: DataSource) => Promise<Result>,
): Promise<Result> {
  const dataSource = new DataSource(getDataSourceOptions(databaseUrl));
  await dataSource.initialize().catch((error: Error) => {
    throw new DatabaseConnectionError(error);
  });
  try {
    return await operation(dataSource);
  } finally {
    await dataSource.destroy();
  }
}
