import request from 'supertest';

import { startTestServer } from '../../../test/testServer';
import { MAX_SUBMISSIONS_PER_HOUR } from '../bugReports.module';

let server;
afterEach(() => server?.stop());

function submitReport(forwardedAddress) {
  return request(server.url)
    .post('/bug-reports')
    .set('X-Forwarded-For', forwardedAddress)
    .type('form')
    .send({ description: 'No sound' });
}

async function exhaustRateLimit(forwardedAddress) {
  for (let count = 0; count < MAX_SUBMISSIONS_PER_HOUR; count++) {
    await submitReport(forwardedAddress).expect(303);
  }
}

it('returns a submission above the limit in the form', async () => {
  server = await startTestServer();
  await exhaustRateLimit('192.0.2.1');

  const response = await submitReport('192.0.2.1');

  expect(response.status).toBe(429);
  expect(response.text).toContain('>No sound</textarea>');
});

it('ignores X-Forwarded-For by default', async () => {
  server = await startTestServer();
  await exhaustRateLimit('192.0.2.1');

  expect((await submitReport('192.0.2.2')).status).toBe(429);
});

it('counts each client behind a trusted proxy separately', async () => {
  server = await startTestServer({ TRUSTED_PROXY_COUNT: '1' });
  await exhaustRateLimit('192.0.2.1');

  expect((await submitReport('192.0.2.2')).status).toBe(303);
});
