import { buildCodeEvent } from '@spritefold/core/test';

import { startGame } from '../../../../test';
import { findTopFace, getCornerRange, listFaces } from '../../../../test/scene3d/drawnFaces';
import {
  build3dProject,
  getTextureIndex,
  listGameFaces,
  runDrawCode,
  start3dGame,
} from '../../../../test/scene3d/game3d';
import { drawRoomPreview } from '../../../definition/roomPreview';

const WALL = { id: 'wall', spriteId: 'hero', solid: true };
const COIN = { id: 'coin', spriteId: 'hero' };
const CAMERA_FROM_SOUTH = 'd3d_set_projection(320, 400, 16, 320, 180, 16, 0, 0, 1);';

describe('the default camera and light', () => {
  it('show a block as three faces in different shades', () => {
    const faces = runDrawCode('d3d_draw_block(280, 140, 0, 344, 204, 64)');

    expect(new Set(faces.map((face) => face.color)).size).toBe(3);
  });

  it('show a far block smaller than a near one', () => {
    const getWidth = (y) => {
      const [left, right] = getCornerRange(
        runDrawCode(`d3d_draw_wall(300, ${y}, 0, 340, ${y}, 1)`),
        'x',
      );
      return right - left;
    };

    expect(getWidth(0)).toBeLessThan(getWidth(360) * 0.8);
  });

  it.each([
    [640, 360],
    [360, 640],
    [8192, 256],
  ])('show a block in every corner of a %d × %d room', (width, height) => {
    const startCode = 'd3d_draw_block(0, 0, 0, room_width, room_height, 32)';

    const faces = listGameFaces(start3dGame({ width, height, startCode }));

    const isInView = ({ x, y }) => x > 0 && x < width && y > 0 && y < height;
    expect(faces.length).toBeGreaterThan(1);
    expect(faces.flatMap((face) => face.corners).every(isInView)).toBe(true);
  });

  it('follow the object that the view follows', () => {
    const driver = start3dGame({
      width: 4000,
      viewSize: { width: 640, height: 360 },
      followObjectId: 'coin',
      objects: [{ ...COIN, x: 3000 }],
    });

    const [left, right] = getCornerRange(listGameFaces(driver), 'x');
    expect((left + right) / 2).toBeCloseTo(320, -2);
  });
});

describe('room start code', () => {
  it.each(['d3d_draw_block(0, 0, 0, 64, 64, 64)', 'd3d_draw_billboard(99, 99, 0, 32, 32)'])(
    'keeps %s for the whole room',
    (startCode) => {
      const driver = start3dGame({ startCode }).runTicks(20);

      expect(listGameFaces(driver)).toEqual(runDrawCode(startCode));
    },
  );

  it('does not keep its primitives for the next visit', () => {
    const driver = start3dGame({
      startCode: 'if (score == 0) d3d_draw_block(0, 0, 0, 64, 64, 64)',
      objects: [
        { id: 'door', events: [buildCodeEvent('step', 'score++; if (score == 3) room_restart()')] },
      ],
    });

    expect(listGameFaces(driver.runTicks(5))).toEqual([]);
  });
});

describe('an instance', () => {
  it('is a block textured with its sprite if it is solid', () => {
    const driver = start3dGame({ objects: [WALL] });

    const expected = runDrawCode(
      'd3d_draw_block(304, 164, 0, 336, 196, 32, sprite_get_texture(hero, 0))',
    );
    expect(listGameFaces(driver)).toEqual(expected);
  });

  it('is a billboard at its z if it is not solid', () => {
    const driver = start3dGame({ objects: [COIN], startCode: 'coin.z = 10' });

    const expected = runDrawCode(
      'd3d_draw_billboard(320, 180, 10, 32, 32, sprite_get_texture(hero, 0))',
    );
    expect(listGameFaces(driver)).toEqual(expected);
  });

  it('stretches and turns its block with its sprite', () => {
    const driver = start3dGame({
      objects: [WALL],
      startCode: 'wall.image_xscale = 3; wall.image_angle = 90',
    });

    const expected = runDrawCode('d3d_draw_block(304, 132, 0, 336, 228, 32)');
    expect(getCornerRange(listGameFaces(driver), 'y')).toEqual(getCornerRange(expected, 'y'));
  });

  it.each([
    'x += 40',
    'y += 40',
    'z = 40',
    'image_xscale = 2',
    'image_yscale = 2',
    'image_angle = 30',
    'sprite_index = crate',
  ])('updates its block when a later tick sets %s', (code) => {
    const change = `with (wall) ${code};`;
    const expected = listGameFaces(start3dGame({ objects: [WALL], startCode: change }));

    const driver = start3dGame({ objects: [WALL], startCode: `after (0.1) { ${change} }` });

    expect(listGameFaces(driver.runTicks(10))).toEqual(expected);
  });

  it('looks the same when its Draw event calls draw_self', () => {
    const driver = start3dGame({
      objects: [{ ...WALL, events: [buildCodeEvent('draw', 'draw_self()')] }],
    });

    expect(listGameFaces(driver)).toEqual(listGameFaces(start3dGame({ objects: [WALL] })));
  });

  it('is hidden by a nearer block, whatever its depth', () => {
    const driver = start3dGame({
      objects: [{ ...COIN, depth: -100 }],
      startCode: `${CAMERA_FROM_SOUTH} d3d_draw_block(300, 220, 0, 340, 260, 32, bricks)`,
    });

    expect(findTopFace(listGameFaces(driver), 320, 180).textureIndex).toBe(
      getTextureIndex(driver, 'bricks'),
    );
  });

  it('stays 2D if it is a HUD object', () => {
    const driver = start3dGame({ objects: [{ ...COIN, isHud: true }] });

    expect(driver.listDrawCommands('drawImage')).toHaveLength(1);
  });
});

describe('the ground', () => {
  it('repeats a tiled background at one texel per room pixel', () => {
    const faces = listGameFaces(startGame(build3dProject({ backgroundId: 'bricks' })));

    expect(getCornerRange(faces, 'u')).toEqual([0, 640]);
  });

  it('is a checkerboard if the room has no background', () => {
    const faces = listGameFaces(startGame(build3dProject({})));

    expect(new Set(faces.map((face) => face.color)).size).toBe(2);
  });

  it('does not hide a primitive below it', () => {
    const driver = startGame(
      build3dProject({ startCode: 'd3d_draw_floor(0, 0, -9, 640, 360, -9, bricks)' }),
    );

    expect(findTopFace(listGameFaces(driver), 320, 180).textureIndex).toBe(
      getTextureIndex(driver, 'bricks'),
    );
  });
});

describe('a tap', () => {
  const TAPPABLE_COIN = { ...COIN, y: 20, events: [buildCodeEvent('tap', 'score += 1')] };

  it.each([
    ['reaches the instance that is drawn under the finger', [TAPPABLE_COIN], 180, 1],
    ['ignores where the instance is in the plan', [TAPPABLE_COIN], 20, 0],
    ['does not pass through a wall', [TAPPABLE_COIN, WALL], 180, 0],
  ])('%s', (_case, objects, viewY, expectedScore) => {
    const driver = start3dGame({ objects, startCode: CAMERA_FROM_SOUTH });

    driver.tapScreen(320, viewY).runTicks();

    expect(driver.game.scoreboard.score).toBe(expectedScore);
  });

  it('passes through a wall that the camera sees out of', () => {
    const objects = [TAPPABLE_COIN, { ...WALL, y: 400 }];
    const driver = start3dGame({ objects, startCode: CAMERA_FROM_SOUTH });

    driver.tapScreen(320, 180).runTicks();

    expect(driver.game.scoreboard.score).toBe(1);
  });

  it('sets mouse_x and mouse_y to the point of the ground under the finger', () => {
    const driver = start3dGame({
      objects: [{ id: 'probe', events: [buildCodeEvent('globalTap', 'x = mouse_x; y = mouse_y')] }],
      startCode: 'd3d_draw_floor(100, 250, 0, 110, 260, 0)',
    });
    const [corner] = listGameFaces(driver)[0].corners;

    const { x, y } = driver.tapScreen(corner.x, corner.y).runTicks().getInstance('probe');

    expect([x, y]).toEqual([expect.closeTo(100), expect.closeTo(250)]);
  });
});

it('puts 2D drawing from a Draw event on top of the scene', () => {
  const label = {
    id: 'label',
    depth: 100,
    events: [buildCodeEvent('draw', 'draw_text(0, 0, "hi")')],
  };

  const types = start3dGame({ objects: [label, WALL] })
    .listDrawCommands()
    .map(({ type }) => type);

  expect(types.indexOf('drawText')).toBeGreaterThan(types.lastIndexOf('drawFace'));
});

it('draws the preview of a 3D room as its first frame', () => {
  const project = build3dProject({ objects: [WALL] });

  const { drawList } = drawRoomPreview(project, 'room1', () => ({ width: 32, height: 32 }));

  expect(listFaces(drawList)).toEqual(listGameFaces(startGame(project).runTicks()));
});
