import type { NewsItem } from '@spritefold/core';

import type { PublishedCatalogItem } from '../src/publishing';

export function buildNewsItem(fields: Partial<NewsItem> = {}): NewsItem {
  return { id: 'n12', date: '2025-03-02', title: 'Release 1.2', body: 'Text', ...fields };
}

export function buildCatalogItem(fields: Partial<PublishedCatalogItem> = {}): PublishedCatalogItem {
  return {
    id: 's1',
    title: 'Maze',
    level: 'beginner',
    kind: 'sample',
    sizeBytes: 4,
    packageKey: 'maze-1',
    packageFile: Buffer.from([0x50, 0x4b, 0x00, 0xff]),
    coverImage: Buffer.from([0x89, 0x50, 0x4e, 0x47]),
    ...fields,
  };
}
