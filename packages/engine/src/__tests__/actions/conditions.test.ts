import { buildAction } from '@spritefold/core/test';

import { listTiles, startActionGame, startWithCreate } from '../../../test/actionGame';

/** Returns a condition that logs whether it passed. */
function buildCondition(type, params = {}, fields = {}) {
  const children = [buildAction('logValue', { value: '"true"' })];
  const elseChildren = [buildAction('logValue', { value: '"false"' })];
  return buildAction(type, params, { children, elseChildren, ...fields });
}

function readResults(driver) {
  return driver.debugMessages.map((message) => message === 'true');
}

/** Returns the result of the condition for each of `paramsList`. */
function evaluateCondition(type, paramsList, placements = []) {
  const conditions = paramsList.map((params) => buildCondition(type, params));
  return readResults(startWithCreate(conditions, { placements }));
}

it('testVariable applies each comparison', () => {
  const comparisons = ['equal', 'greater', 'less', 'greaterOrEqual', 'lessOrEqual'];
  const paramsList = comparisons.map((comparison) => ({ variable: 'x', comparison, value: 95 }));

  expect(evaluateCondition('testVariable', paramsList)).toEqual([false, true, false, true, false]);
});

it('testVariable reads the variable of the object that it applies to', () => {
  const condition = buildCondition(
    'testVariable',
    { variable: 'x', value: 5 },
    { appliesTo: 'coin' },
  );

  const driver = startWithCreate([condition], { placements: [['coin', 5, 0]] });

  expect(readResults(driver)).toEqual([true]);
});

it('testVariable is false when that object has no instance', () => {
  const condition = buildCondition('testVariable', { variable: 'x' }, { appliesTo: 'coin' });

  expect(readResults(startWithCreate([condition]))).toEqual([false]);
});

it('testExpression negates the whole expression with Not', () => {
  const expression = 'x == 96 or y == 96';

  expect(evaluateCondition('testExpression', [{ expression }, { expression, not: true }])).toEqual([
    true,
    false,
  ]);
});

it('testChance passes about as often as its percentage', () => {
  const results = evaluateCondition('testChance', Array(400).fill({ percent: 25 }));

  expect(results.filter(Boolean).length / results.length).toBeCloseTo(0.25, 1);
});

it('testTouching tests the given position', () => {
  const paramsList = [300, 200].map((x) => ({ object: 'coin', x, y: 0 }));

  expect(evaluateCondition('testTouching', paramsList, [['coin', 310, 0]])).toEqual([true, false]);
});

it('testPositionFree is false inside a solid', () => {
  const paramsList = [200, 300].map((x) => ({ x, y: 0 }));

  expect(evaluateCondition('testPositionFree', paramsList, [['wall', 310, 0]])).toEqual([
    true,
    false,
  ]);
});

it('testOnGround needs a solid right below', () => {
  expect(evaluateCondition('testOnGround', [{}], [['wall', 96, 128]])).toEqual([true]);
  expect(evaluateCondition('testOnGround', [{}], [['wall', 96, 130]])).toEqual([false]);
});

it('testInstanceCount counts the instances', () => {
  const paramsList = [3, 0].map((value) => ({ object: 'coin', value }));

  expect(evaluateCondition('testInstanceCount', paramsList, listTiles('coin', 0, 0, 3))).toEqual([
    true,
    false,
  ]);
});

it('testDistance measures between the boxes', () => {
  const paramsList = [50, 49].map((distance) => ({ object: 'coin', distance }));

  expect(evaluateCondition('testDistance', paramsList, [['coin', 178, 96]])).toEqual([true, false]);
});

it('testDistance is false when there is no instance', () => {
  expect(evaluateCondition('testDistance', [{ object: 'coin', distance: 9000 }])).toEqual([false]);
});

it('testKey passes for a press in one tick only', () => {
  const actions = [buildCondition('testKey', { key: 'A', phase: 'pressed' })];

  const driver = startActionGame([{ kind: 'step', actions }])
    .pressKey('A')
    .runTicks(2);

  expect(readResults(driver)).toEqual([true, false]);
});

it('testFingerDown passes during a touch', () => {
  const actions = [buildCondition('testFingerDown')];

  const driver = startActionGame([{ kind: 'step', actions }])
    .tapScreen(0, 0)
    .runTicks(2);

  expect(readResults(driver)).toEqual([true, false]);
});

it('testSoundPlaying passes once the sound has started', () => {
  const buildTest = () => buildCondition('testSoundPlaying', { sound: 'beep' });

  const driver = startWithCreate([
    buildTest(),
    buildAction('playSound', { sound: 'beep' }),
    buildTest(),
  ]);

  expect(readResults(driver)).toEqual([false, true]);
});

it('testGamePaused passes once the game is paused', () => {
  const buildTest = () => buildCondition('testGamePaused');

  const driver = startWithCreate([buildTest(), buildAction('pauseGame'), buildTest()]);

  expect(readResults(driver)).toEqual([false, true]);
});

it('testScore compares the score', () => {
  expect(evaluateCondition('testScore', [{ value: 0 }, { value: 1 }])).toEqual([true, false]);
});

it('testLives compares the lives', () => {
  expect(evaluateCondition('testLives', [{ value: 3 }, { value: 1 }])).toEqual([true, false]);
});

it('testHealth compares the health', () => {
  expect(evaluateCondition('testHealth', [{ value: 100 }, { value: 99 }])).toEqual([true, false]);
});
