import { buildFrame, buildProject, buildSprite } from '@spritefold/core/test';

import { test } from '../support/fixtures';
import { PixelEditorScreen } from '../support/PixelEditorScreen';
import { readContentProject } from '../support/seeds';

test('an animated sprite', async ({ app, page, touch }) => {
  const editor = new PixelEditorScreen(page, app, 32);
  const { project, media } = readContentProject('samples/platformer');
  await app.launchProject(project, media);
  await editor.openSprite('fox_run');
  await app.captureScreen('pixel-editor');

  await app.chooseOption('Picker');
  await app.tapButton('Zoom in');
  await touch.pressFinger(await editor.getPixelPoint(18, 8));
  await app.captureScreen('pixel-picker');
  await touch.releaseFinger();
  await app.tapButton('Look up');
  await app.captureScreen('pixel-zoomed');
  await app.tapButton('Show the whole frame');

  await app.tapButton('More colours');
  await app.captureScreen('pixel-colours');
  await app.tapButton('Done');

  await app.tapButton('New frame');
  await app.toggleSwitch('Onion skin');
  await app.captureScreen('pixel-onion-skin');
});

test('a new sprite', async ({ app, page, touch }) => {
  const editor = new PixelEditorScreen(page, app, 16);
  await app.launchProject(buildProject());
  await editor.openNewSprite();
  await app.captureScreen('pixel-size');
  await app.getField('Width').fill('257');
  await app.captureScreen('pixel-size-error');
  await app.tapButton('Hide keyboard');
  await app.chooseOption('16 × 16');
  await app.tapButton('Start drawing');
  await editor.waitForCanvas();
  await app.captureScreen('pixel-blank');

  await app.chooseOption('Oval');
  await editor.tapPixel(1, 1);
  await app.captureScreen('pixel-shape-start');
  await editor.tapPixel(14, 14);
  await app.toggleSwitch('Mirror left and right');
  await app.chooseOption('Line');
  await touch.dragFinger(await editor.getPixelPoint(5, 5), await editor.getPixelPoint(5, 7));
  await touch.dragFinger(await editor.getPixelPoint(5, 10), await editor.getPixelPoint(7, 11));
  await app.chooseOption('Fill');
  await app.chooseOption('Yellow');
  await editor.tapPixel(8, 8);
  await app.captureScreen('pixel-mirror');

  await app.setDeviceState({ isStorageFull: true });
  await editor.tapPixel(0, 0);
  await app.getButton('Retry').waitFor();
  await app.captureScreen('pixel-not-saved');
  await app.tapButton('Back');
  await app.getButton('Stay').waitFor();
  await app.captureScreen('pixel-leave-unsaved');
});

test('frames that cannot be drawn on', async ({ app, page }) => {
  const frames = [
    buildFrame(),
    buildFrame({ fileUri: 'media/large.png', width: 640, height: 480, order: 1 }),
    buildFrame({ fileUri: 'media/damaged.png', order: 2 }),
  ];
  const project = buildProject({ sprites: [buildSprite({ id: 'castle', frames })] });
  await app.launchProject(project, { 'media/damaged.png': Buffer.from('damaged') });
  await new PixelEditorScreen(page, app, 32).openSprite('castle');

  await app.selectTab('Frame 2');
  await app.captureScreen('pixel-too-large');
  await app.selectTab('Frame 3');
  await app.getText('This frame can’t be opened').waitFor();
  await app.captureScreen('pixel-unreadable');
});
