import type { CatalogItem } from '@spritefold/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CatalogCache } from '../services/content/CatalogCache';
import {
  type ContentApi,
  getContentErrorCode,
  type ListStatus,
} from '../services/content/ContentApi';
import { ignoreCacheError } from '../services/content/ignoreCacheError';
import { shareInFlightCall } from './shareInFlightCall';

export interface CatalogState {
  status: ListStatus;
  items: readonly CatalogItem[];
  /** Has an entry for each item that was downloaded and whose project still exists. */
  projectIdsByItemId: ReadonlyMap<string, string>;
  /** Shows the cached items, then the server's. Never rejects. */
  refreshCatalog: () => Promise<void>;
  recordDownload: (itemId: string, projectId: string) => Promise<void>;
}

export type CatalogStore = StoreApi<CatalogState>;

export function createCatalogStore(api: ContentApi, cache: CatalogCache): CatalogStore {
  return createStore<CatalogState>((set, get) => {
    async function loadCache(): Promise<void> {
      set({ projectIdsByItemId: await cache.loadProjectIds() });
      if (get().items.length === 0) set({ items: await cache.loadItems() });
    }

    async function replaceItems(items: CatalogItem[]): Promise<void> {
      set({ items });
      await cache.replaceItems(items).catch(ignoreCacheError);
    }

    async function refreshCatalog(): Promise<void> {
      set({ status: 'loading' });
      await loadCache().catch(ignoreCacheError);
      try {
        const items = await api.fetchCatalog();
        // A server on which nothing is published yet must not erase the cache.
        if (items.length > 0) await replaceItems(items);
        set({ status: 'loaded' });
      } catch (error) {
        set({ status: getContentErrorCode(error) });
      }
    }

    function recordDownload(itemId: string, projectId: string): Promise<void> {
      set({ projectIdsByItemId: new Map(get().projectIdsByItemId).set(itemId, projectId) });
      return cache.saveProjectId(itemId, projectId).catch(ignoreCacheError);
    }

    return {
      status: 'loading',
      items: [],
      projectIdsByItemId: new Map(),
      refreshCatalog: shareInFlightCall(refreshCatalog),
      recordDownload,
    };
  });
}
