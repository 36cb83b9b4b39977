import type { NewsItem } from '@spritefold/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type ContentApi,
  getContentErrorCode,
  type ListStatus,
} from '../services/content/ContentApi';
import { ignoreCacheError } from '../services/content/ignoreCacheError';
import type { CachedNews, NewsCache } from '../services/content/NewsCache';
import { shareInFlightCall } from './shareInFlightCall';

export interface NewsState extends CachedNews {
  status: ListStatus;
  /** Shows the cached items, then the server's, newest first. Never rejects. */
  refreshNews: () => Promise<void>;
  markItemRead: (itemId: string) => Promise<void>;
}

export type NewsStore = StoreApi<NewsState>;

export function createNewsStore(api: ContentApi, cache: NewsCache): NewsStore {
  return createStore<NewsState>((set, get) => {
    async function replaceItems(fetchedItems: NewsItem[]): Promise<void> {
      const readIds = get()
        .items.filter((item) => item.isRead)
        .map((item) => item.id);
      const items = fetchedItems
        .map((item) => ({ ...item, isRead: readIds.includes(item.id) }))
        .sort((first, second) => second.date.localeCompare(first.date));
      const news = { items, fetchedAt: Date.now() };
      set(news);
      await cache.replaceNews(news).catch(ignoreCacheError);
    }

    async function refreshNews(): Promise<void> {
      set({ status: 'loading' });
      if (get().items.length === 0) await cache.loadNews().then(set, ignoreCacheError);
      try {
        const fetchedItems = await api.fetchNews();
        // A server on which nothing is published yet must not erase the cache.
        if (fetchedItems.length > 0) await replaceItems(fetchedItems);
        set({ status: 'loaded' });
      } catch (error) {
        set({ status: getContentErrorCode(error) });
      }
    }

    function markItemRead(itemId: string): Promise<void> {
      set({
        items: get().items.map((item) => (item.id === itemId ? { ...item, isRead: true } : item)),
      });
      return cache.markItemRead(itemId).catch(ignoreCacheError);
    }

    return {
      status: 'loading',
      items: [],
      refreshNews: shareInFlightCall(refreshNews),
      markItemRead,
    };
  });
}
