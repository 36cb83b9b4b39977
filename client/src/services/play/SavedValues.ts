import type { VariableValue } from '@spritefold/core';
import type { SavedValueStore } from '@spritefold/engine/runtime';

import type { Database, SqlStatement } from '../../platform';

/**
 * The values that one project's game saves, such as a best score. They are written in the
 * background, one batch at a time, since a game may save on every tick.
 */
export class SavedValues implements SavedValueStore {
  private readonly unwrittenNames = new Set<string>();
  private isWriting = false;
  private hasLastWriteFailed = false;

  private constructor(
    private readonly database: Database,
    private readonly projectId: string,
    private readonly values: Map<string, VariableValue>,
    private readonly onWriteError: () => void,
  ) {}

  /**
   * `onWriteError` runs for the first of consecutive failed writes. The next `set` or `writeChanges`
   * tries the same values again.
   */
  static async load(
    database: Database,
    projectId: string,
    onWriteError: () => void,
  ): Promise<SavedValues> {
    const rows = await database.queryRows<{ name: string; json: string }>(
      'SELECT name, json FROM saved_values WHERE project_id = ?',
      [projectId],
    );
    const values = new Map(rows.map(({ name, json }) => [name, JSON.parse(json)]));
    return new SavedValues(database, projectId, values, onWriteError);
  }

  get size(): number {
    return this.values.size;
  }

  get(name: string): VariableValue | undefined {
    return this.values.get(name);
  }

  set(name: string, value: VariableValue): void {
    if (this.values.get(name) === value) return;
    this.values.set(name, value);
    this.unwrittenNames.add(name);
    void this.writeChanges();
  }

  listEntries(): [name: string, value: VariableValue][] {
    return [...this.values];
  }

  clear(): void {
    this.values.forEach((_, name) => this.unwrittenNames.add(name));
    this.values.clear();
    void this.writeChanges();
  }

  /** Never rejects. */
  async writeChanges(): Promise<void> {
    if (this.isWriting || this.unwrittenNames.size === 0) return;
    const names = [...this.unwrittenNames];
    this.unwrittenNames.clear();
    this.isWriting = true;
    try {
      await this.database.executeBatch(names.map((name) => this.createStatement(name)));
      this.hasLastWriteFailed = false;
    } catch {
      names.forEach((name) => this.unwrittenNames.add(name));
      if (!this.hasLastWriteFailed) this.onWriteError();
      this.hasLastWriteFailed = true;
      return;
    } finally {
      this.isWriting = false;
    }
    void this.writeChanges();
  }

  private createStatement(name: string): SqlStatement {
    const value = this.values.get(name);
    if (value === undefined) {
      const sql = 'DELETE FROM saved_values WHERE project_id = ? AND name = ?';
      return { sql, parameters: [this.projectId, name] };
    }
    return {
      sql: 'INSERT OR REPLACE INTO saved_values (project_id, name, json) VALUES (?, ?, ?)',
      parameters: [this.projectId, name, JSON.stringify(value)],
    };
  }
}
