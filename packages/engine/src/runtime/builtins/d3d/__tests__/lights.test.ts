import { buildCodeEvent } from '@spritefold/core/test';

import { runDrawCode, start3dGame } from '../../../../../test/scene3d/game3d';
import { BLACK, packColor, WHITE } from '../../../drawList';

const RED = packColor(255, 0, 0);
const FLOOR = 'draw_set_color(c_white); d3d_draw_floor(0, 0, 0, 640, 360, 0);';
const RED_LIGHT = 'd3d_light_define_direction(1, 0, 0, -1, c_red);';

describe('a white floor without ambient light', () => {
  it.each([
    ['takes the colour of a light from above', RED_LIGHT, RED],
    ['takes the colour of the sun at its zenith', 'd3d_set_sunlight(0, 90, c_red)', RED],
    ['is black under a light from below', 'd3d_light_define_direction(1, 0, 0, 1, c_red)', BLACK],
    ['adds up two lights', `${RED_LIGHT} d3d_light_define_direction(2, 0, 0, -9, c_aqua)`, WHITE],
    ['is black once its light is disabled', `${RED_LIGHT} d3d_light_enable(1, false)`, BLACK],
    ['is white once lighting is off', `${RED_LIGHT} d3d_set_lighting(false)`, WHITE],
  ])('%s', (_case, code, expectedColor) => {
    const [face] = runDrawCode(`d3d_light_define_ambient(c_black); ${FLOOR} ${code}`);

    expect(face.color).toBe(expectedColor);
  });
});

it('does not light a primitive that was drawn while lighting was off', () => {
  const [face] = runDrawCode(`d3d_set_lighting(false); ${FLOOR} d3d_set_lighting(true)`);

  expect(face.color).toBe(WHITE);
});

it('lights persistent primitives again when the light changes', () => {
  const startCode = `${FLOOR} d3d_light_define_ambient(c_black); after (0.1) { ${RED_LIGHT} }`;

  const driver = start3dGame({ startCode }).runTicks(10);

  expect(driver.listDrawCommands('drawFace')[0].color).toBe(RED);
});

it('rejects a light index above 8', () => {
  expect(() => runDrawCode('d3d_light_enable(9, true)')).toThrow('a whole number from 0 to 8');
});

describe('d3d_set_fog', () => {
  const CAMERA = 'd3d_set_projection(0, 180, 20, 1, 180, 20, 0, 0, 1);';
  const FOG = 'd3d_set_fog(true, c_red, 100, 300);';
  const listFogLevels = ({ corners }) =>
    [...new Set(corners.map(({ depth, fog }) => `${depth.toFixed(0)}: ${fog.toFixed(2)}`))].sort();

  it('increases linearly with depth', () => {
    const [face] = runDrawCode(`${CAMERA} ${FOG} d3d_draw_floor(150, 170, 0, 200, 190, 0)`);

    expect(listFogLevels(face)).toEqual(['150: 0.25', '200: 0.50']);
  });

  it('cuts a face where the fog starts, and draws nothing beyond its end', () => {
    const faces = runDrawCode(`${CAMERA} ${FOG} d3d_draw_floor(50, 170, 0, 600, 190, 0)`);

    expect(faces.map(listFogLevels)).toEqual([
      ['100: 0.00', '50: 0.00'],
      ['100: 0.00', '300: 1.00'],
    ]);
  });

  it('does not apply to a primitive that was drawn while it was off', () => {
    const sky = 'd3d_set_fog(false, 0, 0, 0); d3d_draw_wall(900, 0, 0, 900, 360, 99);';

    expect(runDrawCode(CAMERA + sky + FOG).map(listFogLevels)).toEqual([['900: 0.00']]);
  });

  it('culls beyond its end again once no primitive is drawn without it', () => {
    const code = `${CAMERA} d3d_set_fog(score > 0, c_red, 100, 300); score += 1;
      d3d_draw_wall(900, 0, 0, 900, 360, 99);`;
    const driver = start3dGame({
      objects: [{ id: 'wall', events: [buildCodeEvent('draw', code)] }],
    });

    expect(driver.runTicks().listDrawCommands('drawFace')).toEqual([]);
  });

  it('gives the sky its colour', () => {
    const driver = start3dGame({ startCode: FOG });

    expect(driver.listDrawCommands('drawRectangle').at(-1).color).toBe(RED);
  });
});
