import type { CatalogItem } from '@spritefold/core';

import type { Database } from '../../platform';

export class CatalogCache {
  constructor(private readonly database: Database) {}

  loadItems(): Promise<CatalogItem[]> {
    return this.database.queryRows<CatalogItem>(
      `SELECT id, title, level, kind, size_bytes AS sizeBytes, package_key AS packageKey
        FROM catalog_items ORDER BY position`,
    );
  }

  replaceItems(items: readonly CatalogItem[]): Promise<void> {
    return this.database.executeBatch([
      { sql: 'DELETE FROM catalog_items' },
      ...items.map(({ id, title, level, kind, sizeBytes, packageKey }, position) => ({
        sql: `INSERT INTO catalog_items (id, position, title, level, kind, size_bytes, package_key)
          VALUES (?, ?, ?, ?, ?, ?, ?)`,
        parameters: [id, position, title, level, kind, sizeBytes, packageKey],
      })),
    ]);
  }

  /** Returns the project of each downloaded item, by item id. Deleting a project removes its entry. */
  async loadProjectIds(): Promise<Map<string, string>> {
    const rows = await this.database.queryRows<{ item_id: string; project_id: string }>(
      'SELECT item_id, project_id FROM catalog_downloads',
    );
    return new Map(rows.map((row) => [row.item_id, row.project_id]));
  }

  saveProjectId(itemId: string, projectId: string): Promise<void> {
    return this.database.executeBatch([
      {
        sql: 'INSERT OR REPLACE INTO catalog_downloads (item_id, project_id) VALUES (?, ?)',
        parameters: [itemId, projectId],
      },
    ]);
  }
}
