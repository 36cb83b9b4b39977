import { test } from '../support/fixtures';
import { readContentProject } from '../support/seeds';

test('the tutorial card', async ({ app, page }) => {
  const { project, media } = readContentProject('tutorials/actions-to-code');
  await app.launchProject(project, media);
  await app.captureScreen('tutorial-step');
  await page.getByRole('button', { name: /^Step 1 of/ }).tap();
  await app.captureScreen('tutorial-collapsed');
  await page.getByRole('button', { name: /^Step 1 of/ }).tap();
  for (let index = 0; index < project.tutorial.steps.length; index++)
    await app.tapButton('Skip step');
  await app.captureScreen('tutorial-complete');
});
