import { test } from '../support/fixtures';

test('first start and a new project', async ({ app }) => {
  await app.launchApp();
  await app.captureScreen('projects-empty');
  await app.tapButton('New');
  await app.captureScreen('projects-new');
  await app.tapButton('Create');
  await app.getButton('Game settings').waitFor();
  await app.captureScreen('hub-empty');
  await app.tapButton('Game settings');
  await app.captureScreen('settings');
  await app.getField('Start lives').tap();
  await app.getField('Start lives').fill('many');
  await app.captureScreen('settings-invalid-number');
});
