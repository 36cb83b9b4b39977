import {
  buildCodeEvent,
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildScript,
} from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';

const LINE_HEIGHT = 24;

/** Opens a script that holds `code`, and returns its text input. */
async function openScript(app, code = '') {
  await app.launchProject(buildProject({ scripts: [buildScript({ id: 'setup', code })] }));
  await app.openResource('script', 'setup');
  return app.getField('Code');
}

async function startTyping(app, text) {
  const input = await openScript(app);
  await input.tap();
  await input.pressSequentially(text);
  return input;
}

test('acceptance 6: Check names the line of a syntax error', async ({ app, page }) => {
  await startTyping(app, 'x = ;');

  await app.tapButton('Check');

  await expect(page.getByRole('alert')).toContainText('Line 1: A value is missing after “=”.');
});

test('Check moves the caret to the error, which clears once it is fixed', async ({ app, page }) => {
  const input = await openScript(app, 'x = 1;\ny = ;\nx = 2;');
  await app.tapButton('Check');
  await expect(input).toBeFocused();

  await page.keyboard.type('5');

  await expect(input).toHaveValue('x = 1;\ny = 5;\nx = 2;');
  await expect(app.getText('No problems found.')).toBeVisible();
});

test('invalid code survives the app being backgrounded and killed', async ({ app }) => {
  await startTyping(app, 'if (x > "');

  await app.setBackgrounded(true);
  await app.restartApp();
  await app.openProject();
  await app.openResource('script', 'setup');

  await expect(app.getField('Code')).toHaveValue('if (x > "');
});

test('the caret on line 200 stays above the keyboard', async ({ app, page }) => {
  const input = await openScript(app, `${'x += 1;\n'.repeat(199)}x = ;\n${'x += 1;\n'.repeat(50)}`);

  await app.tapButton('Check');

  await expect(app.getButton('Hide keyboard')).toBeVisible();
  await expect(async () => {
    const lineTop = (await input.boundingBox()).y + 199 * LINE_HEIGHT;
    const checkButton = await app.getButton('Check').boundingBox();
    const banner = await page.getByRole('alert').boundingBox();
    expect(lineTop).toBeGreaterThan(checkButton.y + checkButton.height);
    expect(lineTop + LINE_HEIGHT).toBeLessThanOrEqual(banner.y);
    expect(banner.y).toBeLessThan((await app.getButton('Hide keyboard').boundingBox()).y);
  }).toPass();
});

test('code is never autocorrected or capitalized', async ({ app }) => {
  const input = await openScript(app);

  await expect(input).toHaveAttribute('autocorrect', 'off');
  await expect(input).toHaveAttribute('autocapitalize', 'none');
});

test('an edit in mid-line leaves the caret there', async ({ app, page }) => {
  const input = await startTyping(app, 'x = 1;');
  await app.tapButton('Move left');

  await page.keyboard.type('0 * ');
  await app.tapButton('Type (');
  await page.keyboard.type('pi)');

  await expect(input).toHaveValue('x = 10 * (pi);');
});

test('a block is indented as it is typed', async ({ app }) => {
  const input = await startTyping(app, 'if (x) {\ny = 1;\n}');

  await expect(input).toHaveValue('if (x) {\n  y = 1;\n}');
});

test('a completion inserts a call and shows its parameters', async ({ app, page }) => {
  const input = await startTyping(app, 'a = point_dir');

  await app.tapButton('Insert point_direction');
  await page.keyboard.type('1');

  await expect(input).toHaveValue('a = point_direction(1)');
  await expect(page.getByRole('toolbar')).toContainText('point_direction(x1, y1, x2, y2)');
});

test('the function list inserts a search result at the caret', async ({ app, page }) => {
  const input = await startTyping(app, 'a = ');
  await app.tapButton('Functions');
  await app.getField('Search functions').fill('square root');

  await app.tapButton('Insert sqrt');
  await expect(input).toBeFocused();
  await page.keyboard.type('9');

  await expect(input).toHaveValue('a = sqrt(9)');
});

test('Undo reverts the last line that was typed', async ({ app }) => {
  const input = await startTyping(app, 'x = 1;\ny = 2;');

  await app.tapButton('Undo');

  await expect(input).toHaveValue('x = 1;');
});

test('only the lines near the viewport of a 2,000-line script are styled', async ({
  app,
  page,
}) => {
  const lines = Array.from({ length: 1999 }, (_element, index) => `x = "line ${index + 1}";`);
  await openScript(app, `${lines.join('\n')}\nx = ;`);
  const styledStrings = page.getByText(/^"line \d+"$/);
  await expect(styledStrings.first()).toHaveText('"line 1"');

  await app.tapButton('Check');

  await expect(styledStrings.last()).toHaveText('"line 1999"');
  expect(await styledStrings.count()).toBeLessThan(150);
});

test('Go to the action scrolls a Code action to its failing line', async ({ app, page }) => {
  const code = `${'y = x;\n'.repeat(79)}x += sped;`;
  await app.launchProject(
    buildProject({
      objects: [buildObject({ events: [buildCodeEvent('step', code)] })],
      rooms: [buildRoom({ instances: [buildInstance()] })],
    }),
  );
  await app.tapButton('Play');

  await app.tapButton('Go to the action');

  await expect(app.getField('Code')).toHaveValue(code);
  await expect(page.getByText('80', { exact: true })).toBeInViewport();
});

test('a script that nothing calls can be run at room start', async ({ app }) => {
  await openScript(app, 'score = 5;');

  await app.tapButton('Run at room start');

  await expect(app.getButton('Run at room start')).toBeHidden();
  expect((await app.readStoredProject()).rooms[0].startCode).toBe('setup();');
});
