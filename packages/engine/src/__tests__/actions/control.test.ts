import { convertActionsToCode } from '@spritefold/core';
import { buildAction, buildProject } from '@spritefold/core/test';

import { listTiles, startActionGame, startWithCreate } from '../../../test/actionGame';

function buildIncrement() {
  return buildAction('setVariable', { variable: 'count', value: 1 }, { relative: true });
}

function buildBlock(type, params) {
  return buildAction(type, params, { children: [buildIncrement()] });
}

const readCount = (driver) => driver.getVariable('player', 'count');

describe('Control', () => {
  it('setVariable sets a global variable to text', () => {
    const action = buildAction('setVariable', { variable: 'global.hero', value: '"Fox"' });

    expect(startWithCreate([action]).getGlobal('hero')).toBe('Fox');
  });

  it('delayActions runs its children after the delay', () => {
    const driver = startWithCreate([buildBlock('delayActions', { seconds: 0.5 })]);

    expect(driver.runUntil(() => readCount(driver) > 0)).toBe(30);
  });

  it('delayActions runs its children once', () => {
    const driver = startWithCreate([buildBlock('delayActions', { seconds: 0.5 })]);

    expect(readCount(driver.runTicks(120))).toBe(1);
  });

  it('limitRate passes at once and then after each interval', () => {
    const actions = [buildBlock('limitRate', { seconds: 0.5 })];
    const driver = startActionGame([{ kind: 'step', actions }]);

    expect(driver.runUntil(() => readCount(driver) === 1)).toBe(1);
    expect(driver.runUntil(() => readCount(driver) === 2)).toBe(30);
  });

  it('limitRate gives each action its own timer', () => {
    const actions = [1, 2].map(() => buildBlock('limitRate', {}));

    expect(readCount(startWithCreate(actions))).toBe(2);
  });

  it('limitRate shares a timer between actions that name it', () => {
    const actions = [1, 2].map(() => buildBlock('limitRate', { timerName: 'gun' }));

    expect(readCount(startWithCreate(actions))).toBe(1);
  });

  it('repeatActions runs its children that many times', () => {
    expect(readCount(startWithCreate([buildBlock('repeatActions', { count: 4 })]))).toBe(4);
  });

  it('iterateInstances runs its children as each instance', () => {
    const children = [buildAction('logValue', { value: 'x' })];
    const action = buildAction('iterateInstances', { object: 'enemy' }, { children });

    const driver = startWithCreate([action], { placements: listTiles('enemy', 0, 0, 2) });

    expect(driver.debugMessages).toEqual(['0', '32']);
  });

  it('setAlarm counts down in seconds', () => {
    const driver = startActionGame([
      {
        kind: 'create',
        actions: [buildAction('setAlarm', { alarm: '3', duration: '1 + 1', unit: 'seconds' })],
      },
      { kind: 'alarm', param: '3', actions: [buildIncrement()] },
    ]);

    expect(driver.runUntil(() => readCount(driver) > 0)).toBe(120);
  });

  it('exitEvent skips the rest of the event from inside a block', () => {
    const children = [buildIncrement(), buildAction('exitEvent')];
    const actions = [buildAction('repeatActions', {}, { children }), buildIncrement()];

    expect(readCount(startWithCreate(actions))).toBe(1);
  });

  it('callParentEvent runs the inherited actions', () => {
    const objects = {
      player: { parentId: 'enemy' },
      enemy: { events: [{ kind: 'create', actions: [buildIncrement()] }] },
    };

    expect(readCount(startWithCreate([buildAction('callParentEvent')], { objects }))).toBe(1);
  });

  it('addComment runs none of its text', () => {
    const action = buildAction('addComment', { text: 'count = 1;\ncount = 2; */ count = 3;' });

    expect(readCount(startWithCreate([action]))).toBe(0);
  });
});

describe('Code', () => {
  it('runCode runs in order with other actions', () => {
    const actions = [
      buildIncrement(),
      buildAction('runCode', { code: 'count *= 5' }),
      buildIncrement(),
    ];

    expect(readCount(startWithCreate(actions))).toBe(6);
  });

  it('runScript passes 0 for a skipped argument', () => {
    const action = buildAction('runScript', { script: 'add_points', argument1: 7 });

    expect(startWithCreate([action]).game.scoreboard.score).toBe(7);
  });

  it.each([
    ['a local that hides an instance variable', 'var count = 9;', 1],
    ['a name used before its declaration', 'count = 4; var count = count + 1; x = count', 5],
    ['exit', 'count = 7; exit', 7],
    ['return without a value', 'count = 7; return', 7],
    ['a trailing comment', 'count = 2 // two', 3],
    ['a comment left open', 'count = 2 /* two', 3],
    ['a declaration without a semicolon', 'var unused', 1],
  ])('behaves the same after conversion to code with %s', (_description, code, expectedCount) => {
    const actions = [buildAction('runCode', { code }), buildIncrement()];

    const { codeAction } = convertActionsToCode(buildProject(), actions);

    expect(readCount(startWithCreate(actions))).toBe(expectedCount);
    expect(readCount(startWithCreate([codeAction]))).toBe(expectedCount);
  });
});
