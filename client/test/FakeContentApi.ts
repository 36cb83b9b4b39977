import { createMemoryFile, writePackage } from '@spritefold/core';
import { buildProject, buildSprite } from '@spritefold/core/test';

import { ContentError } from '../src/services/content/ContentApi';
import { encodeSolidPng } from './mediaFiles';

export const NEWS_ITEMS = [
  {
    id: 'n12',
    date: '2025-03-02',
    title: 'Release 1.2',
    body: 'Text',
    link: 'https://example.com/r12',
  },
  { id: 'n11', date: '2025-01-15', title: 'Welcome', body: 'Text' },
];

export const CATALOG_ITEM = {
  id: 's1',
  title: 'Maze',
  level: 'beginner',
  kind: 'sample',
  sizeBytes: 482000,
  packageKey: 'maze-1',
};

export const CATALOG_PROJECT = buildProject({ name: 'Maze', sprites: [buildSprite()] });

export async function buildPackageBytes(projectFields = {}) {
  const [frame] = CATALOG_PROJECT.sprites[0].frames;
  const mediaFiles = new Map([[frame.fileUri, createMemoryFile(encodeSolidPng(frame))]]);
  const project = { ...CATALOG_PROJECT, ...projectFields };
  const chunks = [];
  await writePackage({ project, mediaFiles }, (chunk) => void chunks.push(chunk));
  return new Uint8Array(Buffer.concat(chunks));
}

/** Returns fixed content. A test sets its fields to change that, or to make requests fail. */
export class FakeContentApi {
  newsItems = NEWS_ITEMS;
  catalogItems = [CATALOG_ITEM];
  packageBytes = undefined;
  /** `'unreachable'`, or `'notFound'` for a 404. */
  errorCode = undefined;
  requestCount = 0;
  private responseDelay = Promise.resolve();

  /** Holds every response back until the returned function is called. */
  delayResponses() {
    let releaseResponses;
    this.responseDelay = new Promise((resolve) => (releaseResponses = resolve));
    return releaseResponses;
  }

  async fetchNews() {
    await this.waitForResponse();
    return this.newsItems;
  }

  async fetchCatalog() {
    await this.waitForResponse();
    return this.catalogItems;
  }

  async downloadPackage(_packageKey, { signal, onProgress }) {
    onProgress(CATALOG_ITEM.sizeBytes / 2);
    await this.waitForResponse();
    if (signal.aborted) throw new ContentError('unreachable', 'signal was aborted');
    return this.packageBytes ?? buildPackageBytes();
  }

  private async waitForResponse() {
    this.requestCount++;
    await this.responseDelay;
    if (this.errorCode) throw new ContentError(this.errorCode, `errorCode is ${this.errorCode}`);
  }
}
