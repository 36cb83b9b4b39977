import type { CatalogItem, NewsItem } from '@spritefold/core';

/**
 * `unreachable`: a timeout, a network error, an error status other than 404, or a response that is
 * not the server's, such as the sign-in page of a Wi-Fi network.
 */
export type ContentErrorCode = 'unreachable' | 'notFound';

export class ContentError extends Error {
  constructor(
    readonly code: ContentErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ContentError';
  }
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(receivedByteCount: number): void;
}

/** The content server. Every request that fails rejects with a `ContentError`. */
export interface ContentApi {
  fetchNews(): Promise<NewsItem[]>;
  fetchCatalog(): Promise<CatalogItem[]>;
  downloadPackage(packageKey: string, options: DownloadOptions): Promise<Uint8Array>;
}

/** The state of the latest request for a list. */
export type ListStatus = 'loading' | 'loaded' | ContentErrorCode;

export function getContentErrorCode(error: unknown): ContentErrorCode {
  return error instanceof ContentError ? error.code : 'unreachable';
}
