import {
  type CatalogItem,
  createMemoryFile,
  createStageOptions,
  PackageError,
} from '@spritefold/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type ContentApi,
  ContentError,
  type ContentErrorCode,
} from '../services/content/ContentApi';
import type { PackageImporter } from '../services/packages/PackageImporter';

/** The part of a download's progress that the transfer takes. The rest is the import. */
const TRANSFER_FRACTION = 0.8;

export type DownloadErrorCode = ContentErrorCode | 'newerVersion' | 'storage';

export type Download =
  | { status: 'running'; fraction: number; controller: AbortController }
  | { status: 'failed'; errorCode: DownloadErrorCode };

export interface DownloadState {
  /** A download that succeeds or is cancelled leaves no entry. */
  downloadsByItemId: ReadonlyMap<string, Download>;
  /** Imports `item` as a new project, and resolves to whether it did. Never rejects. */
  downloadItem: (item: CatalogItem) => Promise<boolean>;
  cancelDownload: (itemId: string) => void;
}

export type DownloadStore = StoreApi<DownloadState>;

function getDownloadErrorCode(error: unknown): DownloadErrorCode {
  if (error instanceof ContentError) return error.code;
  if (!(error instanceof PackageError)) return 'storage';
  // Every package is checked before it is published, so an invalid one was damaged or replaced on
  // its way here.
  return error.code === 'newerVersion' ? 'newerVersion' : 'unreachable';
}

export function createDownloadStore(
  api: ContentApi,
  packageImporter: PackageImporter,
  onImported: (itemId: string, projectId: string) => Promise<void>,
): DownloadStore {
  async function importItem(
    item: CatalogItem,
    options: { signal: AbortSignal; onProgress: (fraction: number) => void },
  ): Promise<string> {
    const bytes = await api.downloadPackage(item.packageKey, {
      signal: options.signal,
      onProgress: (byteCount) =>
        options.onProgress(Math.min(byteCount / item.sizeBytes, 1) * TRANSFER_FRACTION),
    });
    const importOptions = createStageOptions(options, TRANSFER_FRACTION, 1);
    return packageImporter.importPackage(createMemoryFile(bytes), importOptions);
  }

  return createStore<DownloadState>((set, get) => {
    function setDownload(itemId: string, download: Download | undefined): void {
      const downloadsByItemId = new Map(get().downloadsByItemId);
      if (download) downloadsByItemId.set(itemId, download);
      else downloadsByItemId.delete(itemId);
      set({ downloadsByItemId });
    }

    function findController(itemId: string): AbortController | undefined {
      const download = get().downloadsByItemId.get(itemId);
      return download?.status === 'running' ? download.controller : undefined;
    }

    async function downloadItem(item: CatalogItem): Promise<boolean> {
      if (findController(item.id)) return false;
      const controller = new AbortController();
      const { signal } = controller;
      setDownload(item.id, { status: 'running', fraction: 0, controller });

      function handleProgress(fraction: number): void {
        // axios throttles progress events, so one can arrive after its request has failed.
        if (findController(item.id) !== controller) return;
        setDownload(item.id, { status: 'running', fraction, controller });
      }

      try {
        await onImported(item.id, await importItem(item, { signal, onProgress: handleProgress }));
        setDownload(item.id, undefined);
        return true;
      } catch (error) {
        const errorCode = getDownloadErrorCode(error);
        setDownload(item.id, signal.aborted ? undefined : { status: 'failed', errorCode });
        return false;
      }
    }

    return {
      downloadsByItemId: new Map(),
      downloadItem,
      cancelDownload: (itemId) => findController(itemId)?.abort(),
    };
  });
}
