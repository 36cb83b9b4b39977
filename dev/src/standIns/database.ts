import type { Database } from '@spritefold/client/src/platform';
import { executeSqlJsBatch, querySqlJsRows } from '@spritefold/client/test/sqlJs';
import createLimiter from 'p-limit';
import initSqlJs from 'sql.js';

import { assertStorageAvailable, fileSystem } from './fileSystem';

const DATABASE_PATH = '/spritefold.sqlite';

/** Opens SQLite in memory. After each batch, the whole database is written to a file. */
export async function loadDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: (file) => `/${file}` });
  const isStored = await fileSystem.hasEntry(DATABASE_PATH);
  const connection = new sqlJs.Database(isStored ? await fileSystem.readFile(DATABASE_PATH) : null);
  // Reads wait for writes, so that they never return rows that a reload would lose.
  const runSerially = createLimiter(1);

  return {
    async queryRows(sql, parameters) {
      await window.interceptQuery?.();
      return runSerially(() => querySqlJsRows(connection, sql, parameters));
    },
    executeBatch: (statements) =>
      runSerially(async () => {
        assertStorageAvailable();
        executeSqlJsBatch(connection, statements);
        await fileSystem.writeFile(DATABASE_PATH, connection.export());
      }),
  };
}
