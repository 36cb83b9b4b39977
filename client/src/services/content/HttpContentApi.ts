import {
  type CatalogItem,
  isCatalogItem,
  isNewsItem,
  MAX_CATALOG_PACKAGE_BYTES,
  type NewsItem,
} from '@spritefold/core';
import axios, { type AxiosInstance, type AxiosProgressEvent, HttpStatusCode } from 'axios';

import {
  type ContentApi,
  ContentError,
  type DownloadOptions,
  getContentErrorCode,
} from './ContentApi';

export const REQUEST_TIMEOUT_MS = 10_000;

function throwContentError(error: Error): never {
  const isNotFound =
    axios.isAxiosError(error) && error.response?.status === HttpStatusCode.NotFound;
  throw new ContentError(isNotFound ? 'notFound' : 'unreachable', error.message);
}

export class HttpContentApi implements ContentApi {
  private readonly client: AxiosInstance;

  constructor(baseUrl: string) {
    this.client = axios.create({ baseURL: baseUrl });
    this.client.interceptors.response.use(undefined, throwContentError);
  }

  fetchNews(): Promise<NewsItem[]> {
    return retryOnce(() => this.fetchList('/news', isNewsItem));
  }

  fetchCatalog(): Promise<CatalogItem[]> {
    return retryOnce(() => this.fetchList('/catalog', isCatalogItem));
  }

  /**
   * Times out after `REQUEST_TIMEOUT_MS` without progress. On Android the `timeout` option of axios
   * covers the whole transfer, which a slow connection could never finish.
   */
  async downloadPackage(
    packageKey: string,
    { signal, onProgress }: DownloadOptions,
  ): Promise<Uint8Array> {
    const requestController = new AbortController();
    const abortRequest = () => requestController.abort();
    signal.addEventListener('abort', abortRequest);
    let inactivityTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

    function handleProgress({ loaded }: AxiosProgressEvent): void {
      clearTimeout(inactivityTimer);
      inactivityTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      if (loaded > MAX_CATALOG_PACKAGE_BYTES) abortRequest();
      onProgress(loaded);
    }

    try {
      const path = `/packages/${encodeURIComponent(packageKey)}`;
      const { data } = await this.client.get<ArrayBuffer>(path, {
        responseType: 'arraybuffer',
        signal: requestController.signal,
        onDownloadProgress: handleProgress,
      });
      return new Uint8Array(data);
    } finally {
      clearTimeout(inactivityTimer);
      signal.removeEventListener('abort', abortRequest);
    }
  }

  private async fetchList<Item>(
    path: string,
    isItem: (value: unknown) => value is Item,
  ): Promise<Item[]> {
    const { data } = await this.client.get<unknown>(path, { timeout: REQUEST_TIMEOUT_MS });
    if (Array.isArray(data) && data.every(isItem)) return data;
    throw new ContentError('unreachable', `the response to ${path} is not a list of items`);
  }
}

async function retryOnce<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (getContentErrorCode(error) === 'notFound') throw error;
    return sendRequest();
  }
}
