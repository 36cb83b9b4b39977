export type SqlValue = string | number | null;

export interface SqlStatement {
  /** One statement that runs on SQLite 3.9. */
  sql: string;
  parameters?: SqlValue[];
}

export interface Database {
  /** Runs one read statement. Android binds its `parameters` as text, whatever their type. */
  queryRows<Row>(sql: string, parameters?: string[]): Promise<Row[]>;
  /** Runs `statements` in one transaction, and rolls it back if any of them fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
