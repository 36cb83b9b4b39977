import { buildProject } from '@spritefold/core/test';

import { buildDrawingSeed } from '../../client/test/buildDrawingSeed';
import { expect, test as baseTest } from '../support/fixtures';
import { PixelEditorScreen } from '../support/PixelEditorScreen';

const SIDE_LENGTH = 16;
const BLACK = [0, 0, 0];
const RED = [255, 0, 0];

const test = baseTest.extend<{ editor: PixelEditorScreen }>({
  editor: ({ page, app }, use) => use(new PixelEditorScreen(page, app, SIDE_LENGTH)),
});

test('a new drawing survives a restart', async ({ app, editor, touch }) => {
  await app.launchProject(buildProject());
  await editor.openNewSprite();
  await app.chooseOption('16 × 16');
  await app.tapButton('Start drawing');

  await touch.dragFinger(await editor.getPixelPoint(2, 2), await editor.getPixelPoint(12, 12));
  await expect(app.getButton('Undo')).toBeEnabled();
  await app.restartApp();
  await app.openProject();
  await editor.openSprite('sprite1');

  await expect.poll(() => editor.readPixelColor(7, 7)).toEqual(BLACK);
});

test.describe('on a red frame', () => {
  test.beforeEach(async ({ app, editor }) => {
    const { project, media } = buildDrawingSeed(Array(SIDE_LENGTH).fill('r'.repeat(SIDE_LENGTH)));
    await app.launchProject(project, media);
    await editor.openSprite('hero');
  });

  test('one Undo removes a whole stroke', async ({ app, editor, touch }) => {
    await touch.dragFinger(await editor.getPixelPoint(1, 4), await editor.getPixelPoint(14, 4));
    await expect.poll(() => editor.readPixelColor(1, 4)).toEqual(BLACK);

    await app.tapButton('Undo');

    await expect.poll(() => editor.readPixelColor(1, 4)).toEqual(RED);
    await expect(app.getButton('Undo')).toBeDisabled();
  });

  test('a cancelled touch draws nothing', async ({ app, editor, touch }) => {
    await touch.pressFinger(await editor.getPixelPoint(1, 4));
    await touch.moveFinger(await editor.getPixelPoint(14, 4));
    await expect.poll(() => editor.readPixelColor(8, 4)).toEqual(BLACK);

    await touch.cancelTouches();

    await expect.poll(() => editor.readPixelColor(8, 4)).toEqual(RED);
    await expect(app.getButton('Undo')).toBeDisabled();
  });

  test('a pinch zooms and draws nothing', async ({ app, editor, touch }) => {
    await touch.pressFinger(await editor.getPixelPoint(6, 8), 0);
    await touch.pressFinger(await editor.getPixelPoint(9, 8), 1);
    await touch.moveFinger(await editor.getPixelPoint(14, 8), 1);
    await touch.holdFingers();
    await touch.releaseFinger(1);
    await touch.releaseFinger(0);

    await app.tapButton('Show the whole frame');

    await expect.poll(() => editor.readPixelColor(6, 8)).toEqual(RED);
    await expect(app.getButton('Undo')).toBeDisabled();
  });

  test('filling a duplicate leaves the original frame unchanged', async ({ app, editor, page }) => {
    await app.tapButton('Duplicate frame');
    await page.getByRole('tab', { name: 'Frame 2', selected: true }).waitFor();
    await app.chooseOption('Fill');
    await editor.tapPixel(3, 3);
    await expect.poll(() => editor.readPixelColor(12, 12)).toEqual(BLACK);

    await app.selectTab('Frame 1');

    await expect.poll(() => editor.readPixelColor(12, 12)).toEqual(RED);
  });

  test('onion skin shows the previous frame through a new one', async ({ app, editor }) => {
    const readGreen = async () => (await editor.readPixelColor(3, 3))[1];
    await app.tapButton('New frame');
    await expect.poll(readGreen).toBeGreaterThan(200);

    await app.toggleSwitch('Onion skin');

    await expect.poll(readGreen).toBeLessThan(200);
  });

  test('a stroke that could not be saved is kept until Retry', async ({ app, editor }) => {
    await app.setDeviceState({ isStorageFull: true });
    await editor.tapPixel(3, 3);
    await app.tapButton('Back');
    await app.tapButton('Stay');

    await app.setDeviceState({ isStorageFull: false });
    await app.tapButton('Retry');

    await expect(app.getButton('Undo')).toBeEnabled();
    await expect.poll(() => editor.readPixelColor(3, 3)).toEqual(BLACK);
  });

  test('a stroke that could not be saved can be discarded', async ({ app, editor }) => {
    await app.setDeviceState({ isStorageFull: true });
    await editor.tapPixel(3, 3);

    await app.tapButton('Back');
    await app.tapButton('Leave');

    await expect(app.getButton('Edit frame')).toBeVisible();
  });
});
