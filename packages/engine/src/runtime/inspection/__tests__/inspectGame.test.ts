import { listDrawCommands } from '../../../../test/drawCommands';
import { startScene } from '../../../../test/scenes';
import { DrawList } from '../../drawList';
import { drawCollisionBoxes } from '../drawCollisionBoxes';
import { countInstances, findInstanceIdAt, inspectGlobals, inspectInstance } from '../inspectGame';

it('counts the instances in the room', () => {
  expect(countInstances(startScene({ player: {}, coin: {} }).game)).toBe(2);
});

it('finds the instance at a point of a scrolled view', () => {
  const driver = startScene({
    coin: { positions: [[200, 0]], events: { create: 'view_xview = 190;' } },
  });

  expect(findInstanceIdAt(driver.game, 15, 5)).toBe(driver.getInstance('coin').id);
});

it('lists the variables of an instance as they are written in code', () => {
  const driver = startScene({
    player: { events: { create: 'hp = 1 / 3; name = "Ada"; bag = [1, [2]];' } },
  });

  expect(inspectInstance(driver.game, driver.getInstance('player').id).variables).toEqual([
    { name: 'hp', text: '0.333' },
    { name: 'name', text: '"Ada"' },
    { name: 'bag', text: '[1, […]]' },
  ]);
});

it('lists the global variables after score, lives and health', () => {
  const { game } = startScene({}, { room: { startCode: 'global.keys = 2;' } });

  expect(inspectGlobals(game).map(({ name }) => name)).toEqual([
    'score',
    'lives',
    'health',
    'keys',
  ]);
});

it('draws the collision boxes that are in the view', () => {
  const { game } = startScene({
    player: {
      spriteId: 'narrow',
      positions: [
        [0, 0],
        [5000, 0],
      ],
    },
  });
  const list = new DrawList();

  drawCollisionBoxes(game, list, { showsAll: true });

  const polygons = listDrawCommands(list).filter(({ type }) => type === 'drawPolygon');
  expect(polygons).toMatchObject([{ points: [4, 8, 12, 8, 12, 24, 4, 24] }]);
});

it('keeps only the latest lines of the debug log', () => {
  const { game } = startScene(
    {},
    { room: { startCode: 'for (i = 1; i <= 250; i++) show_debug_message(i);' } },
  );

  expect([game.debugLog.lines[0], game.debugLog.lines.at(-1)]).toEqual(['51', '250']);
});
