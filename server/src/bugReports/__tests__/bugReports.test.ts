import { Logger } from '@nestjs/common';
import request from 'supertest';

import { startTestServer } from '../../../test/testServer';
import { runWithDataSource } from '../../database/connection';
import { BugReportEntity } from '../bugReport.entity';
import { MAX_DESCRIPTION_LENGTH } from '../bugReportForm';

const VALID_FORM = {
  description: 'The fox falls through the floor.',
  email: 'player@example.com',
  appVersion: '1.0.0 (1)',
  device: 'Pixel 8, Android 15',
};

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server?.stop());

function submitForm(fields = {}) {
  return request(server.url)
    .post('/bug-reports')
    .type('form')
    .send({ ...VALID_FORM, ...fields });
}

function listStoredReports() {
  return runWithDataSource(server.database.url, ({ manager }) => manager.find(BugReportEntity));
}

describe('the form', () => {
  it('is filled in with the app version and device', async () => {
    const { text } = await request(server.url).get('/bug-reports/new?appVersion=1.2&device=Pixel');

    expect(text).toContain('value="1.2"');
    expect(text).toContain('value="Pixel"');
  });

  it.each(['description', 'device'])('escapes markup in %s', async (name) => {
    const { text } = await request(server.url)
      .get('/bug-reports/new')
      .query({ [name]: '"></textarea><b>' });

    expect(text).toContain('&quot;&gt;&lt;/textarea&gt;&lt;b&gt;');
  });
});

describe('a valid submission', () => {
  it.each([
    ['every field', {}],
    ['no email', { email: '' }],
    ['quotes and line breaks', { description: 'x = \'a\';\n  -- "b"' }],
    ['the longest description', { description: '🦊'.repeat(MAX_DESCRIPTION_LENGTH) }],
  ])('is stored with %s', async (_description, fields) => {
    await submitForm(fields);

    expect(await listStoredReports()).toMatchObject([{ ...VALID_FORM, ...fields }]);
  });

  it('is stored without control characters', async () => {
    await submitForm({ description: 'a\0b\u001b[2J\r\nc' });

    expect(await listStoredReports()).toMatchObject([{ description: 'ab[2J\nc' }]);
  });

  it('redirects to a confirmation', async () => {
    const { text } = await submitForm().redirects(1);

    expect(text).toContain('We have your report.');
  });

  it('comes back in the form when the database fails', async () => {
    Logger.overrideLogger(false);
    await server.database.drop();

    const response = await submitForm();

    expect(response.status).toBe(500);
    expect(response.text).toContain(VALID_FORM.description);
  });
});

describe('an invalid submission', () => {
  it.each([
    ['Tell us what went wrong.', { description: '  ' }],
    ['Use up to 5000 characters.', { description: 'a'.repeat(MAX_DESCRIPTION_LENGTH + 1) }],
    ['Check this address, or leave it empty.', { email: 'player@' }],
    ['Use up to 200 characters.', { device: 'a'.repeat(201) }],
  ])('is refused with "%s"', async (expectedMessage, fields) => {
    const response = await submitForm(fields);

    expect(response.status).toBe(400);
    expect(response.text).toContain(expectedMessage);
    expect(await listStoredReports()).toEqual([]);
  });

  it('comes back in the form', async () => {
    const { text } = await submitForm({ description: 'First line\nSecond line', email: 'player@' });

    expect(text).toContain('>First line\nSecond line</textarea>');
  });

  it('is refused without a body', async () => {
    const response = await request(server.url).post('/bug-reports');

    expect(response.status).toBe(400);
  });

  it('is refused unread above the size limit', async () => {
    Logger.overrideLogger(false);

    const response = await submitForm({ description: 'a'.repeat(100_000) });

    expect(response.status).toBe(413);
  });
});
