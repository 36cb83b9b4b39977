import { buildAction } from '@spritefold/core/test';

import {
  listTiles,
  startActionGame,
  startWithCreate,
  startWithStep,
} from '../../../test/actionGame';

const MOVE_RIGHT = buildAction('setMotion', { direction: 0, speed: 4 });

/** Returns the player, who starts at 96, 96, after `actions` and two ticks. */
function movePlayer(actions, options = {}) {
  return startWithCreate(actions, options).runTicks(2).getInstance('player');
}

describe('motion', () => {
  it('setMotion moves by the speed in each tick', () => {
    expect(movePlayer([MOVE_RIGHT])).toMatchObject({ x: 104, y: 96 });
  });

  it('setMotion adds to the current motion when relative', () => {
    const push = buildAction('setMotion', { direction: 90, speed: 1 }, { relative: true });

    expect(movePlayer([MOVE_RIGHT, push])).toMatchObject({ x: 104, y: 94 });
  });

  it('moveTowardObject heads for the nearest instance', () => {
    const action = buildAction('moveTowardObject', { object: 'coin', speed: 3 });
    const placements = [
      ['coin', 600, 96],
      ['coin', 96, 200],
    ];

    expect(movePlayer([action], { placements })).toMatchObject({ x: 96, y: 102 });
  });

  it('moveTowardObject keeps the motion when there is no instance', () => {
    const action = buildAction('moveTowardObject', { object: 'coin' });

    expect(movePlayer([MOVE_RIGHT, action])).toMatchObject({ x: 104, y: 96 });
  });

  it('moveTowardPoint heads for the point', () => {
    const action = buildAction('moveTowardPoint', { x: 0, y: 96, speed: 3 });

    expect(movePlayer([action])).toMatchObject({ x: 90, y: 96 });
  });

  it('setGravity accelerates in its direction', () => {
    expect(movePlayer([buildAction('setGravity', { direction: 180, strength: 1 })]).x).toBe(93);
  });

  it('reverseMotion turns around', () => {
    expect(movePlayer([MOVE_RIGHT, buildAction('reverseMotion')]).x).toBe(88);
  });

  it('reverseMotion does not change the other axis', () => {
    expect(movePlayer([MOVE_RIGHT, buildAction('reverseMotion', { axes: 'vertical' })]).x).toBe(
      104,
    );
  });

  it('bounceInstance reflects the motion off a solid', () => {
    const events = [
      { kind: 'create', actions: [MOVE_RIGHT] },
      { kind: 'collision', param: 'wall', actions: [buildAction('bounceInstance')] },
    ];

    const driver = startActionGame(events, { placements: [['wall', 130, 96]] }).runTicks(1);

    expect(driver.getInstance('player').horizontalSpeed).toBe(-4);
  });
});

describe('speed', () => {
  it('stopMotion stops', () => {
    expect(movePlayer([MOVE_RIGHT, buildAction('stopMotion')]).x).toBe(96);
  });

  it('setHorizontalSpeed takes a decimal comma', () => {
    expect(movePlayer([buildAction('setHorizontalSpeed', { value: '-0,5' })]).x).toBe(95);
  });

  it('setVerticalSpeed keeps the horizontal speed', () => {
    const action = buildAction('setVerticalSpeed', { value: -8 });

    expect(movePlayer([MOVE_RIGHT, action])).toMatchObject({ x: 104, y: 80 });
  });

  it('setSpeed adds to the speed when relative', () => {
    const action = buildAction('setSpeed', { value: 1 }, { relative: true });

    expect(movePlayer([MOVE_RIGHT, action]).x).toBe(106);
  });

  it('setDirection keeps the speed', () => {
    const action = buildAction('setDirection', { value: 270 });

    expect(movePlayer([MOVE_RIGHT, action])).toMatchObject({ x: 96, y: 104 });
  });

  it('limitSpeed lowers a higher speed', () => {
    expect(movePlayer([MOVE_RIGHT, buildAction('limitSpeed', { speed: 1 })]).x).toBe(98);
  });

  it('setFriction slows down in each tick', () => {
    expect(movePlayer([MOVE_RIGHT, buildAction('setFriction', { value: 1 })]).x).toBe(101);
  });
});

describe('position', () => {
  it('jumpToPosition sets the position', () => {
    const action = buildAction('jumpToPosition', { x: 10, y: 'room_height / 2' });

    expect(movePlayer([action])).toMatchObject({ x: 10, y: 180 });
  });

  it('jumpToObject goes to an offset from the instance', () => {
    const action = buildAction('jumpToObject', { object: 'coin', x: 0, y: -20 });

    const player = movePlayer([action], { placements: [['coin', 300, 200]] });

    expect(player).toMatchObject({ x: 300, y: 180 });
  });

  it('jumpToStart returns to the placed position', () => {
    const actions = [buildAction('jumpToPosition'), buildAction('jumpToStart')];

    expect(movePlayer(actions)).toMatchObject({ x: 96, y: 96 });
  });

  it('jumpToRandomPosition lands on the grid', () => {
    const { x, y } = movePlayer([buildAction('jumpToRandomPosition', { gridSize: 50 })]);

    expect([x % 50, y % 50]).toEqual([0, 0]);
  });

  it('snapToGrid goes to the nearest grid point', () => {
    const action = buildAction('snapToGrid', { gridSize: 50 });

    expect(movePlayer([action])).toMatchObject({ x: 100, y: 100 });
  });

  it('wrapAroundRoom comes back in on the other side', () => {
    const events = [
      { kind: 'create', actions: [buildAction('setMotion', { direction: 180, speed: 32 })] },
      { kind: 'outsideRoom', actions: [buildAction('wrapAroundRoom')] },
    ];

    expect(startActionGame(events).runTicks(5).getInstance('player').x).toBe(608);
  });

  it('keepInRoom never lets the box cross a side', () => {
    const actions = [
      buildAction('setMotion', { direction: 180, speed: 70 }),
      buildAction('keepInRoom'),
    ];

    const driver = startActionGame([{ kind: 'step', actions }]).runTicks(2);

    expect(driver.getInstance('player').x).toBe(0);
  });

  it('shufflePositions permutes the positions', () => {
    const placements = listTiles('coin', 0, 0, 12);
    const placedXs = placements.map(([, x]) => x);

    const driver = startWithCreate([buildAction('shufflePositions', { object: 'coin' })], {
      placements,
    });

    const shuffledXs = driver.listInstances('coin').map(({ x }) => x);
    expect(shuffledXs).not.toEqual(placedXs);
    expect(new Set(shuffledXs)).toEqual(new Set(placedXs));
  });
});

describe('behaviours', () => {
  it('movePlatformer falls onto the ground', () => {
    const driver = startWithStep('movePlatformer', {}, { placements: [['wall', 96, 200]] });

    expect(driver.runTicks(60).getInstance('player').y).toBe(168);
  });

  it('moveTopDown walks while an arrow is held', () => {
    const driver = startWithStep('moveTopDown').pressKey('up').runTicks(10);

    expect(driver.getInstance('player')).toMatchObject({ x: 96, y: 66 });
  });

  it('moveOnGrid moves one cell for a press', () => {
    const driver = startWithStep('moveOnGrid').pressKey('down').releaseKey('down').runTicks(60);

    expect(driver.getInstance('player')).toMatchObject({ x: 96, y: 128 });
  });

  it('followFinger centres the instance on the finger', () => {
    const driver = startWithStep('followFinger').sendPointer('pointerDown', 316, 112).runTicks(30);

    expect(driver.getInstance('player')).toMatchObject({ x: 300, y: 96 });
  });

  it('patrolArea turns at its distance', () => {
    const driver = startWithStep('patrolArea', { axis: 'vertical', distance: 10 }).runTicks(14);

    expect(driver.getInstance('player').y).toBe(102);
  });

  it('chaseObject heads straight for a target in sight', () => {
    const options = { placements: [['enemy', 396, 96]] };

    const driver = startWithStep('chaseObject', { object: 'enemy', speed: 2 }, options).runTicks(
      10,
    );

    expect(driver.getInstance('player')).toMatchObject({ x: 116, y: 96 });
  });

  it('moveFirstPerson walks forward with Up', () => {
    const driver = startWithStep('moveFirstPerson', {}, { room: { is3d: true } });

    expect(driver.pressKey('up').runTicks(10).getInstance('player').x).toBe(116);
  });
});
