import { createAction } from '@spritefold/core';

import { startActionGame } from '../../../test/actionGame';
import { Font } from '../../runtime/drawList';

/** Runs `actions` in the Draw event of the player, who is at 96, 96. */
function drawFrame(actions, options = {}) {
  return startActionGame([{ kind: 'draw', actions }], options).runTicks(1);
}

function findLastCommand(commandType, actions, options = {}) {
  return drawFrame(actions, options).listDrawCommands(commandType).at(-1);
}

function listImages(driver) {
  const { textureUris } = driver.game.definition;
  return driver
    .listDrawCommands('drawImage')
    .map(({ textureIndex, x, y }) => [textureUris[textureIndex], x, y]);
}

describe('pictures and shapes', () => {
  it('drawSelf draws the sprite', () => {
    expect(listImages(drawFrame([createAction('drawSelf')]))).toEqual([['media/box.png', 96, 96]]);
  });

  it('drawSprite draws the frame at an offset', () => {
    const action = createAction('drawSprite', { sprite: 'walk', frame: 2, x: 4 });

    expect(listImages(drawFrame([action]))).toEqual([['media/walk2.png', 100, 96]]);
  });

  it('drawBackground draws the picture once', () => {
    const action = createAction('drawBackground', { background: 'sky' });

    expect(listImages(drawFrame([action]))).toEqual([['media/sky.png', 96, 96]]);
  });

  it('drawLives draws a sprite per life', () => {
    const images = listImages(drawFrame([createAction('drawLives', { sprite: 'leap', x: 10 })]));

    expect(images.map(([, x]) => x)).toEqual([10, 42, 74]);
  });

  it('drawRectangle draws around the instance', () => {
    const command = findLastCommand('drawRectangle', [createAction('drawRectangle')]);

    expect(command).toMatchObject({ x: 80, y: 80, strokeWidth: 0 });
  });

  it('drawRectangle can round its corners', () => {
    const action = createAction('drawRectangle', { isRounded: true });

    expect(findLastCommand('drawRectangle', [action]).cornerRadius).toBeGreaterThan(0);
  });

  it('drawCircle draws an outline when hollow', () => {
    const action = createAction('drawCircle', { radius: 9, style: 'outlined' });

    expect(findLastCommand('drawEllipse', [action])).toMatchObject({ radiusX: 9, strokeWidth: 1 });
  });

  it('drawLine draws with its thickness', () => {
    const command = findLastCommand('drawLine', [createAction('drawLine', { width: 5 })]);

    expect(command).toMatchObject({ x1: 96, x2: 160, strokeWidth: 5 });
  });

  it('drawHealthBar fills in proportion to the amount', () => {
    const action = createAction('drawHealthBar', { amount: 25, x1: 0, x2: 200 });

    const widths = drawFrame([action])
      .listDrawCommands('drawRectangle')
      .map(({ width }) => Math.floor(width));

    expect(widths).toContain(50);
  });

  it('setDrawColor colours what follows', () => {
    const actions = [createAction('setDrawColor', { color: '#102030' }), createAction('drawLine')];

    expect(findLastCommand('drawLine', actions).color).toBe(0x302010);
  });

  it('setDrawOpacity fades what follows', () => {
    const actions = [createAction('setDrawOpacity', { opacity: 0.25 }), createAction('drawLine')];

    expect(findLastCommand('drawLine', actions).alpha).toBe(0.25);
  });
});

describe('text', () => {
  it('drawText writes its text exactly', () => {
    const text = 'Level #1: "score" + \\n';

    expect(findLastCommand('drawText', [createAction('drawText', { text })]).text).toBe(text);
  });

  it('drawVariable writes the caption and the value', () => {
    const action = createAction('drawVariable', { variable: 'x', caption: 'X: ' });

    expect(findLastCommand('drawText', [action]).text).toBe('X: 96');
  });

  it('drawScore writes the score', () => {
    const options = { settings: { startScore: 12 } };

    expect(findLastCommand('drawText', [createAction('drawScore')], options).text).toBe(
      'Score: 12',
    );
  });

  it('drawBestScore writes what recordBestScore saved', () => {
    const actions = [createAction('recordBestScore'), createAction('drawBestScore')];

    expect(findLastCommand('drawText', actions, { settings: { startScore: 12 } }).text).toBe(
      'Best: 12',
    );
  });

  it('setTextSize sizes what follows', () => {
    const actions = [createAction('setTextSize', { size: 40 }), createAction('drawText')];

    expect(findLastCommand('drawText', actions).fontSize).toBe(40);
  });

  it('setTextFont changes the font of what follows', () => {
    const actions = [createAction('setTextFont', { font: 'monospace' }), createAction('drawText')];

    expect(findLastCommand('drawText', actions).font).toBe(Font.Monospace);
  });

  it('setTextAlignment anchors what follows', () => {
    const actions = [
      createAction('setTextAlignment', { horizontal: 'center' }),
      createAction('drawText'),
    ];

    expect(findLastCommand('drawText', actions).anchorX).toBe(0.5);
  });
});

describe('3D', () => {
  const ROOM_3D = { room: { is3d: true } };

  /** Returns the faces that are textured with `fileUri`. */
  function listFaces(actions, fileUri = 'media/sky.png') {
    const driver = drawFrame(actions, ROOM_3D);
    const textureIndex = driver.game.definition.textureUris.indexOf(fileUri);
    return driver.listDrawCommands('drawFace').filter((face) => face.textureIndex === textureIndex);
  }

  const countFaces = (type) => listFaces([createAction(type, { texture: 'sky' })]).length;

  /** A block to the right of the player, which is the way that it faces. */
  const createBlockAhead = () => createAction('drawBlock', { x1: 100, x2: 132, texture: 'sky' });

  it('drawBlock draws only the front faces', () => {
    expect(countFaces('drawBlock')).toBeGreaterThanOrEqual(2);
    expect(countFaces('drawBlock')).toBeLessThanOrEqual(3);
  });

  it('drawFloor draws one face', () => {
    expect(countFaces('drawFloor')).toBe(1);
  });

  it('drawWall draws one face', () => {
    expect(countFaces('drawWall')).toBe(1);
  });

  it('drawCylinder draws more faces than a block', () => {
    expect(countFaces('drawCylinder')).toBeGreaterThan(countFaces('drawBlock'));
  });

  it('drawCone draws triangles', () => {
    const faces = listFaces([createAction('drawCone', { texture: 'sky' })]);

    expect(new Set(faces.map((face) => face.vertexCount))).toEqual(new Set([3]));
  });

  it('drawEllipsoid draws more faces than a cylinder', () => {
    expect(countFaces('drawEllipsoid')).toBeGreaterThan(countFaces('drawCylinder'));
  });

  it('drawBillboard draws the frame on one face', () => {
    const action = createAction('drawBillboard', { sprite: 'walk', frame: 3 });

    expect(listFaces([action], 'media/walk3.png')).toHaveLength(1);
  });

  it('setFirstPersonCamera sees only the near side of a block ahead', () => {
    expect(listFaces([createAction('setFirstPersonCamera'), createBlockAhead()])).toHaveLength(1);
  });

  it('setFollowCamera also sees the top of a block ahead', () => {
    const camera = createAction('setFollowCamera', { isTurning: true });

    expect(listFaces([camera, createBlockAhead()])).toHaveLength(2);
  });

  it('setLight tints a floor with its colour', () => {
    const light = createAction('setLight', { color: '#FF0000' });

    const [{ color }] = listFaces([light, createAction('drawFloor', { texture: 'sky' })]);

    expect(color & 0xff).toBeGreaterThan(color >> 16);
  });

  it('setFog covers what is drawn in its colour', () => {
    const actions = [createAction('setFog', { color: '#102030', end: 5000 }), createBlockAhead()];

    expect(findLastCommand('setFogColor', actions, ROOM_3D).color).toBe(0x302010);
  });
});
