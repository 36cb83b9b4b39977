import request from 'supertest';

import { buildNewsItem } from '../../../test/builders';
import { startTestServer } from '../../../test/testServer';

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server?.stop());

it.each([
  ['with a link', buildNewsItem({ link: 'https://example.com/r12' })],
  ['without a link', buildNewsItem()],
])('returns exactly the fields of an item %s', async (_description, newsItem) => {
  await server.publishContent({ newsItems: [{ ...newsItem }] });

  const response = await request(server.url).get('/news');

  expect(response.body).toEqual([newsItem]);
});

it('lists the newest item first', async () => {
  await server.publishContent({
    newsItems: [
      buildNewsItem({ id: 'a', date: '2024-12-31' }),
      buildNewsItem({ id: 'b', date: '2025-01-01' }),
    ],
  });

  const response = await request(server.url).get('/news');

  expect(response.body.map((item) => item.id)).toEqual(['b', 'a']);
});
