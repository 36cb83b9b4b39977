import request from 'supertest';

import { startTestServer } from '../../../test/testServer';

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server?.stop());

it('answers 200 while the database is reachable', async () => {
  const response = await request(server.url).get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('answers 503 once the database is gone', async () => {
  await server.database.drop();

  const response = await request(server.url).get('/health');

  expect(response.status).toBe(503);
});
