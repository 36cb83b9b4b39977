import { expect, FAILED_REQUEST_PATTERN, test } from '../support/contentFixtures';

const UNREAD_ITEM = 'Welcome to Spritefold, new';

/** Both attempts of a request must time out. */
const TWO_TIMEOUTS = { timeout: 40_000 };

test.beforeEach(({ expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
});

async function fetchNewsOnce(app) {
  await app.launchApp();
  await app.selectTab('News');
  await app.getButton('Refresh').waitFor();
}

test('acceptance 11: offline, News shows the cached items and the banner', async ({
  app,
  context,
}) => {
  await fetchNewsOnce(app);
  await app.restartApp();
  await context.setOffline(true);

  await app.selectTab('News');

  await expect(app.getText(/You’re offline\. Showing news from/)).toBeVisible();
  await expect(app.getButton(UNREAD_ITEM)).toBeVisible();
});

for (const [fault, expectedBanner] of [
  ['timeout', 'You’re offline.'],
  ['serverError', 'You’re offline.'],
  ['cutConnection', 'You’re offline.'],
  ['captivePortal', 'You’re offline.'],
  ['notFound', 'No longer available.'],
]) {
  test(`News keeps its items after the fault ${fault}`, async ({ app, network }) => {
    await fetchNewsOnce(app);
    network.fault = fault;

    await app.tapButton('Refresh');

    await expect(app.getText(expectedBanner)).toBeVisible(TWO_TIMEOUTS);
    await expect(app.getButton(UNREAD_ITEM)).toBeVisible();
  });
}

test('Retry loads the news after a failure with nothing cached', async ({ app, network }) => {
  network.fault = 'serverError';
  await app.launchApp();
  await app.selectTab('News');
  await app.getButton('Retry').waitFor();
  network.fault = undefined;

  await app.tapButton('Retry');

  await expect(app.getButton(UNREAD_ITEM)).toBeVisible();
});

test('an empty list shows that there is no news yet', async ({ app, network }) => {
  network.fault = 'emptyList';

  await fetchNewsOnce(app);

  await expect(app.getText('No news yet')).toBeVisible();
});

test('reading an item removes its unread mark', async ({ app }) => {
  await fetchNewsOnce(app);

  await app.tapButton(UNREAD_ITEM);
  await app.getText('New to making games?').waitFor();
  await app.tapButton('Back');

  await expect(app.getButton('Welcome to Spritefold')).toBeVisible();
});

test('the link of an item opens in the in-app browser', async ({ app, page, contentServerUrl }) => {
  const link = `${contentServerUrl}/bug-reports/sent`;
  const item = { id: 'n12', date: '2025-03-02', title: 'Release 1.2', body: 'Text', link };
  await page.route('**/news', (route) => route.fulfill({ json: [item] }));
  await fetchNewsOnce(app);

  await app.tapButton('Release 1.2, new');
  await app.tapButton('Read more');

  await expect(page.getByTitle('Web page').contentFrame().getByText('Thank you')).toBeVisible();
});
