import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import request from 'supertest';

import { createTestDatabase } from '../../test/testDatabase';

const BUILD_TIMEOUT_MS = 120_000;

let database;
let processOptions;
let serverProcess;
let serverUrl;

beforeAll(async () => {
  database = await createTestDatabase();
  processOptions = {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: '0' },
    stdio: 'pipe',
  };
  execSync('npm run build', processOptions);
  serverProcess = spawn(process.execPath, ['dist/main.js'], processOptions);
  const [firstOutput] = await once(serverProcess.stdout, 'data');
  [serverUrl] = String(firstOutput).match(/http:\S+/);
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  serverProcess?.kill();
  await database?.drop();
});

it('starts and reaches its database', async () => {
  const response = await request(serverUrl).get('/health');

  expect(response.status).toBe(200);
});

it('lists a submitted bug report with its command', async () => {
  await request(serverUrl).post('/bug-reports').type('form').send({ description: 'No sound' });

  const output = execSync('node dist/commands/listBugReports.js', processOptions);

  expect(String(output)).toContain('No sound');
});
