import { createAction } from '@spritefold/core';
import { buildAction } from '@spritefold/core/test';

import { listTiles, startActionGame, startWithStep } from '../../../test/actionGame';

const PLATFORMER_STEP = { kind: 'step', actions: [createAction('movePlatformer')] };

it('runs and jumps onto a platform with one action', () => {
  const placements = [...listTiles('wall', 0, 128, 6), ...listTiles('wall', 192, 64, 6)];

  const driver = startActionGame([PLATFORMER_STEP], { placements });
  driver.pressKey('right').pressKey('space').runTicks(50);

  expect(driver.getInstance('player').y).toBe(32);
});

describe('stomping', () => {
  const stomp = buildAction(
    'testVariable',
    { variable: 'vspeed', comparison: 'greater', value: 0 },
    {
      children: [buildAction('destroyInstance', {}, { appliesTo: 'other' })],
      elseChildren: [buildAction('destroyInstance')],
    },
  );
  const events = [PLATFORMER_STEP, { kind: 'collision', param: 'enemy', actions: [stomp] }];
  const listRemainingObjects = (driver) =>
    ['player', 'enemy'].filter((name) => driver.getInstance(name));

  it('destroys an enemy that the player lands on', () => {
    const placements = [['enemy', 96, 192], ...listTiles('wall', 0, 224, 9)];

    expect(listRemainingObjects(startActionGame(events, { placements }).runTicks(30))).toEqual([
      'player',
    ]);
  });

  it('destroys a player who walks into the enemy', () => {
    const placements = [['enemy', 160, 96], ...listTiles('wall', 0, 128, 9)];

    const driver = startActionGame(events, { placements }).pressKey('right').runTicks(30);

    expect(listRemainingObjects(driver)).toEqual(['enemy']);
  });
});

it.each(['horizontal', 'vertical'])('rides a %s platform there and back', (axis) => {
  const patrol = buildAction('patrolArea', { axis, speed: 2, distance: 40 });
  const driver = startActionGame([PLATFORMER_STEP], {
    placements: [['plank', 96, 128]],
    objects: { plank: { events: [{ kind: 'step', actions: [patrol] }] } },
  });

  driver.runTicks(50);

  const expectedPosition = axis === 'horizontal' ? { x: 76, y: 96 } : { x: 96, y: 76 };
  expect(driver.getInstance('player')).toMatchObject(expectedPosition);
});

it('pushes a crate one cell', () => {
  const driver = startWithStep(
    'moveOnGrid',
    { pushable: 'crate' },
    { placements: [['crate', 128, 96]] },
  );

  driver.swipeScreen('right').runTicks(20);

  expect([driver.getInstance('player').x, driver.getInstance('crate').x]).toEqual([128, 160]);
});

it('limits the fire rate of a held key', () => {
  const children = [createAction('createMovingInstance', { object: 'coin' })];
  const actions = [buildAction('limitRate', { seconds: 0.25 }, { children })];

  const driver = startActionGame([{ kind: 'key', param: 'space', actions }]);

  expect(driver.pressKey('space').runTicks(60).listInstances('coin')).toHaveLength(4);
});

describe('a pause button that is fixed to the screen', () => {
  const toggle = buildAction(
    'testGamePaused',
    {},
    { children: [buildAction('resumeGame')], elseChildren: [buildAction('pauseGame')] },
  );

  it.each([
    ['pauses on the first tap', 1, 0],
    ['resumes on the second tap', 2, 20],
  ])('%s', (_name, tapCount, expectedDistance) => {
    const driver = startActionGame([{ kind: 'create', actions: [buildAction('setMotion')] }], {
      placements: [['menu', 0, 0]],
      objects: { menu: { events: [{ kind: 'tap', actions: [toggle] }] } },
    });
    for (let index = 0; index < tapCount; index++) driver.tapScreen(16, 16).runTicks(1);
    const startX = driver.getInstance('player').x;

    expect(driver.runTicks(5).getInstance('player').x - startX).toBe(expectedDistance);
  });
});
