import type { NewsItem } from '@spritefold/core';

import type { Database, SettingsStorage } from '../../platform';

const FETCHED_AT_KEY = 'newsFetchedAt';

export interface CachedNewsItem extends NewsItem {
  isRead: boolean;
}

export interface CachedNews {
  items: readonly CachedNewsItem[];
  /** Milliseconds since the Unix epoch. */
  fetchedAt?: number;
}

interface NewsRow extends Omit<NewsItem, 'link'> {
  link: string | null;
  is_read: number;
}

export class NewsCache {
  constructor(
    private readonly database: Database,
    private readonly settingsStorage: SettingsStorage,
  ) {}

  async loadNews(): Promise<CachedNews> {
    const rows = await this.database.queryRows<NewsRow>(
      'SELECT id, date, title, body, link, is_read FROM news_items ORDER BY position',
    );
    const fetchedAtText = await this.settingsStorage.getItem(FETCHED_AT_KEY);
    return {
      items: rows.map(({ link, is_read, ...fields }) => ({
        ...fields,
        link: link ?? undefined,
        isRead: is_read === 1,
      })),
      fetchedAt: fetchedAtText === null ? undefined : Number(fetchedAtText),
    };
  }

  async replaceNews({ items, fetchedAt }: Required<CachedNews>): Promise<void> {
    await this.database.executeBatch([
      { sql: 'DELETE FROM news_items' },
      ...items.map(({ id, date, title, body, link, isRead }, position) => ({
        sql: `INSERT INTO news_items (id, position, date, title, body, link, is_read)
          VALUES (?, ?, ?, ?, ?, ?, ?)`,
        parameters: [id, position, date, title, body, link ?? null, Number(isRead)],
      })),
    ]);
    await this.settingsStorage.setItem(FETCHED_AT_KEY, String(fetchedAt));
  }

  markItemRead(itemId: string): Promise<void> {
    return this.database.executeBatch([
      { sql: 'UPDATE news_items SET is_read = 1 WHERE id = ?', parameters: [itemId] },
    ]);
  }
}
