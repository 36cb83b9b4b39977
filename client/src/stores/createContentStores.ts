import type { Database, SettingsStorage } from '../platform';
import { CatalogCache } from '../services/content/CatalogCache';
import type { ContentApi } from '../services/content/ContentApi';
import { NewsCache } from '../services/content/NewsCache';
import type { PackageImporter } from '../services/packages/PackageImporter';
import { type CatalogStore, createCatalogStore } from './catalogStore';
import { createDownloadStore, type DownloadStore } from './downloadStore';
import { createNewsStore, type NewsStore } from './newsStore';
import type { ProjectListStore } from './projectListStore';

/** The stores of the Learn and News tabs. */
export interface ContentStores {
  newsStore: NewsStore;
  catalogStore: CatalogStore;
  downloadStore: DownloadStore;
}

interface Dependencies {
  api: ContentApi;
  database: Database;
  settingsStorage: SettingsStorage;
  packageImporter: PackageImporter;
  projectListStore: ProjectListStore;
}

export function createContentStores(dependencies: Dependencies): ContentStores {
  const { api, database, settingsStorage, packageImporter, projectListStore } = dependencies;
  const catalogStore = createCatalogStore(api, new CatalogCache(database));

  async function handleImport(itemId: string, projectId: string): Promise<void> {
    await catalogStore.getState().recordDownload(itemId, projectId);
    void projectListStore.getState().refreshList();
  }

  return {
    newsStore: createNewsStore(api, new NewsCache(database, settingsStorage)),
    catalogStore,
    downloadStore: createDownloadStore(api, packageImporter, handleImport),
  };
}
