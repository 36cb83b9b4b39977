import initSqlJs from 'sql.js';

import { executeSqlJsBatch, querySqlJsRows } from './sqlJs';

/** Syntax that Android 7's SQLite 3.9 lacks. */
const UNSUPPORTED_SQL_PATTERNS = [
  /\bDO (UPDATE|NOTHING)\b/i,
  /\bRETURNING\b/i,
  /\b(OVER|FILTER) ?\(/i,
  /\b(RENAME|DROP) COLUMN\b/i,
  /\b(json_\w+|iif)\(/i,
  /\b(TRUE|FALSE|STRICT|GENERATED|NULLS (FIRST|LAST))\b/i,
  /\(\s*\w+(\s*,\s*\w+)+\s*\)\s*(=|<|>|IN\b)/i,
];

const FAILING_STATEMENT = { sql: 'INSERT INTO injected_failure VALUES (1)' };

function assertSupportedSql(sql) {
  const pattern = UNSUPPORTED_SQL_PATTERNS.find((candidate) => candidate.test(sql));
  if (pattern) throw new Error(`SQL matches ${pattern}, which SQLite 3.9 does not support: ${sql}`);
}

/** Real SQLite in memory. Each statement of a batch counts as one write for `faults`. */
class FakeDatabase {
  /** Every committed batch, oldest first. */
  committedBatches = [];

  constructor(
    readonly connection,
    private readonly faults,
  ) {}

  async queryRows(sql, parameters) {
    assertSupportedSql(sql);
    return querySqlJsRows(this.connection, sql, parameters);
  }

  async executeBatch(statements) {
    statements.forEach(({ sql }) => assertSupportedSql(sql));
    executeSqlJsBatch(
      this.connection,
      statements.map((statement) => (this.faults.registerWrite() ? FAILING_STATEMENT : statement)),
    );
    this.committedBatches.push(statements);
  }
}

export async function createFakeDatabase(faults, fileBytes) {
  const sqlJs = await initSqlJs();
  return new FakeDatabase(new sqlJs.Database(fileBytes), faults);
}
