import request from 'supertest';

import { buildCatalogItem, buildNewsItem } from '../../test/builders';
import { startTestServer } from '../../test/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.publishContent({ catalogItems: [buildCatalogItem()] }));
afterAll(() => server?.stop());

describe.each([
  ['/news', 'public, no-cache'],
  ['/catalog', 'public, no-cache'],
  ['/catalog/s1/cover', 'public, max-age=300'],
  ['/packages/maze-1', 'public, max-age=300'],
])('%s', (route, expectedCacheControl) => {
  it('sets Cache-Control', async () => {
    const response = await request(server.url).get(route);

    expect(response.headers['cache-control']).toBe(expectedCacheControl);
  });

  it('answers 304 to its own ETag', async () => {
    const { headers } = await request(server.url).get(route);

    const response = await request(server.url).get(route).set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });
});

it('answers 200 to an ETag from before a publication', async () => {
  const { headers } = await request(server.url).get('/news');
  await server.publishContent({ newsItems: [buildNewsItem()] });

  const response = await request(server.url).get('/news').set('If-None-Match', headers.etag);

  expect(response.status).toBe(200);
});
