import { DOWNLOAD_TIMEOUT_MS, FAILED_REQUEST_PATTERN, test } from '../support/contentFixtures';

test.beforeEach(async ({ app, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await app.launchApp();
});

for (const tab of ['Learn', 'News']) {
  const prefix = tab.toLowerCase();

  test(`the states of the ${tab} list`, async ({ app, network }) => {
    network.fault = 'serverError';
    await app.selectTab(tab);
    await app.getButton('Retry').waitFor();
    await app.captureScreen(`${prefix}-offline-empty`);
    network.fault = 'emptyList';
    await app.tapButton('Retry');
    await app.captureScreen(`${prefix}-empty`);
    network.fault = undefined;
    await app.tapButton('Refresh');
    await app.captureScreen(prefix);
    network.fault = 'serverError';
    await app.tapButton('Refresh');
    await app.captureScreen(`${prefix}-offline`);
  });

  test(`${tab} while loading`, async ({ app, network }) => {
    network.fault = 'timeout';
    await app.selectTab(tab);
    await app.captureScreen(`${prefix}-loading`, { isLoadingState: true });
  });
}

test('downloads', async ({ app, network }) => {
  await app.selectTab('Learn');
  await app.tapButton('Download Fox Run');
  await app.getButton('Open Fox Run').waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
  await app.captureScreen('learn-downloaded');
  network.fault = 'serverError';
  await app.tapButton('Download Your first platformer');
  await app.getText('Download failed').waitFor();
  network.fault = 'notFound';
  await app.tapButton('Download Your first game');
  await app.getText('No longer available').waitFor();
  network.fault = 'timeout';
  await app.tapButton('Download Star Patrol');
  await app.getText('40%').waitFor();
  await app.captureScreen('learn-downloads');
});

test('a news article', async ({ app, page }) => {
  await app.selectTab('News');
  await app.tapButton('Welcome to Spritefold, new');
  await app.captureScreen('news-article');
  await app.tapButton('Back');

  const item = {
    id: 'jam',
    date: '2025-03-02',
    title: 'Make a game in a weekend: the spring game jam starts on Friday',
    body: 'The theme is announced on Friday evening. Everyone may enter.',
    link: 'https://example.com/jam',
  };
  await page.route('**/news', (route) => route.fulfill({ json: [item] }));
  await app.tapButton('Refresh');
  await app.tapButton(`${item.title}, new`);
  await app.captureScreen('news-article-link');
});

test('help', async ({ app, page, context }) => {
  await app.selectTab('Learn');
  await app.getButton('Download Fox Run').waitFor();
  await app.getButton('Release notes').scrollIntoViewIfNeeded();
  await app.captureScreen('learn-help');
  await app.tapButton('Release notes');
  await app.captureScreen('release-notes');
  await app.tapButton('Back');

  await app.tapButton('Report a bug');
  await app.captureScreen('bug-form');
  const form = page.getByTitle('Web page').contentFrame();
  await form.getByLabel('What went wrong?').fill('The fox falls through the floor.');
  await form.getByLabel('Your email').fill('player@home');
  await form.getByRole('button').tap();
  await form.getByRole('alert').waitFor();
  await app.captureScreen('bug-form-invalid');
  await form.getByLabel('Your email').clear();
  await context.setOffline(true);
  await form.getByRole('button').tap();
  await form.getByText('Not sent.').waitFor();
  await app.captureScreen('bug-form-offline');
  await app.tapButton('Back');
  await app.captureScreen('bug-form-leave');
  await app.tapButton('Stay');
  await context.setOffline(false);
  await form.getByRole('button').tap();
  await form.getByText('Thank you').waitFor();
  await app.captureScreen('bug-form-sent');
  await app.tapButton('Back');

  await context.setOffline(true);
  await app.tapButton('Report a bug');
  await app.captureScreen('browser-offline');
  await page.route('**/bug-reports/new*', () => undefined);
  await context.setOffline(false);
  await app.tapButton('Retry');
  await app.captureScreen('browser-loading', { isLoadingState: true });
});
