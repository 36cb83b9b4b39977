import type { Database as SqlJsConnection } from 'sql.js';

import type { SqlStatement } from '../src/platform';

// The tests' database and the preview's both run the app's SQL on sql.js.

export function querySqlJsRows<Row>(
  connection: SqlJsConnection,
  sql: string,
  parameters: string[] = [],
): Row[] {
  return connection
    .exec(sql, parameters)
    .flatMap(({ columns, values }) =>
      values.map(
        (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row,
      ),
    );
}

export function executeSqlJsBatch(connection: SqlJsConnection, statements: SqlStatement[]): void {
  connection.run('BEGIN');
  try {
    for (const { sql, parameters } of statements) connection.run(sql, parameters);
    connection.run('COMMIT');
  } catch (error) {
    connection.run('ROLLBACK');
    throw error;
  }
}
