import SQLite, { type Connection } from 'react-native-sqlite-storage';

import type { Database } from '../database';

const DATABASE_NAME = 'spritefold.db';

function createDatabase(connection: Connection): Database {
  return {
    queryRows: <Row>(sql: string, parameters: string[] = []) =>
      new Promise<Row[]>((resolve, reject) => {
        connection.executeSql<Row>(
          sql,
          parameters,
          (result) => resolve(result.rows.raw()),
          (error) => reject(new Error(error.message)),
        );
      }),

    executeBatch: (statements) =>
      new Promise((resolve, reject) => {
        connection.sqlBatch(
          statements.map(({ sql, parameters = [] }) => [sql, parameters]),
          resolve,
          (error) => reject(new Error(error.message)),
        );
      }),
  };
}

/** Uses the library's callbacks, because its promise mode resolves even when opening fails. */
export function openDatabase(): Promise<Database> {
  return new Promise((resolve, reject) => {
    SQLite.openDatabase(
      // iOS backs up the media files, but not a database in the default location.
      { name: DATABASE_NAME, location: 'Library' },
      (connection) => resolve(createDatabase(connection)),
      (error) => reject(new Error(`${error.message}: ${DATABASE_NAME}`)),
    );
  });
}
