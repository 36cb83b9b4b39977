import { buildBackground, buildCodeEvent } from '@spritefold/core/test';

import { encodePng } from '../../client/test/mediaFiles';
import { buildGameProject } from '../support/buildGameProject';
import { ExportedPage } from '../support/ExportedPage';
import { expect, test } from '../support/fixtures';

/** At most this fraction of the pixels may differ by more than this much in any channel. */
const MAX_DIFFERING_FRACTION = 0.005;
const MAX_CHANNEL_DIFFERENCE = 32;

/** The view is square, so it is letterboxed to these columns, away from the app's buttons. */
const VIEW = { left: 227, size: 390 };
const ROOM = { width: 195, height: 195 };

const MEDIA = {
  'media/picture.png': encodePng(32, 32, (x, y) => [x * 8, y * 8, 90, x + y < 12 ? 0 : 255]),
  'media/tiles.png': encodePng(24, 24, (x, y) =>
    x < 12 === y < 12 ? [200, 170, 120, 255] : [90, 120, 70, 255],
  ),
};

const SCENE_2D = `
  draw_background_tiled(tiles, 5, 7);
  draw_sprite(picture, 0, 8, 8);
  draw_sprite_ext(picture, 0, 110, 8, -2, 1, 0, c_yellow, 0.6);
  draw_sprite_ext(picture, 0, 120, 30, 1.5, 1.5, 30, c_white, 1);
  draw_sprite_part(picture, 0, 8, 8, 16, 20, 8, 50);
  draw_set_color(c_navy);
  draw_rectangle(40, 50, 80, 70, false);
  draw_rectangle(90, 50, 115, 70, true);
  draw_roundrect(8, 90, 60, 130, false);
  draw_triangle(130, 130, 185, 130, 160, 90, false);
  draw_line_width(8, 140, 185, 146, 4);
  draw_text(8, 160, "Hi");
  draw_set_color(c_maroon);
  draw_set_blend_mode(bm_add);
  draw_circle(95, 110, 22, false);
  draw_set_blend_mode(bm_multiply);
  draw_sprite(picture, 0, 90, 155);
  draw_set_blend_mode(bm_max);
  draw_sprite(picture, 0, 140, 155);`;

const SCENE_3D = `
  d3d_set_projection(-40, -10, 60, 100, 100, 10, 0, 0, 1);
  d3d_set_fog(true, c_aqua, 60, 400);
  draw_set_color(c_white);
  d3d_draw_floor(-100, -100, 0, 400, 400, 0, tiles, 5, 5);
  d3d_draw_block(90, 30, 0, 130, 70, 50, tiles, 1, 1);
  d3d_draw_billboard(40, 50, 0, 24, 24, sprite_get_texture(picture, 0));
  draw_set_color(c_orange);
  d3d_draw_cylinder(40, 100, 0, 80, 140, 60);
  d3d_draw_wall(0, 160, 0, 400, 160, 90);`;

function measureDifferingFraction(firstFrame, secondFrame) {
  let differingCount = 0;
  for (let y = 0; y < VIEW.size; y++) {
    for (let x = VIEW.left; x < VIEW.left + VIEW.size; x++) {
      const secondPixel = secondFrame.getPixel(x, y);
      const isDifferent = (value, index) =>
        Math.abs(value - secondPixel[index]) > MAX_CHANNEL_DIFFERENCE;
      if (firstFrame.getPixel(x, y).some(isDifferent)) differingCount++;
    }
  }
  return differingCount / VIEW.size ** 2;
}

for (const [sceneName, code, is3d, scaling] of [
  ['crisp 2D', SCENE_2D, false, 'crisp'],
  ['smooth 2D', SCENE_2D, false, 'smooth'],
  ['3D', SCENE_3D, true, 'crisp'],
]) {
  test(`an exported page draws a ${sceneName} scene as the app does`, async ({
    app,
    play,
    page,
  }) => {
    const project = buildGameProject({
      settings: { scaling },
      backgrounds: [buildBackground({ id: 'tiles' })],
      events: [buildCodeEvent('draw', code)],
      room: { ...ROOM, is3d },
    });
    await app.launchProject(project, MEDIA);
    await play.startGame();
    const secondPage = await page.context().newPage();
    await secondPage.setViewportSize(page.viewportSize());
    const exportedPage = new ExportedPage(secondPage);

    await exportedPage.startGame(project, MEDIA);

    const measureFraction = async () =>
      measureDifferingFraction(await play.captureFrame(), await exportedPage.captureFrame());
    await expect.poll(measureFraction).toBeLessThan(MAX_DIFFERING_FRACTION);
  });
}
