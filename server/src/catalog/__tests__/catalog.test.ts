import request from 'supertest';

import { buildCatalogItem } from '../../../test/builders';
import { startTestServer } from '../../../test/testServer';

const maze = buildCatalogItem();

let server;
beforeAll(async () => {
  server = await startTestServer();
  await server.publishContent({
    catalogItems: [maze, buildCatalogItem({ id: 'a1', packageKey: 'arcade-1' })],
  });
});
afterAll(() => server?.stop());

it('returns exactly the public fields of an item', async () => {
  const response = await request(server.url).get('/catalog');

  expect(response.body[0]).toEqual({
    id: 's1',
    title: 'Maze',
    level: 'beginner',
    kind: 'sample',
    sizeBytes: 4,
    packageKey: 'maze-1',
  });
});

it('lists items in their published order', async () => {
  const response = await request(server.url).get('/catalog');

  expect(response.body.map((item) => item.id)).toEqual(['s1', 'a1']);
});

it.each([
  ['/packages/maze-1', 'application/zip', maze.packageFile],
  ['/catalog/s1/cover', 'image/png', maze.coverImage],
])('serves the bytes of %s as %s', async (route, type, body) => {
  const response = await request(server.url).get(route).responseType('blob');

  expect(response).toMatchObject({ status: 200, type, body });
});

it.each(['/packages/unknown-1', '/packages/%00', '/packages/..%2Fnews', '/catalog/unknown/cover'])(
  'answers 404 to %s',
  async (route) => {
    const response = await request(server.url).get(route);

    expect(response.status).toBe(404);
  },
);
