import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { REPOSITORY_DIRECTORY } from './environment';
import { FaultProxy } from './FaultProxy';
import { test as appTest } from './fixtures';

const SERVER_START_TIMEOUT_MS = 180_000;

/** The server runs under tsx, because Playwright's compiler does not support its decorators. */
function forkContentServer() {
  return fork(join(__dirname, 'contentServerProcess.ts'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TSX_TSCONFIG_PATH: join(REPOSITORY_DIRECTORY, 'tsconfig.base.json') },
  });
}

function waitForServerUrl(serverProcess) {
  return new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', () =>
      reject(new Error('The content server did not start; see its output.')),
    );
  });
}

/** For tests of Learn and News: connects the app to the real server and PostgreSQL. */
export const test = appTest.extend<{ network: FaultProxy }, { contentServerUrl: string }>({
  contentServerUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const serverProcess = forkContentServer();
      await use(await waitForServerUrl(serverProcess));
      serverProcess.disconnect();
      await once(serverProcess, 'exit');
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],
  network: [
    async ({ page, contentServerUrl }, use) => {
      const proxy = new FaultProxy(contentServerUrl);
      await page.addInitScript((url) => (window.contentUrl = url), await proxy.startProxy());
      await use(proxy);
      proxy.stopProxy();
    },
    { auto: true },
  ],
});

/** Covers the import of a sample's media files on a slow machine. */
export const DOWNLOAD_TIMEOUT_MS = 60_000;

/** What Chromium logs for every request that fails. */
export const FAILED_REQUEST_PATTERN = /Failed to load resource/;

export { expect } from './fixtures';
