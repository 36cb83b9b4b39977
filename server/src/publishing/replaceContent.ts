import type { CatalogItem, NewsItem } from '@spritefold/core';

import { CatalogItemEntity } from '../catalog/catalogItem.entity';
import { runWithDataSource } from '../database/connection';
import { NewsItemEntity } from '../news/newsItem.entity';

export interface PublishedCatalogItem extends CatalogItem {
  packageFile: Buffer;
  /** A PNG file. */
  coverImage: Buffer;
}

export interface PublishedContent {
  newsItems: NewsItem[];
  /** In display order. */
  catalogItems: PublishedCatalogItem[];
}

/** Replaces all news and the whole catalogue in one transaction. */
export async function replaceContent(
  databaseUrl: string,
  { newsItems, catalogItems }: PublishedContent,
): Promise<void> {
  await runWithDataSource(databaseUrl, (dataSource) =>
    dataSource.transaction(async (manager) => {
      await manager.deleteAll(NewsItemEntity);
      await manager.insert(NewsItemEntity, newsItems);
      await manager.deleteAll(CatalogItemEntity);
      await manager.insert(
        CatalogItemEntity,
        catalogItems.map((item, sortIndex) => ({ ...item, sortIndex })),
      );
    }),
  );
}
