import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { PublishedContent } from '@spritefold/server/publishing';

import { buildCatalogItem } from './buildCatalogItem';
import { parseCatalogFile } from './catalogFile';
import { parseNewsFile } from './newsFile';

const PROJECT_DIRECTORY_NAMES = { sample: 'samples', tutorial: 'tutorials' };

function throwWithPath(path: string, error: Error): never {
  throw new Error(`${path}: ${error.message}`, { cause: error });
}

function parseFile<Result>(path: string, parseText: (text: string) => Result): Promise<Result> {
  return readFile(path)
    .then((bytes) => parseText(new TextDecoder().decode(bytes)))
    .catch((error) => throwWithPath(path, error));
}

/** Reads and checks all of `contentDirectory`. Rejects with the path of the first invalid file. */
export async function buildContent(contentDirectory: string): Promise<PublishedContent> {
  const content: PublishedContent = { newsItems: [], catalogItems: [] };

  const newsDirectory = join(contentDirectory, 'news');
  for (const fileName of await readdir(newsDirectory)) {
    if (!fileName.endsWith('.md')) continue;
    const id = basename(fileName, '.md');
    content.newsItems.push(
      await parseFile(join(newsDirectory, fileName), (text) => parseNewsFile(id, text)),
    );
  }

  for (const entry of await parseFile(join(contentDirectory, 'catalog.json'), parseCatalogFile)) {
    const directory = join(contentDirectory, PROJECT_DIRECTORY_NAMES[entry.kind], entry.id);
    content.catalogItems.push(
      await buildCatalogItem(entry, directory).catch((error) => throwWithPath(directory, error)),
    );
  }
  return content;
}
