import request from 'supertest';

import { buildCatalogItem, buildNewsItem } from '../../../test/builders';
import { startTestServer } from '../../../test/testServer';

let server;
beforeEach(async () => {
  server = await startTestServer();
  await server.publishContent({ newsItems: [buildNewsItem()], catalogItems: [buildCatalogItem()] });
});
afterEach(() => server?.stop());

async function listPublishedIds() {
  const news = await request(server.url).get('/news');
  const catalog = await request(server.url).get('/catalog');
  return [...news.body, ...catalog.body].map((item) => item.id);
}

it('keeps one copy of content that is published again', async () => {
  await server.publishContent({ newsItems: [buildNewsItem()], catalogItems: [buildCatalogItem()] });

  expect(await listPublishedIds()).toEqual(['n12', 's1']);
});

it('removes content that is no longer published', async () => {
  await server.publishContent({ newsItems: [], catalogItems: [] });

  expect(await listPublishedIds()).toEqual([]);
});

it('keeps the previous content when a write fails', async () => {
  const duplicateItems = [buildCatalogItem({ id: 's2' }), buildCatalogItem({ id: 's2' })];

  await expect(server.publishContent({ catalogItems: duplicateItems })).rejects.toThrow(
    'duplicate',
  );

  expect(await listPublishedIds()).toEqual(['n12', 's1']);
});
